import {
  authRoutes,
  sessionSchema,
  tokenPairSchema,
  type Session,
  type TokenPair,
} from '@netrota/core/api/auth';
import { hydrateStores, resetUserStores } from '../store/persistedStores';
import { useSessionStore } from '../store/sessionStore';
import { showErrorToast } from '../utils/toast';
import type { PlatformServices } from './platformServices';
import { deleteQueryCache } from './queryPersistence';
import { hasErrorCode, RequestError } from './RequestError';
import { sendRequest } from './sendRequest';

export interface SessionManager {
  /** Loads the stored session without a request, so that the app opens offline. */
  restoreSession: () => Promise<void>;
  saveSession: (session: Session) => Promise<void>;
  getAccessToken: () => string | undefined;
  /** Concurrent calls share one request. Only the server's refusal ends the session. */
  refreshTokens: () => Promise<void>;
  signOut: () => Promise<void>;
}

/** Returns `null` for a malformed secret, which would otherwise fail every app start. */
function parseTokens(secret: string): TokenPair | null {
  try {
    return tokenPairSchema.parse(JSON.parse(secret));
  } catch {
    return null;
  }
}

export function createSessionManager({ httpClient, secureStore, storage }: PlatformServices): SessionManager {
  let tokens: TokenPair | null = null;
  let pendingRefresh: Promise<void> | null = null;

  async function saveSession({ user, ...newTokens }: Session): Promise<void> {
    // The server has rotated the old tokens, so the new ones are kept even if the keychain write fails.
    tokens = newTokens;
    await secureStore.writeSecret(JSON.stringify(newTokens));
    // The user may have signed out during the write.
    if (tokens === newTokens) useSessionStore.setState({ user });
  }

  async function clearSession(): Promise<void> {
    const { user } = useSessionStore.getState();
    tokens = null;
    resetUserStores();
    await Promise.all([secureStore.deleteSecret(), user && deleteQueryCache(storage, user.id)]);
  }

  async function restoreSession(): Promise<void> {
    await hydrateStores(storage);
    // The iOS keychain survives a reinstall; without a stored user, its tokens are discarded.
    const secret = useSessionStore.getState().user && (await secureStore.readSecret());
    tokens = secret ? parseTokens(secret) : null;
    if (!tokens) await clearSession();
  }

  async function requestNewTokens(): Promise<void> {
    const usedTokens = tokens;
    if (!usedTokens) throw new RequestError('unauthenticated', null);
    try {
      const response = await sendRequest(httpClient, authRoutes.refresh, {
        body: { refreshToken: usedTokens.refreshToken },
      });
      // The user may have signed out while the request was in flight.
      if (tokens !== usedTokens) throw new RequestError('unauthenticated', null);
      await saveSession(sessionSchema.parse(response));
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token') && tokens === usedTokens) {
        await clearSession();
        showErrorToast(error);
      }
      throw error;
    }
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= requestNewTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function signOut(): Promise<void> {
    const body = { refreshToken: tokens?.refreshToken };
    await clearSession();
    // Signing out must work offline. The tokens are erased, and the server's session expires unused.
    await Promise.allSettled([sendRequest(httpClient, authRoutes.logout, { body })]);
  }

  return { restoreSession, saveSession, refreshTokens, signOut, getAccessToken: () => tokens?.accessToken };
}
