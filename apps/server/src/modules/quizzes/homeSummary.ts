import type { QuizSummary } from '@netrota/core/api/quizzes';

export function getQuizSummary(...args: unknown[]): Promise<QuizSummary> {
  void args;
  return Promise.resolve({});
}
