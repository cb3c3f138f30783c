import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Sheet, type SheetControl } from '../../../components/sheets/Sheet';

interface ConflictSheetProps extends SheetControl {
  onReload: () => void;
  onOverwrite: () => void;
}

export function ConflictSheet({ onReload, onOverwrite, ...sheetProps }: ConflictSheetProps): ReactNode {
  const { t } = useTranslation('program');

  function resolveConflict(runAction: () => void): void {
    // The buttons stay on screen during the closing animation.
    if (!sheetProps.isOpen) return;
    sheetProps.onClose();
    runAction();
  }

  return (
    <Sheet {...sheetProps} title={t('conflict.title')}>
      <AppText variant="paragraph" color="onSurfaceMuted">
        {t('errors.program_changed')}
      </AppText>
      <Column gap="sm">
        <Button label={t('conflict.reload')} onPress={() => resolveConflict(onReload)} />
        <Button
          variant="destructive"
          label={t('conflict.overwrite')}
          onPress={() => resolveConflict(onOverwrite)}
        />
      </Column>
    </Sheet>
  );
}
