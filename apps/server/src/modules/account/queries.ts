import { and, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { PreferenceChanges } from '@netrota/core/api/account';
import type { Database } from '../../db/pools';
import { users } from '../../db/schema/people';

/** The user who matches `condition`, if that user is activated and not deactivated. */
export async function findActiveUser(
  db: Database,
  condition: SQL,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(condition, isNotNull(users.activatedAt), isNull(users.deactivatedAt)));
  return user;
}

export async function updateOwnPreferences(db: Database, changes: PreferenceChanges): Promise<void> {
  const { locale = null, notificationsEnabled = null } = changes;
  await db.execute(sql`select app.update_own_preferences(${locale}, ${notificationsEnabled})`);
}
