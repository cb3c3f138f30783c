import type { ReportCardSummary } from '@netrota/core/api/reportCards';

export function LatestReportCard(props: { studentId: string; summary: ReportCardSummary }): null {
  void props;
  return null;
}
