import { addMinutes } from 'date-fns/addMinutes';
import { eq, sql } from 'drizzle-orm';
import { attemptCounters } from '../../db/schema/auth';
import { ApiError } from '../../http/ApiError';
import { hashSecret, type AuthContext } from './secrets';

const MAX_ATTEMPT_COUNT = 10;
const WINDOW_MINUTES = 15;

/** Counts an attempt before it is evaluated, so that concurrent guesses cannot pass the limit. */
export async function countAttempt({ db, tokenSecret, now }: AuthContext, key: string): Promise<void> {
  const isExpired = sql`${attemptCounters.expiresAt} <= ${now}`;
  const [counter] = await db
    .insert(attemptCounters)
    .values({
      keyHash: hashSecret(tokenSecret, key),
      attemptCount: 1,
      expiresAt: addMinutes(now, WINDOW_MINUTES),
    })
    .onConflictDoUpdate({
      target: attemptCounters.keyHash,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${attemptCounters.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${attemptCounters.expiresAt} end`,
      },
    })
    .returning();
  if (counter && counter.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      'too_many_attempts',
      `at most ${MAX_ATTEMPT_COUNT} attempts are allowed in ${WINDOW_MINUTES} minutes`,
    );
  }
}

/** Runs `attempt` within the limit of `key`. A success resets the counter. */
export async function runThrottled<Result>(
  context: AuthContext,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(context, key);
  const result = await attempt();
  await context.db
    .delete(attemptCounters)
    .where(eq(attemptCounters.keyHash, hashSecret(context.tokenSecret, key)));
  return result;
}
