import axios, { AxiosError } from 'axios';
import type { ReactNode } from 'react';
import type {
  DateTimePickerProps,
  KeyValueStorage,
  PlatformServices,
} from '../../apps/mobile/src/services/platformServices';
import { filePicker, shareSheet } from './browserFiles';
import { localNotifications } from './browserNotifications';
import { isOffline, networkMonitor } from './offlineSwitch';

const SECRET_KEY = 'preview.keychain';

const httpClient = axios.create({ baseURL: '/api' });
httpClient.interceptors.request.use((config) => {
  if (isOffline()) throw new AxiosError("the preview's offline switch is on", AxiosError.ERR_NETWORK);
  return config;
});

// sessionStorage is per tab, so each tab is a separate phone.
const storage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(sessionStorage.removeItem(key)),
};

function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        colorScheme,
        padding: 12,
        borderRadius: 12,
        border: '1px solid #8E8F9A',
        font: '16px Metropolis-Medium',
      }}
    />
  );
}

/** Stand-ins for the phone's native adapters. */
export const browserServices: PlatformServices = {
  httpClient,
  socketUrl: `${location.origin.replace('http', 'ws')}/api`,
  WebSocket,
  storage,
  secureStore: {
    readSecret: () => storage.getItem(SECRET_KEY),
    writeSecret: (secret) => storage.setItem(SECRET_KEY, secret),
    deleteSecret: () => storage.removeItem(SECRET_KEY),
  },
  networkMonitor,
  filePicker,
  shareSheet,
  DateTimePicker,
  localNotifications,
  deviceInfo: { appVersion: '1.0.0', languageCode: 'tr' },
  hideSplashScreen: () => Promise.resolve(),
};
