import { useProfileSync } from '../hooks/queries/useAuth';
import { useReconnectPolling } from '../hooks/queries/useHealth';

/** Hosts the hooks that run for as long as a user is signed in. Their updates render no screen. */
export function SessionEffects(): null {
  useProfileSync();
  useReconnectPolling();
  return null;
}
