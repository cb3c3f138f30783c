import { createNativeError } from './nativeModuleMocks';
import notifeeModule, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { createLocalNotifications } from '../../src/platform/localNotifications';

const notifee = jest.mocked(notifeeModule);
const isIos = Platform.OS === 'ios';
const NOTIFICATION = { id: '7', title: 'Yeni sonuç', body: 'LGS 4 açıklandı', channelName: 'Bildirimler' };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { id: '7' } } };

function createNotifications(authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  return createLocalNotifications(AsyncStorage);
}

beforeEach(async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isIos ? '18.0' : 33);
  notifee.getInitialNotification.mockResolvedValue(null);
  await AsyncStorage.clear();
});

describe('permission', () => {
  test('is undetermined before the first request', async () => {
    const notifications = createNotifications(
      isIos ? AuthorizationStatus.NOT_DETERMINED : AuthorizationStatus.DENIED,
    );
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  test('is granted when the user allows it', async () => {
    expect(await createNotifications().requestPermission()).toBe('granted');
  });

  test('stays denied after a refusal and a restart', async () => {
    await createNotifications(AuthorizationStatus.DENIED).requestPermission();
    expect(await createNotifications(AuthorizationStatus.DENIED).getPermission()).toBe('denied');
  });

  test("is changed in the system's settings", async () => {
    await createNotifications().openSystemSettings();
    expect(isIos ? Linking.openSettings : notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});

describe('showNotification', () => {
  test('gives the channel its translated name', async () => {
    await createNotifications().showNotification(NOTIFICATION);
    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'default', name: 'Bildirimler' }),
    );
  });

  test('shows a notification that opens the app', async () => {
    await createNotifications().showNotification(NOTIFICATION);
    expect(notifee.displayNotification.mock.lastCall).toMatchObject([
      { id: '7', title: 'Yeni sonuç', android: { channelId: 'default', pressAction: { id: 'default' } } },
    ]);
  });

  test('shows markup characters literally', async () => {
    await createNotifications().showNotification({ ...NOTIFICATION, body: 'a<b & c' });
    expect(notifee.displayNotification.mock.lastCall).toMatchObject([
      { body: isIos ? 'a<b & c' : 'a&lt;b &amp; c' },
    ]);
  });

  test('rejects when the system fails to show it', async () => {
    notifee.displayNotification.mockRejectedValueOnce(createNativeError('unknown'));
    await expect(createNotifications().showNotification(NOTIFICATION)).rejects.toThrow('unknown');
  });
});

describe('subscribeToPresses', () => {
  const listener = jest.fn();

  function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', event = PRESS_EVENT) {
    return notifee[source].mock.lastCall?.[0](event);
  }

  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('reports a press from %s', (source) => {
    createNotifications().subscribeToPresses(listener);
    emitEvent(source);
    expect(listener.mock.calls).toEqual([['7']]);
  });

  test('ignores a dismissal', () => {
    createNotifications().subscribeToPresses(listener);
    emitEvent('onForegroundEvent', { ...PRESS_EVENT, type: EventType.DISMISSED });
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a press once when two sources deliver it', () => {
    createNotifications().subscribeToPresses(listener);
    emitEvent('onBackgroundEvent');
    emitEvent('onForegroundEvent');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports the press that started the app to a later subscriber', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      ...PRESS_EVENT.detail,
      pressAction: { id: 'default' },
    });
    const notifications = createNotifications();
    if (isIos) emitEvent('onForegroundEvent');
    await jest.advanceTimersByTimeAsync(0);
    notifications.subscribeToPresses(listener);
    expect(listener.mock.calls).toEqual([['7']]);
  });
});
