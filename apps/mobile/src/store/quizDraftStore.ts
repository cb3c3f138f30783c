import { createPersistedStore } from './createPersistedStore';

export const useQuizDraftStore = createPersistedStore('quiz-drafts', {});
