import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../hooks/useDisclosure';
import { IconButton } from './IconButton';
import { ConfirmSheet } from './sheets/ConfirmSheet';

interface DeleteButtonProps {
  /** The button's accessibility label and the confirmation's title. */
  label: string;
  /** Says what will be deleted. */
  message: string;
  isBusy: boolean;
  onConfirm: () => void;
}

/** A header button that deletes after a confirmation. */
export function DeleteButton({ label, message, isBusy, onConfirm }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon={Trash2} accessibilityLabel={label} isBusy={isBusy} onPress={sheet.onOpen} />
      <ConfirmSheet
        {...sheet}
        title={label}
        message={message}
        confirmLabel={t('delete')}
        isDestructive
        onConfirm={onConfirm}
      />
    </>
  );
}
