import type { Profile } from '@netrota/core/api/auth';
import { createPersistedStore } from './createPersistedStore';

interface SessionState {
  /** Stored so that the app opens offline. The tokens are in the keychain. */
  user: Profile | null;
  selectedChildId: string | null;
}

export const useSessionStore = createPersistedStore<SessionState>('session', {
  user: null,
  selectedChildId: null,
});

export function selectChild(selectedChildId: string): void {
  useSessionStore.setState({ selectedChildId });
}
