import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/platformServices';

export type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

const STORAGE_FORMAT_VERSION = 1;

let deviceStorage: KeyValueStorage | null = null;

/** Stores are created at import time, before the entry point has passed its storage to the app. */
export function setDeviceStorage(storage: KeyValueStorage): void {
  deviceStorage = storage;
}

function getDeviceStorage(): KeyValueStorage {
  if (!deviceStorage) throw new Error('setDeviceStorage must be called before a persisted store is used');
  return deviceStorage;
}

/** A zustand store that is saved on the device under `name`. List it in `persistedStores.ts`. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name,
      version: STORAGE_FORMAT_VERSION,
      skipHydration: true,
      merge: (storedState) => Object.assign({}, initialState, storedState),
      storage: createJSONStorage<State>(() => ({
        getItem: (key) => getDeviceStorage().getItem(key),
        setItem: (key, value) => getDeviceStorage().setItem(key, value),
        removeItem: (key) => getDeviceStorage().removeItem(key),
      })),
    }),
  );
}
