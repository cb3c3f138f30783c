import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/netrota_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';

/** The development database's URL, or that of `databaseName` on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export function getDevDatabaseName(): string {
  return decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
}

async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const url = getDatabaseUrl(MAINTENANCE_DATABASE_NAME);
  const client = new pg.Client(url);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { host, username } = new URL(url);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as "${username}": ${error.message || error.code}. ` +
        'Start PostgreSQL, or set DATABASE_URL to a login that has CREATEDB and CREATEROLE.',
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount) return;
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  // WITH (FORCE) fails for a login that may not signal an autovacuum worker, so end only its own connections.
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}
