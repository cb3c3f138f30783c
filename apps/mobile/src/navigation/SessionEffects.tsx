import { useProfileSync } from '../hooks/queries/useAuth';
import { useReconnectPolling } from '../hooks/queries/useHealth';
import { useSignedInLinkNotice } from '../hooks/useAppLinks';
import { useLiveNotifications } from '../hooks/useLiveNotifications';
import { useLocaleSync } from '../hooks/useLocaleSync';
import { useTaskQueueReplay } from '../hooks/useTaskQueueReplay';

/** Hosts the hooks that run for as long as a user is signed in. Their updates render no screen. */
export function SessionEffects(): null {
  useProfileSync();
  useReconnectPolling();
  useLocaleSync();
  useLiveNotifications();
  useTaskQueueReplay();
  useSignedInLinkNotice();
  return null;
}
