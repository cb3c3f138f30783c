import { eq, sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { getDatabaseUrl } from '../../../../dev/database';
import { buildApp } from '../../src/app';
import { users } from '../../src/db/schema/people';
import { createLiveEvents } from '../../src/sockets/liveEvents';
import { createFamily, sendAnnouncement } from '../support/notificationFactories';
import type { TestUser } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';

const server = await startTestServer();
const PATH = '/notifications/live';

const signOutUser = ({ refreshToken }: { refreshToken: string }) =>
  server.anonymous.post('/auth/logout', { refreshToken });

test('a notification created on one server instance reaches a socket on another', async () => {
  const otherApp = await buildApp(server.dependencies);
  await otherApp.ready();
  onTestFinished(() => otherApp.close());
  const { admin, parent } = await createFamily(server);
  const { receiveMessage } = await openTestSocket(otherApp, PATH, parent);
  await sendAnnouncement(admin);
  expect(await receiveMessage()).toMatchObject({
    type: 'notification',
    notification: { title: 'Veli toplantısı' },
  });
});

test("a socket does not receive another user's notification", async () => {
  const { admin, parent } = await createFamily(server);
  const { receiveMessage } = await openTestSocket(server.app, PATH, parent);
  await sendAnnouncement(admin, { role: 'student', title: 'For students' });
  await sendAnnouncement(admin, { role: 'parent', title: 'For parents' });
  expect(await receiveMessage()).toMatchObject({ notification: { title: 'For parents' } });
});

test.each([true, false])("a parent's isPushAllowed follows messagingAllowed %s", async (messagingAllowed) => {
  const { admin, parent } = await createFamily(server, { messagingAllowed });
  const { receiveMessage } = await openTestSocket(server.app, PATH, parent);
  await sendAnnouncement(admin);
  expect(await receiveMessage()).toMatchObject({ isPushAllowed: messagingAllowed });
});

test('refuses a token in the URL', async () => {
  const { parent } = await createFamily(server);
  await expect(openTestSocket(server.app, `${PATH}?token=${parent.accessToken}`)).rejects.toThrow('401');
});

test('refuses the token of an ended session', async () => {
  const { parent } = await createFamily(server);
  await signOutUser(parent);
  await expect(openTestSocket(server.app, PATH, parent)).rejects.toThrow('401');
});

test("refuses a user's 51st socket", async () => {
  const { parent } = await createFamily(server);
  await Promise.all(Array.from({ length: 50 }, () => openTestSocket(server.app, PATH, parent)));
  await expect(openTestSocket(server.app, PATH, parent)).rejects.toThrow('429');
});

test('closes a socket that sends more than 64 KiB', async () => {
  const { parent } = await createFamily(server);
  const { socket, closeCode } = await openTestSocket(server.app, PATH, parent);
  socket.send('a'.repeat(65_537));
  expect(await closeCode).toBe(1009);
});

test.each<[string, (user: TestUser) => PromiseLike<unknown>]>([
  ['signs out', signOutUser],
  [
    'is deactivated',
    ({ id }) => server.db.update(users).set({ deactivatedAt: new Date() }).where(eq(users.id, id)),
  ],
  ['is erased', ({ id }) => server.db.delete(users).where(eq(users.id, id))],
])('the socket closes when its user %s', async (_, endAccess) => {
  const { parent } = await createFamily(server);
  const { closeCode } = await openTestSocket(server.app, PATH, parent);
  await endAccess(parent);
  expect(await closeCode).toBe(1008);
});

test('signing out on another device leaves the socket open', async () => {
  const { admin, parent } = await createFamily(server);
  const { receiveMessage } = await openTestSocket(server.app, PATH, parent);
  await signOutUser(await server.signInUser(parent.id));
  await sendAnnouncement(admin);
  expect(await receiveMessage()).toMatchObject({ type: 'notification' });
});

describe('after the listening database connection drops', () => {
  async function dropListener(user: TestUser) {
    const { closeCode } = await openTestSocket(server.app, PATH, user);
    await server.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query = 'listen live_events'`);
    return closeCode;
  }

  test('open sockets close, so that their clients refetch', async () => {
    const { parent } = await createFamily(server);
    expect(await dropListener(parent)).toBe(1012);
  });

  test('a client that reconnects receives notifications again', async () => {
    const { admin, parent } = await createFamily(server);
    await dropListener(parent);
    const { receiveMessage } = await openTestSocket(server.app, PATH, parent);
    await sendAnnouncement(admin);
    expect(await receiveMessage()).toMatchObject({ type: 'notification' });
  });
});

test('the listener connects again after a refused connection', async () => {
  const options = { connectionString: getDatabaseUrl(`${server.databaseName}_absent`) };
  const liveEvents = createLiveEvents(
    { ...server.dependencies, pools: { ownerPool: { options } } },
    () => {},
  );
  onTestFinished(liveEvents.stopListening);
  await expect(liveEvents.startListening()).rejects.toMatchObject({ code: '3D000' });
  options.connectionString = getDatabaseUrl(server.databaseName);
  await expect(liveEvents.startListening()).resolves.toBeUndefined();
});
