import type { LatestResult, ResultSummary } from '@netrota/core/api/results';
import { EXAM_TYPES } from '@netrota/core/domain/curriculum';

const SPARKLINE_EXAM_COUNT = 8;

/** The newest of `results` (newest first) for each exam type, with that type's recent total nets. */
export function selectLatestResults(results: ResultSummary[]): LatestResult[] {
  return EXAM_TYPES.flatMap((examType) => {
    const resultsOfType = results.filter((result) => result.type === examType);
    const [latestResult] = resultsOfType;
    const recentNets = resultsOfType
      .filter((result) => !result.isPartial)
      .slice(0, SPARKLINE_EXAM_COUNT)
      .map((result) => result.totalNet)
      .reverse();
    return latestResult ? [{ ...latestResult, recentNets }] : [];
  });
}
