import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

/** Makes queries refetch when the network returns and when the app enters the foreground. */
export function useDeviceEvents(): void {
  const { networkMonitor } = useServices();

  useEffect(
    () => networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [networkMonitor],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
