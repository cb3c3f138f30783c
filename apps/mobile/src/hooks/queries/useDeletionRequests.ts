import { deletionRoutes, type DeletionRequest } from '@netrota/core/api/accountDeletion';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { TRANSIENT_QUERY_OPTIONS, useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';

export function useOwnDeletionRequest(): ApiQuery<typeof deletionRoutes.getOwnRequest> {
  return useApiQuery(deletionRoutes.getOwnRequest);
}

export function useCreateDeletionRequest(): ApiMutation<typeof deletionRoutes.createRequest> {
  return useApiMutation(deletionRoutes.createRequest);
}

export function useWithdrawDeletionRequest(): ApiMutation<typeof deletionRoutes.withdrawOwnRequest> {
  return useApiMutation(deletionRoutes.withdrawOwnRequest);
}

/** The list names people who asked to be erased, so it stays out of the offline cache. */
export function useDeletionRequests(): PagedQuery<DeletionRequest> {
  return usePagedQuery(deletionRoutes.listRequests, {}, TRANSIENT_QUERY_OPTIONS);
}

export function useCompleteDeletionRequest(): ApiMutation<typeof deletionRoutes.completeRequest> {
  return useApiMutation(deletionRoutes.completeRequest);
}
