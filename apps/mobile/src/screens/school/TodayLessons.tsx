import type { SchoolTeacherSummary } from '@netrota/core/api/school';

export function TodayLessons(props: { summary: SchoolTeacherSummary }): null {
  void props;
  return null;
}
