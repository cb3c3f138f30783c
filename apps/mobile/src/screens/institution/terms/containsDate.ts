import type { Term } from '@netrota/core/api/institution';

export function containsDate({ startDate, endDate }: Term, date: string): boolean {
  return startDate <= date && date <= endDate;
}
