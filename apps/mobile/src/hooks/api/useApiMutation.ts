import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { RouteDefinition, RouteResponse } from '@netrota/core/api/route';
import type { RequestInput } from '../../services/sendRequest';
import { showErrorToast } from '../../utils/toast';
import { useServices } from '../useServices';

export type ApiMutation<Route extends RouteDefinition> = UseMutationResult<
  RouteResponse<Route>,
  Error,
  RequestInput<Route>
>;

/** Options for a mutation whose screen shows the error itself. */
export const INLINE_ERROR_OPTIONS = { onError: undefined };

/** Calls a route that writes. By default, a success marks every query stale and a failure shows a toast. */
export function useApiMutation<Route extends RouteDefinition>(
  route: Route,
  options: Omit<UseMutationOptions<RouteResponse<Route>, Error, RequestInput<Route>>, 'mutationFn'> = {},
): ApiMutation<Route> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: RequestInput<Route>) => api.callRoute(route, input),
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: showErrorToast,
    ...options,
  });
}
