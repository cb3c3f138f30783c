import { useQuery } from '@tanstack/react-query';
import type { NotificationPermission } from '../../services/platformServices';
import { showErrorToast } from '../../utils/toast';
import { useServices } from '../useServices';

interface NotificationPermissionControl {
  /** `undefined` until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
  openSystemSettings: () => void;
}

export function useNotificationPermission(): NotificationPermissionControl {
  const { localNotifications } = useServices();
  // Always stale, so that it is read again when the user returns from the system's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => localNotifications.getPermission(),
    staleTime: 0,
    gcTime: 0,
  });
  return {
    permission,
    requestPermission: () =>
      void localNotifications.requestPermission().then(() => refetch(), showErrorToast),
    openSystemSettings: () => void localNotifications.openSystemSettings().catch(showErrorToast),
  };
}
