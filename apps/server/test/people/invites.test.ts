import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { retryQueuedJobs } from '../support/jobQueue';
import { createTestInstitution, type TestInstitution, type TestUser } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const CODE_PATTERN = /[A-Z2-9]{5}-[A-Z2-9]{5}/;

const server = await startTestServer();
const { messages } = server.outbox;
let institution: TestInstitution;
let admin: TestUser;
let parent: TestUser;

beforeEach(async () => {
  institution = await createTestInstitution(server);
  admin = institution.admin;
  parent = await institution.createParent([], { activatedAt: null });
});
afterEach(() => vi.restoreAllMocks());

async function mailInvite(user: { id: string }) {
  await admin.post(`/users/${user.id}/invite-mail`);
  await server.runDueJobs();
}

function issueCode(user: { id: string }, purpose = 'invite') {
  return admin.post(`/users/${user.id}/codes`, { purpose });
}

function activateParent(message: string, email = parent.email) {
  const [inviteCode] = CODE_PATTERN.exec(message);
  return server.anonymous.post('/auth/activate', { inviteCode, email, password: 'long-password' });
}

describe('invite mail', () => {
  test('holds a code that activates the account', async () => {
    await mailInvite(parent);
    expect((await activateParent(messages[0].body)).body.user.id).toBe(parent.id);
  });

  test.each([
    ['parent', 'tr', 'Test Kurs Merkezi: Netrota davetiniz'],
    ['student', 'tr', 'Test Kurs Merkezi: Netrota davetin'],
    ['student', 'en', 'Test Kurs Merkezi: Your Netrota invite'],
  ])('addresses a %s whose language is %s', async (role, locale, expectedSubject) => {
    await mailInvite(await institution.createUser({ role, locale, fullName: 'Ada Kaya', activatedAt: null }));
    expect(messages[0].title).toBe(expectedSubject);
  });

  test("mailing all reaches only the institution's pending users who have an address", async () => {
    await institution.createStudent({ activatedAt: null, email: null });
    await (await createTestInstitution(server)).createStudent({ activatedAt: null });
    await admin.post('/invites/mails');
    await server.runDueJobs();
    expect(messages).toMatchObject([{ recipient: parent.email }]);
  });

  test('sends one mail for a retried request', async () => {
    await mailInvite(parent);
    await mailInvite(parent);
    expect(messages).toHaveLength(1);
  });

  test('sends another mail after a minute', async () => {
    await mailInvite(parent);
    server.clock.setCurrentTime('2027-01-08T09:01:00Z');
    await mailInvite(parent);
    expect(messages).toHaveLength(2);
  });

  test('retries after a mail failure', async () => {
    vi.spyOn(server.outbox.mailer, 'send').mockRejectedValueOnce(new Error('injected SMTP failure'));
    await mailInvite(parent);
    await retryQueuedJobs(server);
    expect(messages).toHaveLength(1);
  });

  test('tells the admin about a mail whose last attempt failed', async () => {
    vi.spyOn(server.outbox.mailer, 'send').mockRejectedValue(new Error('injected SMTP failure'));
    await admin.post('/invites/mails');
    await retryQueuedJobs(server, 9);
    expect((await admin.get('/invites/summary')).body.failedMailCount).toBe(1);
  });

  test('drops a queued mail once the admin has shared a code', async () => {
    await admin.post('/invites/mails');
    await issueCode(parent);
    await server.runDueJobs();
    expect(messages).toEqual([]);
  });

  test('refuses a user who has no address', async () => {
    const student = await institution.createStudent({ activatedAt: null, email: null });
    expect((await admin.post(`/users/${student.id}/invite-mail`)).body.code).toBe('user_has_no_email');
  });
});

describe('shared codes', () => {
  test('the message holds a code that activates the account', async () => {
    const { body } = await issueCode(parent);
    expect((await activateParent(body.message)).body.user.id).toBe(parent.id);
  });

  test("the message states the code's lifetime", async () => {
    expect((await issueCode(parent)).body.message).toContain('Kod 14 gün geçerlidir');
  });

  test('a new code replaces the earlier one', async () => {
    const { body } = await issueCode(parent);
    await issueCode(parent);
    expect((await activateParent(body.message)).body.code).toBe('invalid_code');
  });

  test('correcting the e-mail address revokes the code', async () => {
    const { body } = await issueCode(parent);
    await admin.patch(`/users/${parent.id}`, { email: 'corrected@example.com' });
    expect((await activateParent(body.message, 'corrected@example.com')).body.code).toBe('invalid_code');
  });

  test('a reset code lets the user choose a new password', async () => {
    const student = await institution.createStudent();
    const { code } = (await issueCode(student, 'reset')).body;
    await server.anonymous.post('/auth/reset/confirm', { code, password: 'new-password' });
    const response = await server.anonymous.post('/auth/login', {
      email: student.email,
      password: 'new-password',
    });
    expect(response.status).toBe(200);
  });

  test('refuses an invite code for an activated user', async () => {
    expect((await issueCode(admin)).body.code).toBe('user_already_activated');
  });

  test('refuses a reset code for a pending user', async () => {
    expect((await issueCode(parent, 'reset')).body.code).toBe('user_not_activated');
  });

  test.each([
    ['a teacher', () => institution.createTeacher([])],
    ["another institution's admin", async () => (await createTestInstitution(server)).admin],
  ])('the database stores no code from %s', async (_, createActor) => {
    const codes = [{ userId: admin.id, purpose: 'reset', codeHash: 'hash', expiresAt: '2027-02-01' }];
    const actor = await createActor();
    await expect(actor.runSql(sql`select app.store_account_codes(${JSON.stringify(codes)})`)).rejects.toThrow(
      'may not issue',
    );
  });
});

describe('overview', () => {
  test('counts active users, and pending users with and without an address', async () => {
    await institution.createStudent({ activatedAt: null, email: null });
    expect((await admin.get('/invites/summary')).body).toEqual({
      activeCount: 1,
      withEmailCount: 1,
      withoutEmailCount: 1,
      failedMailCount: 0,
    });
  });

  test('lists the users without an address who were never invited first', async () => {
    await issueCode(
      await institution.createStudent({ fullName: 'Ada Kaya', activatedAt: null, email: null }),
    );
    await institution.createStudent({ fullName: 'Berk Çelik', activatedAt: null, email: null });
    expect((await admin.get('/invites/recipients-without-email')).body.items).toMatchObject([
      { fullName: 'Berk Çelik', invitedAt: null },
      { fullName: 'Ada Kaya', invitedAt: '2027-01-08T09:00:00.000Z' },
    ]);
  });
});
