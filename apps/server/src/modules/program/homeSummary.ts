import type { ProgramSummary } from '@netrota/core/api/program';

export function getProgramSummary(...args: unknown[]): Promise<ProgramSummary> {
  void args;
  return Promise.resolve({});
}
