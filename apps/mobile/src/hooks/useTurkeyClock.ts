import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getTurkeyDate, getTurkeyTime } from '@netrota/core/domain/dates';

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  // Timers pause in the background.
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's `YYYY-MM-DD` in Turkey. The component renders again at midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => getTurkeyDate(new Date()));
}

/** The current `HH:mm` in Turkey. The component renders again each minute. */
export function useCurrentTime(): string {
  return useSyncExternalStore(subscribeToClock, () => getTurkeyTime(new Date()));
}
