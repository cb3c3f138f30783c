import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { notificationRoutes, type LiveNotification } from '@netrota/core/api/notifications';
import { openNotification } from '../navigation/openNotification';
import { showErrorToast } from '../utils/toast';
import { useSocket } from './api/useSocket';
import { useMarkNotificationRead } from './queries/useNotifications';
import { useServices } from './useServices';

function useLocalNotificationPresses(): void {
  const { localNotifications } = useServices();
  const { mutate: markRead } = useMarkNotificationRead();
  useEffect(() => {
    const unsubscribe = localNotifications.subscribeToPresses((notificationId) =>
      markRead({ params: { notificationId } }, { onSuccess: openNotification, onError: showErrorToast }),
    );
    return () => {
      unsubscribe();
      // The next user of the phone must not see them.
      void localNotifications.cancelAllNotifications();
    };
  }, [localNotifications, markRead]);
}

/** Refreshes the app's data when a notification arrives, and shows it on the phone where a push is allowed. */
export function useLiveNotifications(): void {
  const { t } = useTranslation();
  const { localNotifications } = useServices();
  const queryClient = useQueryClient();
  const hasDisconnectedRef = useRef(false);

  async function handleMessage({
    notification: { id, title, body },
    isPushAllowed,
  }: LiveNotification): Promise<void> {
    void queryClient.invalidateQueries();
    if (!isPushAllowed || (await localNotifications.getPermission()) !== 'granted') return;
    await localNotifications.showNotification({ id, title, body, channelName: t('notifications') });
  }

  useLocalNotificationPresses();
  useSocket(notificationRoutes.openSocket, {
    onMessage: (message) => void handleMessage(message),
    onClose: () => {
      hasDisconnectedRef.current = true;
    },
    // The server does not replay what happened while the socket was closed.
    onOpen: () => {
      if (hasDisconnectedRef.current) void queryClient.invalidateQueries();
    },
  });
}
