import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { BUILT_IN_TOPICS, SUBJECTS } from '@netrota/core/domain/curriculum';
import { MIGRATIONS_DIRECTORY } from '../assetDirectories';
import { insertRows } from './insertRows';
import type { Database, DatabasePools } from './pools';
import { subjects, topics } from './schema/curriculum';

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
  await runMigrations({ pgPool: ownerPool });
  await migrate(drizzle(ownerPool), { migrationsFolder: MIGRATIONS_DIRECTORY });
  await storeCurriculum(ownerDb);
}
