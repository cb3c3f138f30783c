import type { AccountSummary } from '@netrota/core/api/account';

export function DeletionRequestsNotice(props: { summary: AccountSummary }): null {
  void props;
  return null;
}
