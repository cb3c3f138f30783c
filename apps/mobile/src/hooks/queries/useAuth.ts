import { useEffect } from 'react';
import { authRoutes } from '@netrota/core/api/auth';
import { useSessionStore } from '../../store/sessionStore';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useServices } from '../useServices';

export function useSignIn(): ApiMutation<typeof authRoutes.login> {
  const { session } = useServices();
  return useApiMutation(authRoutes.login, { ...INLINE_ERROR_OPTIONS, onSuccess: session.saveSession });
}

export function useActivateAccount(): ApiMutation<typeof authRoutes.activate> {
  const { session } = useServices();
  return useApiMutation(authRoutes.activate, { ...INLINE_ERROR_OPTIONS, onSuccess: session.saveSession });
}

/** Keeps the stored profile current, so that a new class or linked child appears without signing in again. */
export function useProfileSync(): void {
  const { data: profile } = useApiQuery(authRoutes.getProfile, {}, { subscribed: true, gcTime: 0 });
  useEffect(() => {
    if (profile && profile.id === useSessionStore.getState().user?.id)
      useSessionStore.setState({ user: profile });
  }, [profile]);
}
