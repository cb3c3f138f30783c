import type { AccountSummary } from '@netrota/core/api/account';

export function getAccountSummary(...args: unknown[]): Promise<AccountSummary> {
  void args;
  return Promise.resolve({});
}
