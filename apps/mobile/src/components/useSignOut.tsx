import type { ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import { showErrorToast } from '../utils/toast';

export function useSignOut(): { requestSignOut: () => void; signOutSheet: ReactNode } {
  const { session } = useServices();
  return { requestSignOut: () => void session.signOut().catch(showErrorToast), signOutSheet: null };
}
