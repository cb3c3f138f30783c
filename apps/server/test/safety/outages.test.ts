import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { startConversation } from '../support/coachFactories';
import { createFamily, listNotifications, sendAnnouncement } from '../support/notificationFactories';
import { startTestServer } from '../support/testServer';
import { createLogger } from '../../src/logger';

const server = await startTestServer({ logger: createLogger('silent') });
const { mailer, pushSender, whatsAppSender, languageModel } = server.dependencies;

/** One less than the attempts of the jobs that have the fewest. */
const FAILED_ATTEMPT_COUNT = 7;

function startOutage() {
  const error = new Error('injected outage');
  for (const sender of [mailer, pushSender, whatsAppSender])
    vi.spyOn(sender, 'send').mockRejectedValue(error);
  vi.spyOn(languageModel, 'generateReply').mockRejectedValue(error);
}

function endOutage() {
  vi.restoreAllMocks();
}

/** Runs each queued job without waiting for its backoff. */
async function runQueuedJobs() {
  await server.db.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`);
  await server.runDueJobs();
}

/** Performs `runAction` during an outage that lasts until its job's last attempt, and lists what is sent. */
async function listMessagesAfterOutage(runAction: () => Promise<unknown>) {
  startOutage();
  await runAction();
  for (let index = 0; index < FAILED_ATTEMPT_COUNT; index++) await runQueuedJobs();
  endOutage();
  await runQueuedJobs();
  return server.outbox.messages;
}

afterEach(async () => {
  endOutage();
  await runQueuedJobs();
});

describe('a mail outage', () => {
  test('loses no invite', async () => {
    const { admin, parent } = await createFamily(server, {}, { activatedAt: null });
    const messages = await listMessagesAfterOutage(() => admin.post(`/users/${parent.id}/invite-mail`));
    expect(messages).toMatchObject([{ channel: 'mail', recipient: parent.email }]);
  });

  test('loses no password reset', async () => {
    const { email } = (await createFamily(server)).parent;
    const messages = await listMessagesAfterOutage(() => server.anonymous.post('/auth/reset', { email }));
    expect(messages).toMatchObject([{ channel: 'mail', recipient: email }]);
  });
});

describe('a webhook outage', () => {
  test('loses no push or WhatsApp message', async () => {
    const settings = { messagingAllowed: true, whatsappAllowed: true };
    const { admin } = await createFamily(server, settings, { phone: '+905000000000' });
    const messages = await listMessagesAfterOutage(() => sendAnnouncement(admin, { role: 'parent' }));
    expect(messages).toMatchObject([{ channel: 'push' }, { channel: 'whatsapp' }]);
  });

  test('does not delay the notification in the app', async () => {
    const { admin, student } = await createFamily(server);
    startOutage();
    await sendAnnouncement(admin, { role: 'student' });
    await runQueuedJobs();
    expect(await listNotifications(student)).toMatchObject([{ title: 'Veli toplantısı' }]);
  });
});

describe('a model outage', () => {
  test("uses none of the student's quota", async () => {
    const { askQuestions, getStatus } = await startConversation(server);
    startOutage();
    await askQuestions(3);
    expect(await getStatus()).toMatchObject({ questionCount: 0 });
  });

  test('leaves the socket usable', async () => {
    const { askQuestion } = await startConversation(server);
    startOutage();
    await askQuestion();
    endOutage();
    expect(await askQuestion()).toMatchObject({ type: 'reply' });
  });
});
