import type { ProgramSummary } from '@netrota/core/api/program';

export function TodayTasks(props: { studentId: string; summary: ProgramSummary }): null {
  void props;
  return null;
}
