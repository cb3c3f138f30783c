import type { AnalyticsSummary } from '@netrota/core/api/analytics';

export function getAnalyticsSummary(...args: unknown[]): Promise<AnalyticsSummary> {
  void args;
  return Promise.resolve({});
}
