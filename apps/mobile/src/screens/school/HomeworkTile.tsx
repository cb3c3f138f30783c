import type { SchoolStudentSummary } from '@netrota/core/api/school';

export function HomeworkTile(props: { summary: SchoolStudentSummary }): null {
  void props;
  return null;
}
