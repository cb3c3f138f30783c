import { and, eq } from 'drizzle-orm';
import { userParamsSchema } from '@netrota/core/api/people';
import { invites } from '../../db/schema/invites';
import { defineJob, type JobDefinition } from '../../jobs/defineJob';
import { issueAccountCode } from '../auth/accountCodes';
import { createAuthContext } from '../auth/secrets';
import { createCodeMessage } from './codeMessages';
import { findCodeRecipient } from './inviteQueries';

/** Issues the code when it sends, so that the queue never holds one. */
export const sendInviteMailJob = defineJob({
  name: 'send_invite_mail',
  payloadSchema: userParamsSchema,
  maxAttempts: 10,
  async run(dependencies, { userId }, { isLastAttempt }) {
    const { logger, mailer, publicUrl } = dependencies;
    const context = createAuthContext(dependencies);
    const { db } = context;
    const isQueuedInvite = and(eq(invites.userId, userId), eq(invites.status, 'mail_queued'));
    const isStillQueued = (await db.$count(invites, isQueuedInvite)) > 0;
    const recipient = await findCodeRecipient(db, userId);
    if (!isStillQueued || recipient?.status !== 'pending' || !recipient.email) return;

    const code = await issueAccountCode(context, userId, 'invite');
    const message = createCodeMessage(recipient, { purpose: 'invite', code, publicUrl });
    try {
      await mailer.send({ ...message, to: recipient.email });
    } catch (error) {
      if (!isLastAttempt) throw error;
      logger.error({ err: error }, 'the invite mail failed its last attempt');
      // The queue keeps a job that fails its last attempt, so the failure is recorded here instead.
      await db.update(invites).set({ status: 'mail_failed' }).where(isQueuedInvite);
      return;
    }
    await db.update(invites).set({ status: 'mail_sent' }).where(isQueuedInvite);
  },
});

export const peopleJobs: JobDefinition[] = [sendInviteMailJob];
