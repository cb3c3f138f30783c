import type { ReportCardSummary } from '@netrota/core/api/reportCards';

export function getReportCardSummary(...args: unknown[]): Promise<ReportCardSummary> {
  void args;
  return Promise.resolve({});
}
