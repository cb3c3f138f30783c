import type { KeyValueStorage } from '../services/platformServices';
import { setDeviceStorage } from './createPersistedStore';
import { usePreferenceStore } from './preferenceStore';
import { useSessionStore } from './sessionStore';

const PERSISTED_STORES = [usePreferenceStore, useSessionStore];

export async function hydrateStores(storage: KeyValueStorage): Promise<void> {
  setDeviceStorage(storage);
  await Promise.all(PERSISTED_STORES.map(async (store) => store.persist.rehydrate()));
}

/** Erases the state that belongs to the signed-in user. */
export function resetUserStores(): void {
  useSessionStore.setState(useSessionStore.getInitialState());
}
