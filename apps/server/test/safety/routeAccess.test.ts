import { sql } from 'drizzle-orm';
import { difference, mapValues } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { EXAMPLES } from './catalog/examples';
import {
  CALLER_NAMES,
  INSTITUTION_USERS,
  SIGNED_IN_USERS,
  STUDENT_READERS,
  type CallerName,
} from './support/callers';
import { sendExample, type Example } from './support/example';
import { startExampleServer } from './support/exampleServer';
import type { ApiResponse } from './support/sendRequest';
import { listRegisteredRoutes } from './support/listRegisteredRoutes';

const { server, context } = await startExampleServer();
const institutionRowIds = await listInstitutionRowIds();

const INVALID_REFERENCE_CODES = [
  'invalid_reference',
  'invalid_class_teacher',
  'invalid_parent_link',
  'unknown_question',
];
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The id of each of the seeded institution's rows. */
async function listInstitutionRowIds() {
  const { institutionId } = context.keys;
  const { rows: tables } = await server.db.execute(sql`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name in ('id', 'institution_id')
    group by table_name having count(*) = 2`);
  const selects = tables.map(
    (table) =>
      sql`select id::text from ${sql.identifier(table.table_name)} where institution_id = ${institutionId}`,
  );
  const { rows } = await server.db.execute(sql.join(selects, sql` union `));
  return new Set([institutionId, ...rows.map((row) => row.id)]);
}

/** A row that the caller cannot see is reported as forbidden, as absent or, from a body, as invalid. */
function getOutcome({ status, text }: ApiResponse) {
  if (status === 200 || status === 101) return 'allowed';
  if (status === 401) return 'unauthenticated';
  if (status === 403 || status === 404) return 'refused';
  return INVALID_REFERENCE_CODES.includes(JSON.parse(text).code) ? 'refused' : `${status} ${text}`;
}

function getExpectedOutcome({ allowedCallers }: Example, callerName: CallerName) {
  if (allowedCallers.includes(callerName)) return 'allowed';
  return callerName === 'anonymous' ? 'unauthenticated' : 'refused';
}

async function sendAsEachCaller(example: Example) {
  const { allowedCallers, createInput } = example;
  const refusedCallers = allowedCallers.includes('anonymous') ? [] : difference(CALLER_NAMES, allowedCallers);
  const responses: Partial<Record<CallerName, ApiResponse>> = {};
  // The first allowed caller repeats the very request that was refused, which shows that it was valid.
  const input = await createInput(context);
  for (const callerName of [...refusedCallers, allowedCallers[0]]) {
    responses[callerName] = await sendExample(context, example, input, callerName);
  }
  for (const callerName of allowedCallers.slice(1)) {
    responses[callerName] = await sendExample(context, example, await createInput(context), callerName);
  }
  return responses;
}

test('the catalog has one example for each registered route', async () => {
  const routeNames = await listRegisteredRoutes(server.dependencies);
  expect(EXAMPLES.map(({ name }) => name).sort()).toEqual(routeNames.sort());
});

describe.each(EXAMPLES.map((example) => [example.name, example] as const))('%s', (_name, example) => {
  let responses: Awaited<ReturnType<typeof sendAsEachCaller>>;
  beforeAll(async () => {
    responses = await sendAsEachCaller(example);
  });

  /** An error is left out, because it may repeat an id from the request. */
  function joinResponsesOutside(callerNames: readonly CallerName[]) {
    return difference(SIGNED_IN_USERS, callerNames)
      .map((callerName) => responses[callerName])
      .filter((response) => response?.status === 200)
      .map((response) => response.text)
      .join('\n');
  }

  test('succeeds for its allowed callers only', () => {
    expect(mapValues(responses, getOutcome)).toEqual(
      mapValues(responses, (_response, callerName) => getExpectedOutcome(example, callerName)),
    );
  });

  test('names the student to no unrelated user', () => {
    const { id, fullName, email } = context.users.student;
    const text = joinResponsesOutside(STUDENT_READERS);
    expect([id, fullName, email].filter((value) => text.includes(value))).toEqual([]);
  });

  test("gives another institution none of the institution's ids", () => {
    const ids = joinResponsesOutside(INSTITUTION_USERS).match(UUID_PATTERN) ?? [];
    expect(ids.filter((id) => institutionRowIds.has(id))).toEqual([]);
  });
});
