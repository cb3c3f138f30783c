import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startSeededServer } from '../support/seededServer';

const server = await startSeededServer();
const admin = await server.signInTestLogin('admin');

/** The tables, in any schema, that hold the user's id, name, address or phone number in a column of any type. */
async function listTablesWithUser({ id, fullName, searchName, email, phone }) {
  const patterns = [id, fullName, searchName, email, phone].filter(Boolean).map((value) => `%${value}%`);
  const { rows: tables } = await server.db.execute(sql`select schemaname, relname from pg_stat_user_tables`);
  const tableNames = [];
  for (const { schemaname, relname } of tables) {
    const { rowCount } = await server.db.execute(sql`
      select from ${sql.identifier(schemaname)}.${sql.identifier(relname)} as table_row
      where table_row::text like any(${sql.param(patterns)}) limit 1`);
    if (rowCount > 0) tableNames.push(relname);
  }
  return tableNames;
}

test('the search finds the rows of a user who is not erased', async () => {
  expect(await listTablesWithUser(await server.signInTestLogin('yksStudent'))).toEqual(
    expect.arrayContaining(['users', 'credentials', 'exam_results', 'report_card_grades']),
  );
});

test.each(['student', 'parent', 'teacher', 'guidanceTeacher'])(
  'completing the request of the seeded %s leaves nothing of them in any table of the catalog',
  async (loginName) => {
    const user = await server.signInTestLogin(loginName);
    const { body: request } = await user.post('/deletion-requests');
    await admin.post(`/deletion-requests/${request.id}/complete`);
    expect(await listTablesWithUser(user)).toEqual([]);
  },
);

test('every foreign key to a user cascades or sets one nullable column to null', async () => {
  const { rows: blockingKeys } = await server.db.execute(sql`
    select conname from pg_constraint
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'users'::regclass
      and not (confdeltype = 'c' or (confdeltype = 'n' and cardinality(conkey) = 1 and not attnotnull))`);
  expect(blockingKeys).toEqual([]);
});
