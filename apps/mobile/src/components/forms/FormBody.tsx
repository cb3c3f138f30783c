import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ScreenFooter } from '../screen/ScreenFooter';
import { ScreenScroll } from '../screen/ScreenScroll';

interface FormBodyProps {
  children: ReactNode;
  /** Shown below the save button. */
  note?: string;
  isSaving: boolean;
  onSave: () => unknown;
}

/** A screen's scrolling fields, with the save button below them. */
export function FormBody({ children, note, isSaving, onSave }: FormBodyProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenScroll>{children}</ScreenScroll>
      <ScreenFooter note={note}>
        <Button label={t('save')} isBusy={isSaving} onPress={onSave} />
      </ScreenFooter>
    </>
  );
}
