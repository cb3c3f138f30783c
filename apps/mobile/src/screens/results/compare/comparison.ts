import type { ResultDetail, ResultSummary } from '@netrota/core/api/results';
import { SUBJECTS } from '@netrota/core/domain/curriculum';
import { roundNet } from '@netrota/core/domain/net';
import { calculateChange } from '@netrota/core/domain/trend';

export const MIN_COMPARED_EXAM_COUNT = 2;
const MAX_COMPARED_EXAM_COUNT = 5;

export interface SubjectComparison {
  subjectId: string;
  /** One per compared result; `null` where the student did not take the subject. */
  nets: (number | null)[];
  change: number;
}

export function canJoinComparison(result: ResultSummary, selectedResults: ResultSummary[]): boolean {
  return (
    selectedResults.length < MAX_COMPARED_EXAM_COUNT &&
    selectedResults.every(({ type }) => type === result.type)
  );
}

/** The last present net minus the first, or `null` if fewer than two are present. */
export function calculateOverallChange(nets: (number | null)[]): number | null {
  const [firstNet = null, ...laterNets] = nets.filter((net) => net !== null);
  return calculateChange(laterNets.at(-1) ?? null, firstNet);
}

export function listComparableTotals(results: ResultDetail[]): (number | null)[] {
  return results.map((result) => (result.isPartial ? null : result.totalNet));
}

/**
 * The change of the institution's average from the first complete result of `comparedResults` to the last,
 * or `null` if an exam between them has no average. `allResults` is the student's list, newest first.
 */
export function calculateOverallAverageChange(
  comparedResults: ResultSummary[],
  allResults: ResultSummary[],
): number | null {
  const history = allResults.filter(({ type, isPartial }) => type === comparedResults[0]?.type && !isPartial);
  const isCompared = history.map(({ examId }) => comparedResults.some((result) => result.examId === examId));
  const changes = history
    .slice(isCompared.indexOf(true), isCompared.lastIndexOf(true))
    .map((result) => result.averageChange);
  if (changes.length === 0 || !changes.every((change) => change !== null)) return null;
  return roundNet(changes.reduce((total, change) => total + change));
}

export function compareSubjects(results: ResultDetail[]): SubjectComparison[] {
  return SUBJECTS.map(({ id: subjectId }) => {
    const nets = results.map(
      ({ subjects }) => subjects.find((subject) => subject.subjectId === subjectId)?.net ?? null,
    );
    return { subjectId, nets, change: calculateOverallChange(nets) ?? 0 };
  }).filter(({ nets }) => nets.some((net) => net !== null));
}
