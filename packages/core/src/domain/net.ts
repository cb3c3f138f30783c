import type { ExamType } from './curriculum';

export interface AnswerCounts {
  correct: number;
  wrong: number;
  blank: number;
}

/** The number of wrong answers that cancel one correct answer. */
export const WRONG_PENALTY_DIVISORS: Record<ExamType, number> = { LGS: 3, TYT: 4, AYT: 4 };

/** Rounds half away from zero to 2 decimals. */
export function roundNet(value: number): number {
  // toFixed removes the binary error that would put 1.005 * 100 below 100.5.
  const magnitude = Math.round(Number((Math.abs(value) * 100).toFixed(6))) / 100;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function calculateNet(counts: Pick<AnswerCounts, 'correct' | 'wrong'>, examType: ExamType): number {
  return roundNet(counts.correct - counts.wrong / WRONG_PENALTY_DIVISORS[examType]);
}

/** The total is the sum of the rounded subject nets. */
export function calculateTotalNet(subjects: readonly AnswerCounts[], examType: ExamType): number {
  return roundNet(subjects.reduce((total, subject) => total + calculateNet(subject, examType), 0));
}

export function countQuestions({ correct, wrong, blank }: AnswerCounts): number {
  return correct + wrong + blank;
}

export function sumAnswerCounts(rows: readonly AnswerCounts[]): AnswerCounts {
  const total = { correct: 0, wrong: 0, blank: 0 };
  for (const row of rows) {
    total.correct += row.correct;
    total.wrong += row.wrong;
    total.blank += row.blank;
  }
  return total;
}
