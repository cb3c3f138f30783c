import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { createLogger } from '../../src/logger';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

let logLines: string[] = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startTestServer({ logger });
const { admin } = await createTestInstitution(server);

beforeEach(() => {
  logLines = [];
});

function listLogEntries() {
  return logLines.map((line) => JSON.parse(line));
}

function logError(err: unknown) {
  logger.error({ err }, 'operation failed');
}

test('logs a request by its id and route pattern, and nothing that the client sent', async () => {
  const response = await admin.get(`/students/${admin.id}/results?search=Deniz`);
  expect(listLogEntries()).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
      reqId: response.headers['x-request-id'],
      method: 'GET',
      route: '/students/:studentId/results',
      statusCode: 403,
      durationMs: expect.any(Number),
      msg: 'request completed',
    },
  ]);
});

test.each([
  ['message', sql`select ${'Deniz'}::uuid`],
  ['message, on a line that looks like a stack frame', sql`select ${'x\n    at Deniz'}::uuid`],
  ['detail', sql`insert into attempt_counters (key_hash) values (${'Deniz'})`],
])('omits a parameter that a database error quotes in its %s', async (_title, query) => {
  await server.db.execute(query).catch(logError);
  expect(logLines).toEqual([expect.not.stringContaining('Deniz')]);
});

test("logs a database error's SQLSTATE and table", async () => {
  await server.db.execute(sql`insert into attempt_counters (key_hash) values ('key')`).catch(logError);
  expect(listLogEntries()[0].err.cause).toMatchObject({
    type: 'DatabaseError',
    code: '23502',
    table: 'attempt_counters',
  });
});

test("logs an error's stack frames", () => {
  logError(new Error('failure'));
  expect(listLogEntries()[0].err.stack[0]).toContain('logging.test.ts');
});
