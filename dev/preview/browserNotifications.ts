import type {
  LocalNotifications,
  NotificationPermission,
} from '../../apps/mobile/src/services/platformServices';

const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;

const pressListeners = new Set<(notificationId: string) => void>();
const shownNotifications: Notification[] = [];

export const localNotifications: LocalNotifications = {
  getPermission: () => Promise.resolve(PERMISSIONS[Notification.permission]),
  requestPermission: async (): Promise<NotificationPermission> =>
    PERMISSIONS[await Notification.requestPermission()],
  openSystemSettings: () =>
    Promise.resolve(alert("A phone opens its notification settings. Here, use the browser's site settings.")),
  showNotification: ({ id, title, body }) => {
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => pressListeners.forEach((listener) => listener(id)));
    shownNotifications.push(notification);
    return Promise.resolve();
  },
  cancelAllNotifications: () =>
    Promise.resolve(shownNotifications.splice(0).forEach((notification) => notification.close())),
  subscribeToPresses: (listener) => {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
