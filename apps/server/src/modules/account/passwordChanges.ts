import { and, eq, notInArray } from 'drizzle-orm';
import type { PasswordChange, PasswordReset } from '@netrota/core/api/account';
import type { Database } from '../../db/pools';
import type { SessionUser } from '../../db/runUserTransaction';
import { accountCodes, sessions } from '../../db/schema/auth';
import { users } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';
import { enqueueJobs } from '../../jobs/defineJob';
import { consumeAccountCode } from '../auth/accountCodes';
import { isCurrentPassword, storePassword } from '../auth/passwords';
import type { AuthContext } from '../auth/secrets';
import { resetMailJob } from './jobs';
import { findActiveUser } from './queries';

/** Stores `password`, and revokes the user's codes and every session outside `keptSessionIds`. */
async function replacePassword(
  db: Database,
  userId: string,
  password: string,
  keptSessionIds: string[] = [],
): Promise<void> {
  await storePassword(db, userId, password);
  await db.delete(accountCodes).where(eq(accountCodes.userId, userId));
  await db.delete(sessions).where(and(eq(sessions.userId, userId), notInArray(sessions.id, keptSessionIds)));
}

export async function requestPasswordReset(db: Database, email: string): Promise<void> {
  const user = await findActiveUser(db, eq(users.email, email));
  // An unknown address enqueues a job too, so the response time does not reveal which addresses exist.
  await enqueueJobs(db, resetMailJob, [{ userId: user?.id }]);
}

/** Returns the id of the code's user. */
export function resetPassword(context: AuthContext, { code, password }: PasswordReset): Promise<string> {
  return context.db.transaction(async (db) => {
    const userId = await consumeAccountCode({ ...context, db }, code, 'reset');
    const user = await findActiveUser(db, eq(users.id, userId));
    if (!user) throw new ApiError('invalid_code', "the reset code's user is not active");
    await replacePassword(db, userId, password);
    return userId;
  });
}

export async function changePassword(
  context: AuthContext,
  user: SessionUser,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const isCorrect = await isCurrentPassword(context.db, user.id, currentPassword);
  if (!isCorrect) throw new ApiError('wrong_password', 'currentPassword is wrong');
  await context.db.transaction((db) => replacePassword(db, user.id, newPassword, [user.sessionId]));
}
