import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  KeyValueStorage,
  LocalNotifications,
  NotificationPermission,
} from '../services/platformServices';
import { createPressRelay } from './pressRelay';

const CHANNEL_ID = 'default';
const PERMISSION_REQUESTED_KEY = 'notification-permission-requested';
const ANDROID_13_API_LEVEL = 33;

async function getPermission(storage: KeyValueStorage): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android 13 and later report a permission that was never requested as denied.
  const isAmbiguous = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  return isAmbiguous && !(await storage.getItem(PERMISSION_REQUESTED_KEY)) ? 'undetermined' : 'denied';
}

/** On Android, notifee parses a notification's texts as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function listenForPresses(onPress: (notificationId: string) => void): void {
  function handleEvent({ type, detail: { notification } }: Event): void {
    if (type === EventType.PRESS && notification?.id) onPress(notification.id);
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // iOS reports the press that started the app as a foreground event.
  if (Platform.OS !== 'android') return;
  void notifee.getInitialNotification().then((initial) => {
    if (initial?.notification.id) onPress(initial.notification.id);
  });
}

export function createLocalNotifications(storage: KeyValueStorage): LocalNotifications {
  const pressRelay = createPressRelay();
  listenForPresses(pressRelay.reportPress);
  return {
    getPermission: () => getPermission(storage),

    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission(storage);
    },

    // notifee's call does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),

    async showNotification({ id, title, body, channelName }) {
      // Creating an existing channel renames it, so its name follows the app's language.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },

    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses: pressRelay.subscribe,
  };
}
