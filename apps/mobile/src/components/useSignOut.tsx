import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../hooks/useDisclosure';
import { useServices } from '../hooks/useServices';
import { useUser } from '../hooks/useUser';
import { deleteTaskQueue, getTaskQueue } from '../store/taskQueueStore';
import { showErrorToast } from '../utils/toast';
import { ConfirmSheet } from './sheets/ConfirmSheet';

/** `requestSignOut` asks first if task changes are queued, so the caller must render `signOutSheet`. */
export function useSignOut(): { requestSignOut: () => void; signOutSheet: ReactNode } {
  const { t } = useTranslation('program');
  const { session } = useServices();
  const user = useUser();
  const sheet = useDisclosure();

  function signOutUser(): void {
    deleteTaskQueue(user.id);
    session.signOut().catch(showErrorToast);
  }

  function requestSignOut(): void {
    if (getTaskQueue(user.id).queued.length > 0) sheet.onOpen();
    else signOutUser();
  }

  return {
    requestSignOut,
    signOutSheet: (
      <ConfirmSheet
        {...sheet}
        title={t('queue.signOutTitle')}
        message={t('queue.signOutMessage')}
        confirmLabel={t('queue.signOutConfirm')}
        isDestructive
        onConfirm={signOutUser}
      />
    ),
  };
}
