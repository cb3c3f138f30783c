import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../../../../../dev/database';
import type { TestServer } from '../../support/testServer';

const APPLICATION_NAME = 'fault_test';
const TERMINATION_TIMEOUT_MS = 30_000;
export const POLL_OPTIONS = { timeout: 45_000 };

/** Opens a connection outside the server's pools, for one test. */
async function connectClient(databaseName: string) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(databaseName),
    application_name: APPLICATION_NAME,
  });
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Blocks every write to `tableName`, and returns the function that ends the block. */
export async function lockTable(server: TestServer, tableName: string) {
  const client = await connectClient(server.databaseName);
  await client.query(`begin; lock table ${tableName} in exclusive mode`);
  return () => client.query('rollback');
}

/** Waits until a statement that contains `text` is blocked, and lists the tables that its transaction has written. */
export async function waitForBlockedStatement(server: TestServer, text: string) {
  const client = await connectClient(server.databaseName);
  const blockedProcessIds = `
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and strpos(query, $1) > 0`;
  await expect
    .poll(() => client.query(blockedProcessIds, [text]), POLL_OPTIONS)
    .toMatchObject({ rowCount: 1 });
  const { rows } = await client.query(
    `select relation::regclass::text as name from pg_locks
    where granted and mode = 'RowExclusiveLock' and pid in (${blockedProcessIds})`,
    [text],
  );
  return rows.map((row) => row.name);
}

/** Ends the server's connections to the database of `client`, and waits until they are closed. */
async function terminateBackends(client: pg.Client) {
  const { rowCount } = await client.query(
    `select pg_terminate_backend(pid, $1) from pg_stat_activity
    where datname = current_database() and usename = current_user and application_name <> $2`,
    [TERMINATION_TIMEOUT_MS, APPLICATION_NAME],
  );
  expect(rowCount).toBeGreaterThan(0);
  // During this round trip, the pools receive the end of each connection.
  await client.query('select');
}

export async function dropConnections(server: TestServer) {
  await terminateBackends(await connectClient(server.databaseName));
}

/** Drops the server's connections and refuses new ones, and returns the function that accepts them again. */
export async function startDatabaseOutage({ databaseName }: TestServer) {
  const client = await connectClient(databaseName);
  // A session cannot disallow connections to its own database.
  const maintenanceClient = await connectClient('postgres');
  await maintenanceClient.query(`alter database ${databaseName} allow_connections false`);
  await terminateBackends(client);
  return () => maintenanceClient.query(`alter database ${databaseName} allow_connections true`);
}
