import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { RouteDefinition, RouteResponse } from '@netrota/core/api/route';
import type { RequestInput } from '../../services/sendRequest';
import { useServices } from '../useServices';

export type ApiQuery<Route extends RouteDefinition> = UseQueryResult<RouteResponse<Route>>;

/** Options for a search result or other data that must not stay in the offline cache. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 60_000 };

export function createQueryKey<Route extends RouteDefinition>(
  route: Route,
  input: RequestInput<Route>,
): QueryKey {
  return [route.path, input.params ?? {}, input.query ?? {}];
}

/** Reads a route. Only the focused screen observes its queries; the others refetch when they regain focus. */
export function useApiQuery<Route extends RouteDefinition>(
  route: Route,
  input: RequestInput<Route> = {},
  options: Omit<UseQueryOptions<RouteResponse<Route>>, 'queryKey' | 'queryFn'> = {},
): ApiQuery<Route> {
  const { api } = useServices();
  return useQuery({
    queryKey: createQueryKey(route, input),
    queryFn: () => api.callRoute(route, input),
    subscribed: useIsFocused(),
    ...options,
  });
}
