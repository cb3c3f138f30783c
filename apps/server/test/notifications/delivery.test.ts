import { eq, sql } from 'drizzle-orm';
import { pino } from 'pino';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { institutions } from '../../src/db/schema/institutions';
import { deliverNotification } from '../../src/modules/notifications/delivery';
import { createFamily, listNotifications, sendAnnouncement } from '../support/notificationFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ logger: pino({ level: 'silent' }) });
const PHONE = '+905321234567';
const ALL_ALLOWED = { messagingAllowed: true, whatsappAllowed: true };

beforeEach(async () => {
  server.dependencies.pushSender = server.outbox.pushSender;
  await server.db.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
});

async function notifyParent(settings = ALL_ALLOWED, phone: string | null = PHONE) {
  const family = await createFamily(server, settings, { phone });
  await sendAnnouncement(family.admin, { role: 'parent' });
  const listUnsentDeliveries = async (query = '') =>
    (await family.admin.get(`/notification-deliveries${query}`)).body.items;
  const [{ id: notificationId }] = await listNotifications(family.parent);
  const runLastAttempt = () =>
    deliverNotification(server.dependencies, { notificationId }, { isLastAttempt: true });
  return { ...family, notificationId, listUnsentDeliveries, runLastAttempt };
}

function installFailingPushSender() {
  const send = vi.fn().mockRejectedValue(new Error('injected failure'));
  server.dependencies.pushSender = { send };
  return send;
}

const listSentChannels = () => server.outbox.messages.map(({ channel }) => channel);

test.each`
  messagingAllowed | whatsappAllowed | phone    | isEnabled | expected
  ${false}         | ${false}        | ${null}  | ${true}   | ${[]}
  ${false}         | ${false}        | ${PHONE} | ${true}   | ${[]}
  ${false}         | ${true}         | ${null}  | ${true}   | ${[]}
  ${false}         | ${true}         | ${PHONE} | ${true}   | ${[]}
  ${true}          | ${false}        | ${null}  | ${true}   | ${['push']}
  ${true}          | ${false}        | ${PHONE} | ${true}   | ${['push']}
  ${true}          | ${true}         | ${null}  | ${true}   | ${['push']}
  ${true}          | ${true}         | ${PHONE} | ${true}   | ${['push', 'whatsapp']}
  ${false}         | ${true}         | ${PHONE} | ${false}  | ${[]}
  ${true}          | ${false}        | ${PHONE} | ${false}  | ${[]}
  ${true}          | ${true}         | ${null}  | ${false}  | ${[]}
  ${true}          | ${true}         | ${PHONE} | ${false}  | ${['whatsapp']}
`(
  'messaging $messagingAllowed, WhatsApp $whatsappAllowed, phone $phone, toggle $isEnabled sends $expected',
  async ({ messagingAllowed, whatsappAllowed, phone, isEnabled, expected }) => {
    const { parent } = await notifyParent({ messagingAllowed, whatsappAllowed }, phone);
    await server.db.execute(
      sql`update users set notifications_enabled = ${isEnabled} where id = ${parent.id}`,
    );
    await server.runDueJobs();
    expect(listSentChannels()).toEqual(expected);
  },
);

test('a student gets a push while parent messaging is off', async () => {
  const { admin, student } = await createFamily(server);
  await sendAnnouncement(admin, { role: 'student' });
  await server.runDueJobs();
  expect(server.outbox.messages).toEqual([
    { channel: 'push', recipient: student.id, title: 'Veli toplantısı', body: 'Cumartesi 10.00' },
  ]);
});

test('the permissions are checked when the job runs', async () => {
  const { institution } = await notifyParent();
  await server.db
    .update(institutions)
    .set({ messagingAllowed: false })
    .where(eq(institutions.id, institution.id));
  await server.runDueJobs();
  expect(listSentChannels()).toEqual([]);
});

test('a notification lists only the channels on which it was sent', async () => {
  installFailingPushSender();
  const { parent } = await notifyParent();
  await server.runDueJobs();
  expect(await listNotifications(parent)).toMatchObject([{ channels: ['whatsapp'] }]);
});

test("a sender that throws is shown in the admin's log", async () => {
  installFailingPushSender();
  const { listUnsentDeliveries } = await notifyParent();
  await server.runDueJobs();
  expect(await listUnsentDeliveries('?status=failed')).toMatchObject([
    { channel: 'push', failureReason: 'sender_error', recipientName: 'Nur Yılmaz', title: 'Veli toplantısı' },
  ]);
});

test('a sender that hangs is logged as a timeout after 10 seconds', async () => {
  const { listUnsentDeliveries } = await notifyParent();
  onTestFinished(() => void vi.useRealTimers());
  server.dependencies.pushSender = {
    send() {
      // Only the job's timeout, which starts right after this call, runs on the fake timer.
      vi.useFakeTimers({ toFake: ['setTimeout'] });
      queueMicrotask(() => vi.advanceTimersByTime(10_000).useRealTimers());
      return new Promise(() => {});
    },
  };
  await server.runDueJobs();
  expect(await listUnsentDeliveries()).toMatchObject([{ channel: 'push', failureReason: 'timeout' }]);
});

test('a failed attempt requests a retry', async () => {
  installFailingPushSender();
  const { notificationId } = await notifyParent();
  const attempt = deliverNotification(server.dependencies, { notificationId }, { isLastAttempt: false });
  await expect(attempt).rejects.toThrow('failed on channels: push');
});

test('the job completes when its notification is deleted during the send', async () => {
  const { notificationId } = await notifyParent();
  server.dependencies.pushSender = {
    async send() {
      await server.db.execute(sql`delete from notifications where id = ${notificationId}`);
    },
  };
  await server.runDueJobs();
  expect((await server.db.execute(sql`select id from graphile_worker.jobs`)).rows).toEqual([]);
});

test('a delivery job has at most 8 attempts', async () => {
  await notifyParent();
  const { rows } = await server.db.execute(sql`select distinct max_attempts from graphile_worker.jobs`);
  expect(rows).toEqual([{ max_attempts: 8 }]);
});

test('a retry does not repeat the channel that succeeded', async () => {
  installFailingPushSender();
  const { runLastAttempt } = await notifyParent();
  await server.runDueJobs();
  await runLastAttempt();
  expect(listSentChannels()).toEqual(['whatsapp']);
});

test('a successful retry removes the failure from the log', async () => {
  const send = installFailingPushSender();
  const { listUnsentDeliveries, runLastAttempt } = await notifyParent();
  await server.runDueJobs();
  send.mockResolvedValue(undefined);
  await runLastAttempt();
  expect(await listUnsentDeliveries()).toEqual([]);
});

test('a channel without a sender is recorded as not configured', async () => {
  server.dependencies.pushSender = null;
  const { listUnsentDeliveries } = await notifyParent();
  await server.runDueJobs();
  expect(await listUnsentDeliveries('?status=not_configured')).toMatchObject([{ channel: 'push' }]);
});

test("an admin's database role reads no other institution's deliveries", async () => {
  await notifyParent();
  await server.runDueJobs();
  const { admin } = await createFamily(server);
  expect(await admin.runSql(sql`select channel from notification_deliveries`)).toEqual([]);
});
