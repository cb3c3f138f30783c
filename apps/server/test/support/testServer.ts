import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import type { SQL } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase } from '../../../../dev/database';
import { createDevDependencies } from '../../../../dev/devDependencies';
import { buildApp } from '../../src/app';
import { unwrapQueryError } from '../../src/db/databaseErrors';
import { runUserTransaction } from '../../src/db/runUserTransaction';
import type { Dependencies } from '../../src/dependencies';
import { createWorkerOptions } from '../../src/jobs/worker';
import { createAuthContext } from '../../src/modules/auth/secrets';
import { startSession } from '../../src/modules/auth/sessions';
import { createTestClient } from './testClient';

/** Friday, 12:00 in Turkey. */
const DEFAULT_TEST_TIME = '2027-01-08T09:00:00Z';

function createTestClock() {
  let currentTime = new Date(DEFAULT_TEST_TIME);
  return {
    getCurrentTime: () => currentTime,
    setCurrentTime: (instant: string) => {
      currentTime = new Date(instant);
    },
  };
}

/** Builds the API on a clone of the migrated template database. Call it once, at the top of a test file. */
export async function startTestServer(
  overrides: Partial<Dependencies> = {},
  templateName = inject('templateDatabaseName'),
) {
  const databaseName = `netrota_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfAbsent(databaseName, templateName);
  const clock = createTestClock();
  const spreadsheetProcess = { moduleUrl: pathToFileURL(inject('spreadsheetProcessFile')), execArgv: [] };
  const dependencies = { ...createDevDependencies(databaseName), clock, spreadsheetProcess, ...overrides };
  const { pools, outbox } = dependencies;
  const app = await buildApp(dependencies);
  await app.ready();

  beforeEach(() => {
    clock.setCurrentTime(DEFAULT_TEST_TIME);
    outbox.messages.length = 0;
  });
  afterAll(async () => {
    await app.close();
    await pools.close();
    await dropDatabase(databaseName);
  });

  async function signInUser(userId: string) {
    const { sessionId, refreshToken } = await startSession(createAuthContext(dependencies), userId);
    const accessToken = app.jwt.sign({ userId, sessionId });

    /** Runs `query` under the user's database role, and returns its rows. */
    const runSql = (query: SQL) =>
      runUserTransaction(pools.requestPool, { sessionId, now: clock.getCurrentTime() }, ({ db }) =>
        db.execute(query),
      ).then(
        (result) => result.rows,
        (error) => Promise.reject(unwrapQueryError(error)),
      );
    return { ...createTestClient(app, accessToken), accessToken, refreshToken, runSql };
  }

  return {
    app,
    clock,
    outbox,
    databaseName,
    dependencies,
    db: pools.ownerDb,
    anonymous: createTestClient(app),
    signInUser,
    runDueJobs: () => runOnce(createWorkerOptions(dependencies)),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
