import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { useSessionStore } from '../store/sessionStore';
import type { KeyValueStorage, PlatformServices } from './platformServices';
import { serializeQueryCache } from './serializeQueryCache';

function getCacheKey(userId: string): string {
  return `query-cache:${userId}`;
}

export function createPersistOptions(
  { storage, deviceInfo }: PlatformServices,
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  const userStorage: KeyValueStorage = {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    // Writes are throttled, so one can arrive after sign-out has deleted the cache.
    setItem: async (key, value) => {
      if (useSessionStore.getState().user?.id === userId) await storage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage: userStorage,
      key: getCacheKey(userId),
      serialize: serializeQueryCache,
    }),
    maxAge: Infinity,
    buster: deviceInfo.appVersion,
    dehydrateOptions: {
      // The default would drop a query whose last refetch failed, which is every query when offline.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.gcTime === Infinity,
    },
  };
}

export function deleteQueryCache(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.removeItem(getCacheKey(userId));
}
