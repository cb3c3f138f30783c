import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';
import type { Database } from './pools';

// Bounds the time for which serializing one statement blocks the event loop.
const ROWS_PER_STATEMENT = 5000;

/**
 * Bulk insert that binds the rows as one JSON parameter; Drizzle's `.values()` is slow for thousands
 * of rows and fails above 65,535 parameters. Every row must have the keys of the first row.
 */
export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: SQL = sql``,
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const columnNames = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const recordFields = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );

  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await db.execute(sql`
      insert into ${table} ${columnNames}
      select * from json_to_recordset(${JSON.stringify(batch)}) as input_rows ${recordFields}
      ${onConflict}`);
  }
}
