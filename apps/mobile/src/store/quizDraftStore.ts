import type { QuizAnswer } from '@netrota/core/domain/quizzes';
import { createPersistedStore } from './createPersistedStore';

/** A student's progress in a quiz that they have not submitted. */
export interface QuizDraft {
  answers: QuizAnswer[];
  questionIndex: number;
}

const EMPTY_DRAFT: QuizDraft = { answers: [], questionIndex: 0 };

/** Keyed by quiz id. */
export const useQuizDraftStore = createPersistedStore<Record<string, QuizDraft | undefined>>(
  'quiz-drafts',
  {},
);

export function useQuizDraft({ id, questionCount }: { id: string; questionCount: number }): QuizDraft {
  const { answers, questionIndex } = useQuizDraftStore((drafts) => drafts[id] ?? EMPTY_DRAFT);
  return {
    questionIndex,
    answers: Array.from({ length: questionCount }, (_, index) => answers[index] ?? null),
  };
}

export function saveQuizDraft(quizId: string, draft: QuizDraft): void {
  useQuizDraftStore.setState({ [quizId]: draft });
}

export function deleteQuizDraft(quizId: string): void {
  useQuizDraftStore.setState({ [quizId]: undefined });
}
