import { healthRoutes } from '@netrota/core/api/health';
import { useApiQuery } from '../api/useApiQuery';
import { useIsOnline } from '../useIsOnline';

const POLL_INTERVAL_MS = 5000;

/** Polls the server while it is unreachable. The first answer marks the app online. */
export function useReconnectPolling(): void {
  const options = { enabled: !useIsOnline(), subscribed: true, refetchInterval: POLL_INTERVAL_MS, gcTime: 0 };
  useApiQuery(healthRoutes.getHealth, {}, options);
}
