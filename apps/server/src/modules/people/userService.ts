import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { NewUser, UserFields } from '@netrota/core/api/people';
import { foldText } from '@netrota/core/domain/text';
import { mapConstraintErrors } from '../../db/databaseErrors';
import { equalsAny } from '../../db/expressions';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { users } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';
import { createUserRow } from '../users/insertUsers';
import { linkChildren } from './parentLinks';
import { normalizeUserFields } from './userFields';
import { getUser } from './userQueries';

const throwUserError = mapConstraintErrors({
  users_email_key: 'email_taken',
  users_student_number_key: 'student_number_taken',
  users_email_required: 'email_required',
  users_last_admin: 'last_admin',
});

/** Returns the user's id. An `id` that exists already is a retry, and adds no user. */
export async function createUser(
  transaction: UserTransaction,
  { id = randomUUID(), role, childIds = [], ...input }: NewUser,
): Promise<string> {
  const { db, user } = transaction;
  const fields = await normalizeUserFields(db, role, input);
  const row = createUserRow({ ...fields, id, role, institutionId: user.institutionId });
  await db.insert(users).values(row).onConflictDoNothing({ target: users.id }).catch(throwUserError);
  if (role === 'parent') await linkChildren(transaction, id, childIds);
  return id;
}

export async function updateUser(db: Database, userId: string, changes: Partial<UserFields>): Promise<void> {
  // Every field is written back, so the lock keeps a concurrent change from being lost.
  await db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  const user = await getUser(db, userId);
  const hasNewClass = Boolean(changes.classId) && changes.classId !== user.classId;
  const examTrack = hasNewClass ? null : user.examTrack;
  const fields = await normalizeUserFields(db, user.role, { ...user, examTrack, ...changes });
  await db
    .update(users)
    .set({ ...fields, searchName: foldText(fields.fullName) })
    .where(eq(users.id, userId))
    .catch(throwUserError);
}

/** Throws unless a statement reached every user in `userIds`, so that a bulk change is all or nothing. */
export function assertAllUsersFound(userIds: string[], foundUsers: { id: string }[]): void {
  const missingCount = new Set(userIds).size - foundUsers.length;
  if (missingCount > 0) throw new ApiError('not_found', `${missingCount} of the selected users do not exist`);
}

/** `null` reactivates the users. A trigger ends a deactivated user's sessions and codes. */
export async function setDeactivationTime(
  db: Database,
  userIds: string[],
  deactivatedAt: Date | null,
): Promise<void> {
  const updatedUsers = await db
    .update(users)
    .set({ deactivatedAt })
    .where(equalsAny(users.id, userIds))
    .returning({ id: users.id })
    .catch(throwUserError);
  assertAllUsersFound(userIds, updatedUsers);
}
