import type { AnalyticsSummary } from '@netrota/core/api/analytics';

export function FollowUpStudents(props: { summary: AnalyticsSummary }): null {
  void props;
  return null;
}
