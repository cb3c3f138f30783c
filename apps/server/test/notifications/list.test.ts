import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createFamily, listNotifications, sendAnnouncement } from '../support/notificationFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createInbox(notificationCount: number) {
  const family = await createFamily(server);
  for (let number = 1; number <= notificationCount; number++) {
    await sendAnnouncement(family.admin, { title: String(number), role: 'parent' });
  }
  const getSummary = async () =>
    (await family.parent.get(`/students/${family.student.id}/home`)).body.notifications;
  return { ...family, getSummary };
}

test('Parent Home has the 10 most recent notifications, newest first', async () => {
  const { getSummary } = await createInbox(12);
  const { recent } = await getSummary();
  expect(recent.map(({ title }) => title).join()).toBe('12,11,10,9,8,7,6,5,4,3');
});

test('the list continues from its cursor', async () => {
  const { parent } = await createInbox(3);
  const { nextCursor } = (await parent.get('/notifications?limit=2')).body;
  const { body } = await parent.get(`/notifications?limit=2&cursor=${nextCursor}`);
  expect(body).toMatchObject({
    items: [{ title: '1', createdAt: '2027-01-08T09:00:00.000Z' }],
    nextCursor: null,
  });
});

test('marking one notification read lowers the unread count by one', async () => {
  const { parent, getSummary } = await createInbox(3);
  const [notification] = await listNotifications(parent);
  await parent.post(`/notifications/${notification.id}/read`);
  expect(await getSummary()).toMatchObject({ unreadCount: 2 });
});

test('marking all read clears the unread count', async () => {
  const { parent, getSummary } = await createInbox(3);
  await parent.post('/notifications/read');
  expect(await getSummary()).toMatchObject({ unreadCount: 0 });
});

test.each(['admin', 'student'] as const)("the %s cannot mark a parent's notification read", async (role) => {
  const family = await createInbox(1);
  const [notification] = await listNotifications(family.parent);
  expect(await family[role].post(`/notifications/${notification.id}/read`)).toMatchObject({ status: 404 });
});

test.each(['teacher', 'student'] as const)(
  "the %s's database role reads no other user's notifications",
  async (role) => {
    const family = await createInbox(1);
    expect(await family[role].runSql(sql`select id from notifications`)).toEqual([]);
  },
);

test("a recipient's database role cannot change the text", async () => {
  const { parent } = await createInbox(1);
  await expect(parent.runSql(sql`update notifications set title = ''`)).rejects.toMatchObject({
    code: '42501',
  });
});
