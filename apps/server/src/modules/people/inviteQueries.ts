import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { InviteRecipient, InviteSummary } from '@netrota/core/api/invites';
import type { UserStatus } from '@netrota/core/api/people';
import { collateTurkish } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { institutions } from '../../db/schema/institutions';
import { invites } from '../../db/schema/invites';
import { users } from '../../db/schema/people';
import type { UserRow } from '../users/insertUsers';
import { userStatus, userSummaryColumns } from './userQueries';

export interface CodeRecipient extends Pick<UserRow, 'fullName' | 'role' | 'locale' | 'email'> {
  status: UserStatus;
  institutionName: string;
}

export function isPendingUser(institutionId: string): SQL | undefined {
  return and(eq(users.institutionId, institutionId), eq(userStatus, 'pending'));
}

export async function findCodeRecipient(db: Database, userId: string): Promise<CodeRecipient | undefined> {
  const { fullName, role, locale, email } = users;
  const [recipient] = await db
    .select({ fullName, role, locale, email, status: userStatus, institutionName: institutions.name })
    .from(users)
    .innerJoin(institutions, eq(institutions.id, users.institutionId))
    .where(eq(users.id, userId));
  return recipient;
}

export async function getInviteSummary(db: Database, institutionId: string): Promise<InviteSummary> {
  const countPendingUsers = (condition: SQL): PromiseLike<number> =>
    db.$count(users, and(isPendingUser(institutionId), condition));
  return {
    activeCount: await db.$count(
      users,
      and(eq(users.institutionId, institutionId), eq(userStatus, 'active')),
    ),
    withEmailCount: await countPendingUsers(sql`${users.email} is not null`),
    withoutEmailCount: await countPendingUsers(sql`${users.email} is null`),
    failedMailCount: await countPendingUsers(
      sql`(select status from invites where user_id = users.id) = 'mail_failed'`,
    ),
  };
}

export async function listRecipientsWithoutEmail(
  db: Database,
  institutionId: string,
): Promise<InviteRecipient[]> {
  const rows = await db
    .select({ ...userSummaryColumns, invitedAt: invites.invitedAt })
    .from(users)
    .leftJoin(invites, eq(invites.userId, users.id))
    .where(and(isPendingUser(institutionId), isNull(users.email)))
    .orderBy(sql`${invites.invitedAt} nulls first`, collateTurkish(users.fullName));
  return rows.map((row) => ({ ...row, invitedAt: row.invitedAt?.toISOString() ?? null }));
}
