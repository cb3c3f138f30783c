import { sql } from 'drizzle-orm';
import type { Database } from '../../db/pools';

export type ReadableTable = { name: string; columnNames: string[] };

export type ForeignKey = {
  tableName: string;
  parentTableName: string;
  isCascading: boolean;
  /** Each name refers to the name at the same index of `parentColumnNames`. */
  columnNames: string[];
  parentColumnNames: string[];
};

/** The tables and columns that the current database role may select. */
export async function listReadableTables(db: Database): Promise<ReadableTable[]> {
  const { rows } = await db.execute<ReadableTable>(sql`
    select relname as name, json_agg(attname order by attnum) as "columnNames"
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attnum > 0 and has_column_privilege(attrelid, attnum, 'select')
    group by relname
    order by relname`);
  return rows;
}

/** The foreign keys between two different tables whose columns the current database role may select. */
export async function listReadableForeignKeys(db: Database): Promise<ForeignKey[]> {
  const { rows } = await db.execute<ForeignKey>(sql`
    select conrelid::regclass as "tableName", confrelid::regclass as "parentTableName",
      confdeltype = 'c' as "isCascading",
      json_agg(child.attname order by child.attnum) as "columnNames",
      json_agg(parent.attname order by child.attnum) as "parentColumnNames"
    from pg_constraint
    cross join unnest(conkey, confkey) as pair (child_attnum, parent_attnum)
    join pg_attribute as child on child.attrelid = conrelid and child.attnum = child_attnum
    join pg_attribute as parent on parent.attrelid = confrelid and parent.attnum = parent_attnum
    where contype = 'f' and connamespace = 'public'::regnamespace and conrelid <> confrelid
    group by pg_constraint.oid
    having bool_and(has_column_privilege(conrelid, child_attnum, 'select')
      and has_column_privilege(confrelid, parent_attnum, 'select'))`);
  return rows;
}
