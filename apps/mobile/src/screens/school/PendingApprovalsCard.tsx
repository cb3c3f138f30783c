import type { SchoolAdminSummary } from '@netrota/core/api/school';

export function PendingApprovalsCard(props: { summary: SchoolAdminSummary }): null {
  void props;
  return null;
}
