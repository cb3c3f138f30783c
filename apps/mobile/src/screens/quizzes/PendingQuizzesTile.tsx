import type { QuizSummary } from '@netrota/core/api/quizzes';

export function PendingQuizzesTile(props: { summary: QuizSummary }): null {
  void props;
  return null;
}
