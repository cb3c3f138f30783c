import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, isNotNull, lte, notInArray, or, sql } from 'drizzle-orm';
import type { ErrorCode } from '@netrota/core/api/errors';
import type { CodePurpose, SharedCode } from '@netrota/core/api/invites';
import type { UserStatus } from '@netrota/core/api/people';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { invites } from '../../db/schema/invites';
import { users } from '../../db/schema/people';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { enqueueJobs } from '../../jobs/defineJob';
import { generateAccountCode } from '../auth/accountCodes';
import { createCodeMessage } from './codeMessages';
import { storeAccountCodes } from './codeStorage';
import { findCodeRecipient, isPendingUser, type CodeRecipient } from './inviteQueries';
import { sendInviteMailJob } from './jobs';

// A repeated request in this interval is a retry: a second mail would invalidate the first one's code.
const MIN_MAIL_INTERVAL_MINUTES = 1;

const REQUIRED_STATUSES: Record<CodePurpose, UserStatus> = { invite: 'pending', reset: 'active' };
const ERROR_CODES_BY_STATUS: Record<UserStatus, ErrorCode> = {
  active: 'user_already_activated',
  pending: 'user_not_activated',
  deactivated: 'user_deactivated',
};

async function getEligibleRecipient(
  db: Database,
  userId: string,
  purpose: CodePurpose,
): Promise<CodeRecipient> {
  const recipient = await findCodeRecipient(db, userId);
  if (!recipient) throw new ApiError('not_found', `user ${userId} does not exist`);
  if (recipient.status !== REQUIRED_STATUSES[purpose]) {
    throw new ApiError(
      ERROR_CODES_BY_STATUS[recipient.status],
      `purpose ${purpose} requires status ${REQUIRED_STATUSES[purpose]}, but the user is ${recipient.status}`,
    );
  }
  return recipient;
}

/** Issues a code in the admin's transaction, with the message that carries it. */
export async function issueCode(
  { db, now }: UserTransaction,
  { tokenSecret, publicUrl }: Dependencies,
  userId: string,
  purpose: CodePurpose,
): Promise<SharedCode> {
  const recipient = await getEligibleRecipient(db, userId, purpose);
  const { code, row } = generateAccountCode({ tokenSecret, now }, userId, purpose);
  await storeAccountCodes(db, [row]);
  const { text } = createCodeMessage(recipient, { purpose, code, publicUrl });
  return { code, expiresAt: row.expiresAt.toISOString(), message: text };
}

/** Queues a mail to each pending user who has an address, or only to `userId`. */
export async function queueInviteMails({ db, user, now }: UserTransaction, userId?: string): Promise<void> {
  const newInvites = db
    .select({
      userId: users.id,
      institutionId: users.institutionId,
      status: sql`'mail_queued'::invite_status`.as('status'),
      invitedAt: sql`app.get_request_time()`.as('invited_at'),
    })
    .from(users)
    .where(
      and(
        isPendingUser(user.institutionId),
        isNotNull(users.email),
        userId ? eq(users.id, userId) : undefined,
      ),
    );
  const payloads = await db
    .insert(invites)
    .select(newInvites)
    .onConflictDoUpdate({
      target: invites.userId,
      set: { status: 'mail_queued', invitedAt: now },
      setWhere: or(
        notInArray(invites.status, ['mail_queued', 'mail_sent']),
        lte(invites.invitedAt, subMinutes(now, MIN_MAIL_INTERVAL_MINUTES)),
      ),
    })
    .returning({ userId: invites.userId });
  await enqueueJobs(db, sendInviteMailJob, payloads);
}

export async function mailInvite(transaction: UserTransaction, userId: string): Promise<void> {
  const { email } = await getEligibleRecipient(transaction.db, userId, 'invite');
  if (!email) throw new ApiError('user_has_no_email', `user ${userId} has no email`);
  await queueInviteMails(transaction, userId);
}
