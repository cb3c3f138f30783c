import { expect, test, vi } from 'vitest';
import { QUESTION, startConversation } from '../support/coachFactories';
import { createFamily, sendAnnouncement } from '../support/notificationFactories';
import { startTestServer } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';
import { forkServer } from './support/forkServer';

const server = await startTestServer();
const otherServer = await forkServer(server);

test('the coach quota counts the questions of both processes', async () => {
  const { student, askQuestions } = await startConversation(server);
  await askQuestions(30);
  expect(await otherServer.exchangeSocketMessage('/coach', student, QUESTION)).toEqual({
    type: 'error',
    code: 'limit',
  });
});

test('the sign-in throttle counts the attempts of both processes', async () => {
  const credentials = { email: 'nobody@example.com', password: 'wrong-password' };
  for (let index = 0; index < 10; index++) await server.anonymous.post('/auth/login', credentials);
  expect(await otherServer.sendRequest('POST', '/auth/login', undefined, credentials)).toMatchObject({
    status: 429,
  });
});

test('a notification from one process reaches a socket of the other', async () => {
  const { admin, parent } = await createFamily(server);
  const { receiveMessage } = await openTestSocket(server.app, '/notifications/live', parent);
  await otherServer.sendRequest('POST', '/announcements', admin, { title: 'Duyuru', body: 'Yarın tatil' });
  expect(await receiveMessage()).toMatchObject({ notification: { title: 'Duyuru' } });
});

test('a sign-out on one process closes the coach socket of the other', async () => {
  const { student, closeCode } = await startConversation(server);
  await otherServer.sendRequest('POST', '/auth/logout', undefined, { refreshToken: student.refreshToken });
  expect(await closeCode).toBe(1008);
});

test('a deactivation on one process closes the coach socket of the other', async () => {
  const { admin, student, closeCode } = await startConversation(server);
  await otherServer.sendRequest('POST', '/users/deactivate', admin, { userIds: [student.id] });
  expect(await closeCode).toBe(1008);
});

test('a process skips the job that the other is running', async () => {
  const { admin } = await createFamily(server);
  await server.runDueJobs();
  await sendAnnouncement(admin, { role: 'teacher', title: 'Running' });
  await sendAnnouncement(admin, { role: 'teacher', title: 'Waiting' });
  let otherServerMessages: unknown;
  vi.spyOn(server.outbox.pushSender, 'send').mockImplementationOnce(async () => {
    otherServerMessages = await otherServer.runDueJobs();
  });

  await server.runDueJobs();

  expect(otherServerMessages).toMatchObject([{ title: 'Waiting' }]);
});
