import { QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './RequestError';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (hasErrorCode(error, 'forbidden', 'not_found'))
          query.setState({ data: undefined, dataUpdatedAt: 0 });
      },
    }),
    // With networkMode 'always', an offline request fails at once instead of waiting for a connection.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
