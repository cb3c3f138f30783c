import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../db/pools';
import type { Dependencies } from '../dependencies';

export interface JobAttempt {
  isLastAttempt: boolean;
}

export interface JobDefinition<Payload = unknown> {
  name: string;
  /** A payload holds only ids, so that the queue stores no personal data. */
  payloadSchema: z.ZodType<Payload>;
  /** A job that throws is retried with exponential backoff, up to this many attempts in all. */
  maxAttempts: number;
  /** Jobs with a lower value run first. The default is 0. */
  priority?: number;
  /** A five-field cron expression in UTC, for a job that also runs on a schedule. */
  cronSchedule?: string;
  run(dependencies: Dependencies, payload: Payload, attempt: JobAttempt): Promise<void>;
}

/** Infers the payload's type from `payloadSchema`. */
export function defineJob<Payload>(job: JobDefinition<Payload>): JobDefinition<Payload> {
  return job;
}

/** Enqueues one job per payload in the transaction of `db`: they run only if it commits. */
export async function enqueueJobs<Payload>(
  db: Database,
  job: JobDefinition<Payload>,
  payloads: Payload[],
  runAt: Date | null = null,
): Promise<void> {
  if (payloads.length === 0) return;
  await db.execute(
    sql`select app.enqueue_jobs(${job.name}, ${JSON.stringify(payloads)}, ${runAt}, ${job.maxAttempts}, ${job.priority ?? 0})`,
  );
}
