import { sql } from 'drizzle-orm';
import type { Database } from './pools';

/** Serializes the transactions that pass the same `key`. The lock is released when the transaction ends. */
export async function acquireAdvisoryLock(db: Database, key: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
