import type { InstitutionSummary } from '@netrota/core/api/institution';

export function SetupChecklist(props: { summary: InstitutionSummary }): null {
  void props;
  return null;
}
