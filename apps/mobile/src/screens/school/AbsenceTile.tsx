import type { SchoolStudentSummary } from '@netrota/core/api/school';

export function AbsenceTile(props: { summary: SchoolStudentSummary }): null {
  void props;
  return null;
}
