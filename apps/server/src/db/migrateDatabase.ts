import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { BUILT_IN_TOPICS, SUBJECTS } from '@netrota/core/domain/curriculum';
import { MIGRATIONS_DIRECTORY } from '../assetDirectories';
import { insertRows } from './insertRows';
import type { Database, DatabasePools } from './pools';
import { subjects, topics } from './schema/curriculum';

const MIGRATION_CONFIG = { migrationsFolder: MIGRATIONS_DIRECTORY };
const UNDEFINED_TABLE_SQLSTATE = '42P01';

async function storeCurriculum(db: Database): Promise<void> {
  const updateName = sql`on conflict (id) do update set name = excluded.name`;
  const subjectRows = SUBJECTS.map(({ id, examType, names, questionCount }) => ({
    id,
    examType,
    name: names.tr,
    questionCount,
  }));
  const topicRows = BUILT_IN_TOPICS.map(({ id, subjectId, names }) => ({ id, subjectId, name: names.tr }));
  await insertRows(db, subjects, subjectRows, updateName);
  await insertRows(db, topics, topicRows, updateName);
}

/** Brings the job queue, the schema and the built-in curriculum up to date. It is idempotent. */
export async function migrateDatabase({ ownerPool, ownerDb }: DatabasePools): Promise<void> {
  const client = await ownerPool.connect();
  try {
    await client.query('set statement_timeout = 0');
    await client.query(`select pg_advisory_lock(hashtext('migrate_database'))`);
    await runMigrations({ pgPool: ownerPool });
    await migrate(drizzle(client), MIGRATION_CONFIG);
    await storeCurriculum(ownerDb);
  } finally {
    // Destroying the connection releases its lock and discards its timeout setting.
    client.release(true);
  }
}

async function countAppliedMigrations(ownerPool: pg.Pool): Promise<number> {
  try {
    const { rows } = await ownerPool.query('select id from drizzle.__drizzle_migrations');
    return rows.length;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) return 0;
    throw error;
  }
}

export async function assertDatabaseMigrated({ ownerPool }: DatabasePools): Promise<void> {
  const pendingCount =
    readMigrationFiles(MIGRATION_CONFIG).length - (await countAppliedMigrations(ownerPool));
  if (pendingCount > 0) {
    throw new Error(`the database lacks ${pendingCount} of the migrations; run "npm run migrate"`);
  }
}
