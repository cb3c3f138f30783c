import { readFileSync } from 'node:fs';
import { is } from 'drizzle-orm';
import { PgTable, PgView } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../../../../dev/database';
import { createDevDependencies } from '../../../../../dev/devDependencies';
import { TEST_LOGINS, TEST_PASSWORD } from '../../../../../dev/testLogins';
import { migrateDatabase } from '../../../src/db/migrateDatabase';
import { createTestClient } from '../../support/testClient';
import { startTestServer, type TestServer } from '../../support/testServer';
import { countTableRows } from '../support/countTableRows';

const SCHEMA_MODULES = import.meta.glob('../../../src/db/schema/*.ts', { eager: true });
const LIST_SCHEMA_OBJECTS = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default)
    from information_schema.columns where table_schema = 'public'
  union select concat_ws(' ', table_name, column_name, privilege_type)
    from information_schema.column_privileges where grantee = 'app_user'
  union select conname from pg_constraint where connamespace = 'public'::regnamespace
  union select indexname from pg_indexes where schemaname = 'public'
  union select concat_ws(' ', tablename, policyname, cmd) from pg_policies
  union select tgname from pg_trigger where not tgisinternal
  union select concat_ws(' ', oid::regprocedure, prosrc) from pg_proc where pronamespace = 'app'::regnamespace
  order by 1`;

const newServer = await startTestServer();
const migratedDatabaseName = `${newServer.databaseName}_dump`;
afterAll(() => dropDatabase(migratedDatabaseName));
const dumpRowCounts = await restoreAndMigrateDump();
const server = await startTestServer({}, migratedDatabaseName);

/** Returns the row counts from before the migrations. */
async function restoreAndMigrateDump() {
  await createDatabaseIfAbsent(migratedDatabaseName);
  // The dump changes its session's settings, so it gets a connection of its own.
  const client = new pg.Client(getDatabaseUrl(migratedDatabaseName));
  await client.connect();
  await client.query(readFileSync(new URL('populated.sql', import.meta.url), 'utf8'));
  await client.end();

  const { pools } = createDevDependencies(migratedDatabaseName);
  const rowCounts = await countTableRows(pools.ownerPool);
  await migrateDatabase(pools);
  await pools.close();
  return rowCounts;
}

async function listSchemaObjects({ dependencies }: TestServer) {
  const { rows } = await dependencies.pools.ownerPool.query({ text: LIST_SCHEMA_OBJECTS, rowMode: 'array' });
  return rows.flat();
}

async function signInUser(email: string) {
  const { body } = await server.anonymous.post('/auth/login', { email, password: TEST_PASSWORD });
  return { ...body.user, ...createTestClient(server.app, body.accessToken) };
}

test('the schema equals that of a new database', async () => {
  expect(await listSchemaObjects(server)).toEqual(await listSchemaObjects(newServer));
});

test('no table has lost a row', async () => {
  const rowCounts = await countTableRows(server.dependencies.pools.ownerPool);
  const tableNames = Object.keys(dumpRowCounts);
  expect(tableNames.filter((name) => (rowCounts[name] ?? 0) < dumpRowCounts[name])).toEqual([]);
});

test('each table and view is readable through its Drizzle definition', async () => {
  const relations = Object.values(SCHEMA_MODULES)
    .flatMap(Object.values)
    .filter((value) => is(value, PgTable) || is(value, PgView));
  const rows = await Promise.all(relations.map((relation) => server.db.select().from(relation)));
  expect(rows.flat()).toContainEqual(expect.objectContaining({ fullName: 'Deniz İnce' }));
});

test.each(Object.values(TEST_LOGINS))('$label signs in and exports their data', async ({ email }) => {
  const user = await signInUser(email);
  expect(await user.get('/me/export')).toMatchObject({ status: 200 });
});

test("the student's home, which reads every area, is served", async () => {
  const student = await signInUser(TEST_LOGINS.student.email);
  expect(await student.get(`/students/${student.id}/home`)).toMatchObject({ status: 200 });
});

test('the queued job runs', async () => {
  await server.runDueJobs();
  expect(server.outbox.messages).toMatchObject([{ channel: 'mail', recipient: 'veli@example.com' }]);
});
