import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeactivateUsers } from '../../hooks/queries/useUsers';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../../utils/toast';

interface DeactivateButtonProps {
  userIds: string[];
  /** Says who will be deactivated. */
  message: string;
  onDeactivated?: () => void;
}

export function DeactivateButton({ userIds, message, onDeactivated }: DeactivateButtonProps): ReactNode {
  const { t } = useTranslation('people');
  const sheet = useDisclosure();
  const deactivateUsers = useDeactivateUsers();
  const label = t('deactivation.action');

  function reportSuccess(): void {
    showToast(t('deactivation.done'));
    onDeactivated?.();
  }

  return (
    <>
      <Button
        variant="destructive"
        label={label}
        isBusy={deactivateUsers.isPending}
        isDisabled={userIds.length === 0}
        onPress={sheet.onOpen}
      />
      <ConfirmSheet
        {...sheet}
        title={label}
        message={message}
        confirmLabel={label}
        isDestructive
        onConfirm={() => deactivateUsers.mutate({ body: { userIds } }, { onSuccess: reportSuccess })}
      />
    </>
  );
}
