import type pg from 'pg';

/** Returns the row count of each of the application's tables, by name. */
export async function countTableRows(ownerPool: pg.Pool): Promise<Record<string, number>> {
  const tables = await ownerPool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rowCounts: Record<string, number> = {};
  for (const { tablename } of tables.rows) {
    rowCounts[tablename] = (await ownerPool.query(`select from ${tablename}`)).rowCount;
  }
  return rowCounts;
}
