import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorText } from '../i18n/errorText';

const VISIBILITY_TIMES_MS = { success: 2500, error: 6000 };

export function showToast(text: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: text, visibilityTime: VISIBILITY_TIMES_MS[type] });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'error');
}
