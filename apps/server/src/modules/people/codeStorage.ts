import { sql } from 'drizzle-orm';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { invites } from '../../db/schema/invites';
import type { AccountCodeRow } from '../auth/accountCodes';

/**
 * Stores rows from `generateAccountCode` in an admin's transaction. The database refuses them all
 * unless each invite is for a pending user of the institution, and each reset for an active one.
 */
export async function storeAccountCodes(db: Database, rows: AccountCodeRow[]): Promise<void> {
  await db.execute(sql`select app.store_account_codes(${JSON.stringify(rows)})`);
}

/** Sets the invites of `userIds` to `code_issued`, which cancels a queued mail: it would replace the code. */
export async function recordIssuedInvites(
  { db, user, now }: UserTransaction,
  userIds: string[],
): Promise<void> {
  const invite = { institutionId: user.institutionId, status: 'code_issued', invitedAt: now } as const;
  await insertRows(
    db,
    invites,
    userIds.map((userId) => ({ ...invite, userId })),
    sql`on conflict (user_id) do update set status = excluded.status, invited_at = excluded.invited_at`,
  );
}
