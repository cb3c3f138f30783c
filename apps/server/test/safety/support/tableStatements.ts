import type pg from 'pg';

/** The writable columns on which a request role has `privilege`. */
async function listGrantedColumns(ownerPool: pg.Pool, tableName: string, privilege: string) {
  const { rows } = await ownerPool.query(
    `select quote_ident(attname) as name from pg_attribute
    where attrelid = $1::regclass and attnum > 0 and attgenerated = '' and attidentity = ''
      and (has_column_privilege('app_user', attrelid, attnum, $2)
        or has_column_privilege('app_anonymous', attrelid, attnum, $2))`,
    [tableName, privilege],
  );
  return rows.map((row) => row.name);
}

/** Each returns its command on the rows that satisfy `condition`, or `null` if no request role has the grant. */
export const STATEMENT_FACTORIES = {
  select: async (_ownerPool: pg.Pool, tableName: string, condition: string) =>
    `select from ${tableName} where ${condition} limit 1`,

  /** Inserts a copy of one target row. */
  async insert(ownerPool: pg.Pool, tableName: string, condition: string) {
    const columns = (await listGrantedColumns(ownerPool, tableName, 'insert')).join(', ');
    if (!columns) return null;
    const { rows } = await ownerPool.query(
      `select quote_literal(target) as literal from ${tableName} as target where ${condition} limit 1`,
    );
    return `insert into ${tableName} (${columns})
      select ${columns} from (select (${rows[0].literal}::${tableName}).*) as target`;
  },

  async update(ownerPool: pg.Pool, tableName: string, condition: string) {
    const [column] = await listGrantedColumns(ownerPool, tableName, 'update');
    return column ? `update ${tableName} set ${column} = ${column} where ${condition}` : null;
  },

  async delete(ownerPool: pg.Pool, tableName: string, condition: string) {
    const { rowCount: isGranted } = await ownerPool.query(
      `select where has_table_privilege('app_user', $1, 'delete')
        or has_table_privilege('app_anonymous', $1, 'delete')`,
      [tableName],
    );
    return isGranted ? `delete from ${tableName} where ${condition}` : null;
  },
};
