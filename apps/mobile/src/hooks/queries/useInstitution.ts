import { useQueryClient } from '@tanstack/react-query';
import { institutionRoutes } from '@netrota/core/api/institution';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useInstitution(): ApiQuery<typeof institutionRoutes.getInstitution> {
  return useApiQuery(institutionRoutes.getInstitution);
}

/** It stays pending until the institution is refetched, so that a switch does not jump back in between. */
export function useUpdateInstitution(): ApiMutation<typeof institutionRoutes.updateInstitution> {
  const queryClient = useQueryClient();
  return useApiMutation(institutionRoutes.updateInstitution, {
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useCreateTerm(): ApiMutation<typeof institutionRoutes.createTerm> {
  return useApiMutation(institutionRoutes.createTerm, INLINE_ERROR_OPTIONS);
}

export function useUpdateTerm(): ApiMutation<typeof institutionRoutes.updateTerm> {
  return useApiMutation(institutionRoutes.updateTerm, INLINE_ERROR_OPTIONS);
}

export function useDeleteTerm(): ApiMutation<typeof institutionRoutes.deleteTerm> {
  return useApiMutation(institutionRoutes.deleteTerm);
}
