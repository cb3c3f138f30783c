import type { Database } from './pools';

/** Memoizes `prepareQuery` per connection: Drizzle builds the SQL once and PostgreSQL plans it once. */
export function definePreparedQuery<Query>(prepareQuery: (db: Database) => Query): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queriesByDatabase.get(db) ?? prepareQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}
