import { subDays } from 'date-fns/subDays';
import { lte } from 'drizzle-orm';
import { z } from 'zod';
import { accountCodes, attemptCounters, sessions } from '../../db/schema/auth';
import { defineJob, type JobDefinition } from '../../jobs/defineJob';

/** While its row exists, a code is refused as expired instead of as unknown. */
const EXPIRED_CODE_RETENTION_DAYS = 30;

const deleteExpiredTokensJob = defineJob({
  name: 'delete_expired_tokens',
  payloadSchema: z.object({}),
  maxAttempts: 3,
  // 03:30 in Turkey.
  cronSchedule: '30 0 * * *',
  async run({ pools: { ownerDb }, clock }) {
    const now = clock.getCurrentTime();
    // The deletion cascades to the sessions' refresh tokens.
    await ownerDb.delete(sessions).where(lte(sessions.expiresAt, now));
    await ownerDb.delete(attemptCounters).where(lte(attemptCounters.expiresAt, now));
    await ownerDb
      .delete(accountCodes)
      .where(lte(accountCodes.expiresAt, subDays(now, EXPIRED_CODE_RETENTION_DAYS)));
  },
});

export const authJobs: JobDefinition[] = [deleteExpiredTokensJob];
