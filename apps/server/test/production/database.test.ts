import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase } from '../../../../dev/database';
import { createDevDependencies } from '../../../../dev/devDependencies';
import { assertDatabaseMigrated, migrateDatabase } from '../../src/db/migrateDatabase';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function openEmptyDatabase() {
  const databaseName = `${server.databaseName}_empty`;
  await createDatabaseIfAbsent(databaseName);
  const { pools } = createDevDependencies(databaseName);
  onTestFinished(async () => {
    await pools.close();
    await dropDatabase(databaseName);
  });
  return pools;
}

test("limits a user's statement to 30 seconds", async () => {
  const { admin } = await createTestInstitution(server);
  expect(await admin.runSql(sql`show statement_timeout`)).toEqual([{ statement_timeout: '30s' }]);
});

test("limits the owner's statement to 5 minutes", async () => {
  expect((await server.db.execute(sql`show statement_timeout`)).rows).toEqual([
    { statement_timeout: '5min' },
  ]);
});

test('names the migrate command for a database without migrations', async () => {
  await expect(assertDatabaseMigrated(await openEmptyDatabase())).rejects.toThrow('run "npm run migrate"');
});

test('runs concurrent migrations one after the other', async () => {
  const pools = await openEmptyDatabase();
  await Promise.all([migrateDatabase(pools), migrateDatabase(pools)]);
  await expect(assertDatabaseMigrated(pools)).resolves.toBeUndefined();
});
