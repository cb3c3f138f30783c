import type { ProgramSummary } from '@netrota/core/api/program';

export function WeekCompletionTile(props: { summary: ProgramSummary }): null {
  void props;
  return null;
}
