import { and, eq, isNotNull } from 'drizzle-orm';
import type { AccountSummary } from '@netrota/core/api/account';
import type { UserTransaction } from '../../db/runUserTransaction';
import { deletionRequests } from '../../db/schema/deletionRequests';

export async function getAccountSummary({ db, user }: UserTransaction): Promise<AccountSummary> {
  const isOpen = and(
    eq(deletionRequests.institutionId, user.institutionId),
    isNotNull(deletionRequests.userId),
  );
  return { openDeletionRequestCount: await db.$count(deletionRequests, isOpen) };
}
