import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../../db/schema/people';
import type { Dependencies } from '../../dependencies';
import { defineJob, type JobDefinition } from '../../jobs/defineJob';
import { issueAccountCode } from '../auth/accountCodes';
import { formatCodeLifetime } from '../auth/codeLifetimes';
import { createAuthContext } from '../auth/secrets';
import { createAppLink } from './appLinks';
import { findActiveUser } from './queries';
import { RESET_MAIL_TEMPLATES } from './resetMail';

async function sendResetMail(dependencies: Dependencies, userId: string): Promise<void> {
  const context = createAuthContext(dependencies);
  const user = await findActiveUser(context.db, eq(users.id, userId));
  if (!user?.email) return;
  const code = await issueAccountCode(context, userId, 'reset');
  const link = createAppLink(dependencies.publicUrl, 'reset-password', code);
  const lifetime = formatCodeLifetime('reset', user.locale);
  const content = RESET_MAIL_TEMPLATES[user.locale]({ fullName: user.fullName, link, code, lifetime });
  await dependencies.mailer.send({ to: user.email, ...content });
}

export const resetMailJob = defineJob({
  name: 'send_reset_mail',
  payloadSchema: z.object({ userId: z.uuid().optional() }),
  // The backoff spreads 8 attempts over half an hour.
  maxAttempts: 8,
  run: async (dependencies, { userId }, { isLastAttempt }) => {
    if (!userId) return;
    try {
      await sendResetMail(dependencies, userId);
    } catch (error) {
      if (!isLastAttempt) throw error;
      // The queue keeps a job that fails its last attempt, and userId would outlive an erased user.
      dependencies.logger.error({ err: error }, 'the reset mail failed its last attempt');
    }
  },
});

export const accountJobs: JobDefinition[] = [resetMailJob];
