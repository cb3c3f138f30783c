import { countQuestions, type AnswerCounts } from './net';

export const STRENGTH_LEVELS = ['weak', 'medium', 'strong'] as const;
export type StrengthLevel = (typeof STRENGTH_LEVELS)[number];

const MEDIUM_MIN_PERCENT = 40;
const STRONG_MIN_PERCENT = 70;

/** A rate over fewer questions is marked as having little data. */
export const MIN_RELIABLE_QUESTION_COUNT = 3;

/** Rounds down, so that a shown percentage never crosses a level boundary. */
export function calculatePercent(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((count * 100) / totalCount);
}

export function calculateSuccessPercent(counts: AnswerCounts): number {
  return calculatePercent(counts.correct, countQuestions(counts));
}

export function getStrengthLevel(successPercent: number): StrengthLevel {
  if (successPercent >= STRONG_MIN_PERCENT) return 'strong';
  return successPercent >= MEDIUM_MIN_PERCENT ? 'medium' : 'weak';
}

/** Returns a copy of `rows`, weakest first; among equal rates, the row with more questions is first. */
export function sortBySuccessRate<Row extends AnswerCounts>(rows: readonly Row[]): Row[] {
  return [...rows].sort(
    (left, right) =>
      calculateSuccessPercent(left) - calculateSuccessPercent(right) ||
      countQuestions(right) - countQuestions(left),
  );
}
