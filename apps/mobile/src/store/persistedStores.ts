import type { KeyValueStorage } from '../services/platformServices';
import { setDeviceStorage } from './createPersistedStore';
import { usePreferenceStore } from './preferenceStore';
import { useQuizDraftStore } from './quizDraftStore';
import { useSessionStore } from './sessionStore';
import { useTaskQueueStore } from './taskQueueStore';

const PERSISTED_STORES = [usePreferenceStore, useQuizDraftStore, useSessionStore, useTaskQueueStore];

export async function hydrateStores(storage: KeyValueStorage): Promise<void> {
  setDeviceStorage(storage);
  await Promise.all(PERSISTED_STORES.map(async (store) => store.persist.rehydrate()));
}

/** Erases the signed-in user's state. The task queue is keyed by user, and outlives an expired session. */
export function resetUserStores(): void {
  useSessionStore.setState(useSessionStore.getInitialState());
  useQuizDraftStore.setState(useQuizDraftStore.getInitialState(), true);
}
