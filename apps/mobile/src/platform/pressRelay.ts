import type { Unsubscribe } from '../services/platformServices';

type PressListener = (notificationId: string) => void;

interface PressRelay {
  reportPress: PressListener;
  subscribe: (listener: PressListener) => Unsubscribe;
}

/** Holds the notification press that started the app until the signed-in screens subscribe. */
export function createPressRelay(): PressRelay {
  const listeners = new Set<PressListener>();
  let pendingId: string | null = null;
  let lastReportedId: string | null = null;

  function reportPress(notificationId: string): void {
    // Android reports that press twice: as a background event and as the initial notification.
    if (notificationId === lastReportedId) return;
    lastReportedId = notificationId;
    if (listeners.size === 0) pendingId = notificationId;
    listeners.forEach((listener) => listener(notificationId));
  }

  function subscribe(listener: PressListener): Unsubscribe {
    listeners.add(listener);
    if (pendingId) listener(pendingId);
    pendingId = null;
    return () => listeners.delete(listener);
  }

  return { reportPress, subscribe };
}
