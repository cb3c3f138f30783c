// The default export is the one AsyncStorage database that iOS excludes from backups.
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import type { PlatformServices } from '../services/platformServices';
import { parseApiUrl } from './apiUrl';
import { readDeviceInfo } from './deviceInfo';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { filePicker } from './filePicker';
import { InlineDateTimePicker } from './InlineDateTimePicker';
import { createLocalNotifications } from './localNotifications';
import { createNetworkMonitor } from './networkMonitor';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';

/** Call it once, before the first render: it registers the notification handlers. */
export function createNativeServices(): PlatformServices {
  const apiUrl = parseApiUrl(Config.API_URL, { isDebugBuild: __DEV__ });
  return {
    httpClient: axios.create({ baseURL: apiUrl }),
    socketUrl: apiUrl.replace(/^http/, 'ws'),
    WebSocket,
    secureStore,
    storage: AsyncStorage,
    networkMonitor: createNetworkMonitor(apiUrl),
    filePicker,
    shareSheet,
    DateTimePicker: Platform.OS === 'ios' ? InlineDateTimePicker : DialogDateTimePicker,
    localNotifications: createLocalNotifications(AsyncStorage),
    deviceInfo: readDeviceInfo(),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
