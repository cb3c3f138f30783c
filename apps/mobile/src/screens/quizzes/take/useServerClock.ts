import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Returns `selectValue` of the server's current time, and renders again when that value changes.
 * `clockOffsetMs` is the server's time minus the phone's.
 */
export function useServerClock<Value extends string | number>(
  clockOffsetMs: number,
  selectValue: (serverTime: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => selectValue(new Date(Date.now() + clockOffsetMs)));
}
