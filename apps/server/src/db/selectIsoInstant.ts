import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Selects a timestamp as the ISO string that the API returns. */
export function selectIsoInstant(column: SQLWrapper): SQL<string> {
  return sql`${column}`.mapWith((timestamp: string) => new Date(timestamp).toISOString());
}
