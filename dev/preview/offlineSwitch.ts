import type { NetworkMonitor } from '../../apps/mobile/src/services/platformServices';

// The shell writes this key, and the app in the frame receives the `storage` event.
const STORAGE_KEY = 'preview.isOffline';

export function isOffline(): boolean {
  return localStorage.getItem(STORAGE_KEY) === 'true';
}

export function setOffline(value: boolean): void {
  localStorage.setItem(STORAGE_KEY, String(value));
}

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(!isOffline());
    reportState();
    window.addEventListener('storage', reportState);
    return () => window.removeEventListener('storage', reportState);
  },
};
