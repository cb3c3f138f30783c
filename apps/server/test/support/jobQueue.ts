import { sql } from 'drizzle-orm';
import type { TestServer } from './testServer';

/** Runs every queued job without its backoff, as if it had failed `previousAttemptCount` times. */
export async function retryQueuedJobs(server: TestServer, previousAttemptCount = 1) {
  await server.db.execute(sql`
    select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at := now(), attempts := ${previousAttemptCount})`);
  await server.runDueJobs();
}
