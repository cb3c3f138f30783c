import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { ScreenFooter } from '../../components/screen/ScreenFooter';
import { useIsOnline } from '../../hooks/useIsOnline';

/** A footer with a save button. Offline, its note says that saving needs a connection. */
export function SaveFooter({ note, ...buttonProps }: ButtonProps & { note: string }): ReactNode {
  const { t } = useTranslation('school');
  const isOnline = useIsOnline();
  return (
    <ScreenFooter note={isOnline ? note : t('lesson.offlineNote')}>
      <Button {...buttonProps} />
    </ScreenFooter>
  );
}
