import type { InstitutionSummary } from '@netrota/core/api/institution';

export function getInstitutionSummary(...args: unknown[]): Promise<InstitutionSummary> {
  void args;
  return Promise.resolve({});
}
