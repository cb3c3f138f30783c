import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches every query that the focused screen observes. */
export function useRefetchScreen(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
