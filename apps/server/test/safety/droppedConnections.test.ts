import { expect, onTestFinished, test, vi } from 'vitest';
import { startWorker } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';
import { createFamily, sendAnnouncement } from '../support/notificationFactories';
import { startTestServer } from '../support/testServer';
import {
  dropConnections,
  lockTable,
  POLL_OPTIONS,
  startDatabaseOutage,
  waitForBlockedStatement,
} from './support/databaseFaults';

const server = await startTestServer({ logger: createLogger('silent') });

const listSentTitles = () => server.outbox.messages.map((message) => message.title);

/** Drops the connections after a request has inserted a class, and before it can add the class's teacher. */
async function interruptClassCreation() {
  const { admin, teacher } = await createFamily(server);
  const createClass = () => admin.post('/classes', { name: '8-B', gradeLevel: 8, teacherIds: [teacher.id] });
  const unlockTable = await lockTable(server, 'class_teachers');
  const request = createClass();
  await waitForBlockedStatement(server, 'class_teachers');
  await dropConnections(server);
  await unlockTable();
  return { admin, createClass, response: await request };
}

test("a user's next request succeeds", async () => {
  const { admin } = await createFamily(server);
  await admin.get('/me');
  await dropConnections(server);
  expect(await admin.get('/me')).toMatchObject({ status: 200 });
});

test('the next token refresh succeeds', async () => {
  const { refreshToken } = (await createFamily(server)).admin;
  await dropConnections(server);
  expect(await server.anonymous.post('/auth/refresh', { refreshToken })).toMatchObject({ status: 200 });
});

test('an interrupted request is answered with an error', async () => {
  const { response } = await interruptClassCreation();
  expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
});

test('repeating an interrupted request applies it once', async () => {
  const { admin, createClass } = await interruptClassCreation();
  await createClass();
  expect((await admin.get('/classes')).body.items).toMatchObject([
    { name: '8-A' },
    { name: '8-B', teacherIds: [expect.any(String)] },
  ]);
});

test('an idle worker runs the next job', async () => {
  const { admin } = await createFamily(server);
  onTestFinished(startWorker(server.dependencies).stop);
  await sendAnnouncement(admin, { role: 'teacher', title: 'Before' });
  await expect.poll(listSentTitles, POLL_OPTIONS).toContain('Before');

  await dropConnections(server);
  await sendAnnouncement(admin, { role: 'teacher', title: 'After' });

  await expect.poll(listSentTitles, POLL_OPTIONS).toContain('After');
});

test('a job runs again when the database was down at its end', async () => {
  const { admin } = await createFamily(server);
  const logError = vi.spyOn(server.dependencies.logger, 'error');
  let endOutage: () => Promise<unknown>;
  vi.spyOn(server.outbox.pushSender, 'send').mockImplementationOnce(async () => {
    endOutage = await startDatabaseOutage(server);
  });
  await sendAnnouncement(admin, { role: 'teacher', title: 'Retried' });
  onTestFinished(startWorker(server.dependencies).stop);
  await expect
    .poll(() => logError, POLL_OPTIONS)
    .toHaveBeenCalledWith(expect.anything(), 'the job runner failed');

  await endOutage();

  await expect.poll(listSentTitles, POLL_OPTIONS).toContain('Retried');
});
