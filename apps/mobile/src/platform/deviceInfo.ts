import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceInfo } from '../services/platformServices';

export function readDeviceInfo(): DeviceInfo {
  return { appVersion: getVersion(), languageCode: getLocales()[0]?.languageCode ?? 'tr' };
}
