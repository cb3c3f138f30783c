import { sql } from 'drizzle-orm';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import type { accountCodes } from '../../db/schema/auth';
import { invites } from '../../db/schema/invites';

/**
 * Stores rows from `generateAccountCode` in an admin's transaction. The database refuses them all
 * unless each invite is for a pending user of the institution, and each reset for an active one.
 */
export async function storeAccountCodes(
  db: Database,
  rows: (typeof accountCodes.$inferSelect)[],
): Promise<void> {
  await db.execute(sql`select app.store_account_codes(${JSON.stringify(rows)})`);
}

/** Records that the admin hands these users their codes. A queued mail would replace them, so it is not sent. */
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
