import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RouteDefinition } from '@netrota/core/api/route';
import type { RequestInput } from '../../services/sendRequest';
import { showErrorToast } from '../../utils/toast';
import { useServices } from '../useServices';

export type FileShare<Route extends RouteDefinition> = UseMutationResult<
  boolean,
  Error,
  RequestInput<Route> & { fileName: string }
>;

/** Downloads a route's file and opens the share sheet with it. */
export function useFileShare<Route extends RouteDefinition>(route: Route): FileShare<Route> {
  const { api, shareSheet } = useServices();
  return useMutation({
    mutationFn: async (input: RequestInput<Route> & { fileName: string }) => {
      if (!route.fileMimeType) throw new TypeError(`route ${route.path} has no fileMimeType`);
      const content = await api.downloadFile(route, input);
      return shareSheet.shareFile({ fileName: input.fileName, mimeType: route.fileMimeType, content });
    },
    onError: (error) => showErrorToast(error),
  });
}
