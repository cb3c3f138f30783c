import NetInfo from '@react-native-community/netinfo';
import { healthRoutes } from '@netrota/core/api/health';
import type { NetworkMonitor } from '../services/platformServices';

/** Online means that the API answers. */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // Without this call, NetInfo's first listener starts to poll an address of Google's.
  NetInfo.configure({
    reachabilityUrl: apiUrl + healthRoutes.getHealth.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    // Android reports a school network that blocks its own connectivity check as offline.
    useNativeReachability: false,
  });
  return {
    // `isInternetReachable` is null while the first check runs, which must not delay requests.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
