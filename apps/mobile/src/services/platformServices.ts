import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** Holds one secret in the platform keychain or keystore. */
export interface SecureStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  /** `null` when the document provider does not report a size. */
  sizeBytes: number | null;
  /** Adds the file to a multipart request body. */
  appendToForm(form: FormData, fieldName: string): void;
}

export interface FilePicker {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: ArrayBuffer;
}

/** Each method resolves to `false` when the user dismisses the share sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<boolean>;
  shareFile(file: SharedFile): Promise<boolean>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: string) => void;
  /** Called when the selection is complete or cancelled; the parent then unmounts the picker. */
  onClose: () => void;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** `channelName` is the translated name of the Android notification channel. */
  showNotification(notification: {
    id: string;
    title: string;
    body: string;
    channelName: string;
  }): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  subscribeToPresses(listener: (notificationId: string) => void): Unsubscribe;
}

export interface DeviceInfo {
  appVersion: string;
  /** ISO 639-1 code of the device's preferred language. */
  languageCode: string;
}

/** Everything that the app needs from its host. The entry point passes it to `App`. */
export interface PlatformServices {
  /** Its `baseURL` is the API's address. */
  httpClient: AxiosInstance;
  /** The API's address with the `ws` or `wss` scheme. */
  socketUrl: string;
  WebSocket: typeof WebSocket;
  secureStore: SecureStore;
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  /** Mounted below its field while open: inline on iOS, a system dialog on Android. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  localNotifications: LocalNotifications;
  deviceInfo: DeviceInfo;
  hideSplashScreen(): Promise<void>;
}
