import type { ProgramSummary } from '@netrota/core/api/program';

export function TopPriorityCard(props: { studentId: string; summary: ProgramSummary }): null {
  void props;
  return null;
}
