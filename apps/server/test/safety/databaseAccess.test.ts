import { describe, expect, test } from 'vitest';
import { startExampleServer } from './support/exampleServer';
import { fillUnseededTables } from './support/fillUnseededTables';
import { FUNCTION_RULES } from './support/functionRules';
import { insertKeys, listAllowedCallers } from './support/statementProbe';
import { TABLE_RULES } from './support/tableRules';
import { STATEMENT_FACTORIES } from './support/tableStatements';

const { server, context } = await startExampleServer();
const { ownerPool } = server.dependencies.pools;
const keys = await createTargetRows();

/** Adds the target student's rows that the seed lacks, and returns every key that the rules name. */
async function createTargetRows() {
  await fillUnseededTables(server.dependencies);
  await context.sendSetupRequest('student', 'POST', '/deletion-requests');
  const { rows } = await ownerPool.query(
    `select quiz_id as "openQuizId", answers::text as "openQuizAnswers", author_id as "teacherId",
      (select id from sessions where user_id = $1 limit 1) as "sessionId",
      (select id from deletion_requests where user_id = $1) as "requestId"
    from quiz_attempts join quizzes on quizzes.id = quiz_id where student_id = $1 and due_at > $2`,
    [context.keys.studentId, context.now],
  );
  return { ...context.keys, ...rows[0] };
}

async function listNames(query: string) {
  const { rows } = await ownerPool.query({ text: query, rowMode: 'array' });
  return rows.flat().sort();
}

test('each table and view has a rule', async () => {
  const tableNames = await listNames(`
    select relname from pg_class
    where relnamespace in ('public'::regnamespace, 'app'::regnamespace) and relkind in ('r', 'p', 'v', 'm')`);
  expect(Object.keys(TABLE_RULES).sort()).toEqual(tableNames);
});

describe.each(Object.entries(TABLE_RULES))('%s', (tableName, rule) => {
  const condition = insertKeys(rule.where, keys);

  test('has a target row', async () => {
    expect(await ownerPool.query(`select from ${tableName} where ${condition} limit 1`)).toMatchObject({
      rowCount: 1,
    });
  });

  test.each(Object.entries(STATEMENT_FACTORIES))(
    'allows %s to its listed callers only',
    async (command, createStatement) => {
      const statement = await createStatement(ownerPool, tableName, condition);
      const allowedCallers = statement ? await listAllowedCallers(server, context, statement) : [];
      expect(allowedCallers).toEqual(rule[command]?.toSorted() ?? []);
    },
  );
});

test('each definer function that a request can call has a rule', async () => {
  const functionNames = await listNames(`
    select proname from pg_proc where prosecdef
      and (has_function_privilege('app_user', oid, 'execute') or has_function_privilege('app_anonymous', oid, 'execute'))`);
  expect(Object.keys(FUNCTION_RULES).sort()).toEqual(functionNames);
});

test.each(Object.entries(FUNCTION_RULES))('app.%s serves its listed callers only', async (_name, rule) => {
  expect(await listAllowedCallers(server, context, insertKeys(rule.query, keys))).toEqual(
    rule.allowed.toSorted(),
  );
});

test.each([
  [
    'table has row-level security',
    `select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
  ],
  [
    "view applies its caller's policies",
    `select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'v'
      and ('security_invoker=true' = any(reloptions)) is not true`,
  ],
  [
    'definer function fixes its search path',
    `select proname from pg_proc where prosecdef
      and ('search_path=pg_catalog, pg_temp' = any(proconfig)) is not true`,
  ],
])('each %s', async (_title, violationsQuery) => {
  expect(await listNames(violationsQuery)).toEqual([]);
});
