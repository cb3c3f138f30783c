import type { ResultSummary } from '@netrota/core/api/results';
import { EXAM_TYPES, type ExamType } from '@netrota/core/domain/curriculum';
import { compareTurkishText } from '@netrota/core/domain/text';
import type { DateRange } from '../../../components/results/DateRangeFields';

export interface ResultFilter extends DateRange {
  examType?: ExamType;
  publisher?: string;
}

export function filterResults(
  results: ResultSummary[],
  { examType, publisher, startDate, endDate }: ResultFilter,
): ResultSummary[] {
  return results
    .filter((result) => !examType || result.type === examType)
    .filter((result) => !publisher || result.publisher === publisher)
    .filter((result) => !startDate || result.date >= startDate)
    .filter((result) => !endDate || result.date <= endDate);
}

export function countActiveFilters({ examType, publisher, startDate, endDate }: ResultFilter): number {
  return [examType, publisher, startDate ?? endDate].filter(Boolean).length;
}

export function listResultTypes(results: ResultSummary[]): ExamType[] {
  return EXAM_TYPES.filter((examType) => results.some((result) => result.type === examType));
}

export function listPublishers(results: ResultSummary[]): string[] {
  return [...new Set(results.map((result) => result.publisher))].filter(Boolean).sort(compareTurkishText);
}
