import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { accountCodes, attemptCounters, sessions } from '../../src/db/schema/auth';
import { createWorkerOptions } from '../../src/jobs/worker';
import { issueAccountCode } from '../../src/modules/auth/accountCodes';
import { createAuthContext } from '../../src/modules/auth/secrets';
import { countAttempt } from '../../src/modules/auth/throttle';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function runCleanupAt(instant: string) {
  server.clock.setCurrentTime(instant);
  await server.db.execute(sql`select graphile_worker.add_job('delete_expired_tokens', max_attempts => 1)`);
  await server.runDueJobs();
}

test.each([
  ['keeps a session for 90 idle days', '2027-04-07T09:00:00Z', 1],
  ['deletes an expired session', '2027-04-09T09:00:00Z', 0],
])('%s', async (_title, instant, expectedCount) => {
  const { admin } = await createTestInstitution(server);
  await runCleanupAt(instant);
  expect(await server.db.$count(sessions, eq(sessions.userId, admin.id))).toBe(expectedCount);
});

test.each([
  ['keeps an expired code for 30 days', '2027-02-07T09:00:00Z', 1],
  ['deletes a code that expired over 30 days ago', '2027-02-08T09:00:00Z', 0],
])('%s', async (_title, instant, expectedCount) => {
  const { admin } = await createTestInstitution(server);
  await issueAccountCode(createAuthContext(server.dependencies), admin.id, 'reset');
  await runCleanupAt(instant);
  expect(await server.db.$count(accountCodes, eq(accountCodes.userId, admin.id))).toBe(expectedCount);
});

test.each([
  ['keeps an attempt counter during its window', '2027-01-08T09:14:00Z', 1],
  ['deletes an expired attempt counter', '2027-01-08T09:15:00Z', 0],
])('%s', async (_title, instant, expectedCount) => {
  await countAttempt(createAuthContext(server.dependencies), 'login:deniz@example.com');
  await runCleanupAt(instant);
  expect(await server.db.$count(attemptCounters)).toBe(expectedCount);
});

test("gives the queue a failed job's name instead of its error message", async () => {
  vi.spyOn(server.db, 'delete').mockImplementationOnce(() => {
    throw new Error('deniz@example.com was refused');
  });
  const runTask = createWorkerOptions(server.dependencies).taskList.delete_expired_tokens;
  await expect(runTask({}, { job: { attempts: 1, max_attempts: 3 } })).rejects.toMatchObject({
    message: 'job delete_expired_tokens failed',
  });
});
