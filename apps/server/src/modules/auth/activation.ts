import { and, eq, isNull } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/databaseErrors';
import { users } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';
import { consumeAccountCode } from './accountCodes';
import { storePassword } from './passwords';
import type { AuthContext } from './secrets';

interface Activation {
  inviteCode: string;
  email: string;
  password: string;
}

/** Sets the invited user's password, and the address of a user who has none. Returns the user's id. */
export function activateAccount(
  context: AuthContext,
  { inviteCode, email, password }: Activation,
): Promise<string> {
  return context.db.transaction(async (db) => {
    const userId = await consumeAccountCode({ ...context, db }, inviteCode, 'invite');
    const isInvitedUser = and(eq(users.id, userId), isNull(users.activatedAt), isNull(users.deactivatedAt));
    const [user] = await db.select({ email: users.email }).from(users).where(isInvitedUser);
    if (!user) throw new ApiError('invalid_code', 'the invited user is already activated or is deactivated');
    if (user.email !== null && user.email !== email) {
      throw new ApiError('invite_email_mismatch', "email differs from the invited user's address");
    }
    await db
      .update(users)
      .set({ email, activatedAt: context.now })
      .where(isInvitedUser)
      .catch(mapConstraintErrors({ users_email_key: 'email_taken' }));
    await storePassword(db, userId, password);
    return userId;
  });
}
