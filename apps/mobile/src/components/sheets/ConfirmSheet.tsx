import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Sheet, type SheetControl } from './Sheet';

interface ConfirmSheetProps extends SheetControl {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes at once; the control that opened it shows the action's progress. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  function confirmAction(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <AppText variant="paragraph" color="onSurfaceMuted">
        {message}
      </AppText>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={confirmAction}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={sheetProps.onClose} />
      </Column>
    </Sheet>
  );
}
