import { useQueryClient } from '@tanstack/react-query';
import { accountRoutes } from '@netrota/core/api/account';
import { authRoutes } from '@netrota/core/api/auth';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { createQueryKey } from '../api/useApiQuery';
import { useFileShare, type FileShare } from '../api/useFileShare';
import { useServices } from '../useServices';

export function useRequestPasswordReset(): ApiMutation<typeof accountRoutes.requestPasswordReset> {
  return useApiMutation(accountRoutes.requestPasswordReset, INLINE_ERROR_OPTIONS);
}

export function useResetPassword(): ApiMutation<typeof accountRoutes.resetPassword> {
  const { session } = useServices();
  return useApiMutation(accountRoutes.resetPassword, {
    ...INLINE_ERROR_OPTIONS,
    onSuccess: session.saveSession,
  });
}

export function useChangePassword(): ApiMutation<typeof accountRoutes.changePassword> {
  return useApiMutation(accountRoutes.changePassword, INLINE_ERROR_OPTIONS);
}

export function useUpdatePreferences(): ApiMutation<typeof accountRoutes.updatePreferences> {
  const queryClient = useQueryClient();
  const queryKey = createQueryKey(authRoutes.getProfile, {});
  return useApiMutation(accountRoutes.updatePreferences, {
    ...INLINE_ERROR_OPTIONS,
    // Mutations of one scope run in order, so the last choice is the one that stays.
    scope: { id: 'preferences' },
    onSuccess: async (profile) => {
      // A read that started before the change would restore the old values.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, profile);
    },
  });
}

export function useDataExport(): FileShare<typeof accountRoutes.exportData> {
  return useFileShare(accountRoutes.exportData);
}
