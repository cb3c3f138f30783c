import { getTurkeyDate, getTurkeyTime } from './dates';
import type { Formatter } from './formatter';

export const MAX_QUIZ_QUESTION_COUNT = 50;

export const QUIZ_STATUSES = ['upcoming', 'open', 'closed'] as const;
export type QuizStatus = (typeof QUIZ_STATUSES)[number];

/** The index of the selected option, or `null` for an unanswered question. */
export type QuizAnswer = number | null;

export function countAnsweredQuestions(answers: readonly QuizAnswer[]): number {
  return answers.filter((answer) => answer !== null).length;
}

export function getQuizStatus(quiz: { opensAt: Date | string; dueAt: Date | string }, now: Date): QuizStatus {
  if (now < new Date(quiz.opensAt)) return 'upcoming';
  return now < new Date(quiz.dueAt) ? 'open' : 'closed';
}

/** `8 Oca 21.00`. It never says "today" or "tomorrow", which would depend on the reader's clock. */
export function formatQuizTime(instant: Date | string, { formatDate, formatTime }: Formatter): string {
  const value = new Date(instant);
  return `${formatDate(getTurkeyDate(value), 'short')} ${formatTime(getTurkeyTime(value))}`;
}
