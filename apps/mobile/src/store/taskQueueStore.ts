import { createPersistedStore } from './createPersistedStore';

export const useTaskQueueStore = createPersistedStore('task-queue', {});
