import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** Also limits the wait for a free connection of the pool. */
const CONNECTION_TIMEOUT_MS = 30_000;
const REQUEST_STATEMENT_TIMEOUT_MS = 30_000;
const OWNER_STATEMENT_TIMEOUT_MS = 300_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

/** A pool, a connection or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface DatabasePools {
  /** Connects as `app_anonymous`, which can read no table. Use it through `runUserTransaction`. */
  requestPool: pg.Pool;
  ownerPool: pg.Pool;
  /** Bypasses row-level security: for migrations, sign-in and jobs only. */
  ownerDb: Database;
  close(): Promise<void>;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle(client, { casing: 'snake_case' });
}

function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const logError = (err: Error): void => logger.warn({ err }, 'database connection failed');
  const pool = new pg.Pool({
    ...config,
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool listens on idle clients only.
  return pool.on('error', logError).on('connect', (client) => client.on('error', logError));
}

export function createPools(databaseUrl: string, logger: Logger): DatabasePools {
  const requestPool = createPool(
    {
      connectionString: databaseUrl,
      options: '-c role=app_anonymous -c jit=off',
      statement_timeout: REQUEST_STATEMENT_TIMEOUT_MS,
    },
    logger,
  );
  const ownerPool = createPool(
    { connectionString: databaseUrl, statement_timeout: OWNER_STATEMENT_TIMEOUT_MS },
    logger,
  );
  return {
    requestPool,
    ownerPool,
    ownerDb: createDatabase(ownerPool),
    close: async () => {
      await Promise.all([requestPool.end(), ownerPool.end()]);
    },
  };
}

/** An `options` parameter in the database URL replaces the pool's own, and with it the restricted role. */
export async function assertRestrictedRole(requestPool: pg.Pool): Promise<void> {
  const { rows } = await requestPool.query<{ role: string }>('select current_user as role');
  const role = rows[0]?.role;
  if (role !== 'app_anonymous') {
    throw new Error(
      `request pool role must be app_anonymous, received ${role}; remove "options" from DATABASE_URL`,
    );
  }
}
