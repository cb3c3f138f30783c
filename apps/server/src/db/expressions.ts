import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** An ORDER BY expression with Turkish alphabetical order. */
export function collateTurkish(column: SQLWrapper): SQL {
  return sql`${column} collate "tr-x-icu"`;
}

/** Like `inArray`, with one bound parameter for any number of values. */
export function equalsAny(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The rows of `query` as a JSON array, keyed by its column names. */
export function selectJsonRows<Row>(query: SQL): SQL<Row[]> {
  return sql<Row[]>`(select coalesce(json_agg(json_rows), '[]') from (${query}) as json_rows)`;
}

/** A select list that names each column after its key. */
export function aliasColumns(columns: Record<string, SQLWrapper>): SQL {
  return sql.join(
    Object.entries(columns).map(([key, column]) => sql`${column} as ${sql.identifier(key)}`),
    sql`, `,
  );
}

/** The FROM item of a query that selects only subqueries. */
export const SINGLE_ROW = sql`(select) as single_row`;
