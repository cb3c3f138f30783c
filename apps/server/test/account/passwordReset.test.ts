import { eq, sql } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { attemptCounters } from '../../src/db/schema/auth';
import { users } from '../../src/db/schema/people';
import { retryQueuedJobs } from '../support/jobQueue';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ publicUrl: 'https://api.example.com' });
const institution = await createTestInstitution(server);
const NEW_PASSWORD = 'second-password';

afterEach(async () => {
  vi.restoreAllMocks();
  await server.db.delete(attemptCounters);
  await server.runDueJobs();
});

function requestReset(email: string) {
  return server.anonymous.post('/auth/reset', { email });
}

function confirmReset(code: string) {
  return server.anonymous.post('/auth/reset/confirm', { code, password: NEW_PASSWORD });
}

async function requestResetMail({ email }) {
  await requestReset(email);
  await server.runDueJobs();
  return server.outbox.messages.at(-1);
}

async function requestResetCode(user) {
  return /^\w{5}-\w{5}$/m.exec((await requestResetMail(user)).body)[0];
}

async function listQueuedJobs() {
  return (await server.db.execute(sql`select id from graphile_worker.jobs`)).rows;
}

describe('requesting a reset', () => {
  test('answers a known and an unknown address alike', async () => {
    const { email } = await institution.createStudent();
    const responses = [await requestReset(email), await requestReset('nobody@example.com')];
    expect(responses.map(({ status, body }) => [status, body])).toEqual([
      [200, {}],
      [200, {}],
    ]);
  });

  test("mails the user in the user's language", async () => {
    const student = await institution.createStudent({ locale: 'en' });
    expect(await requestResetMail(student)).toMatchObject({
      recipient: student.email,
      title: 'Reset your Netrota password',
    });
  });

  test.each([
    ['tr', '1 saat geçerlidir'],
    ['en', 'valid for 1 hour'],
  ])("states the code's lifetime in the locale %s", async (locale, expectedText) => {
    const mail = await requestResetMail(await institution.createStudent({ locale }));
    expect(mail.body).toContain(expectedText);
  });

  test('mails a link on publicUrl with the code in its fragment', async () => {
    const code = await requestResetCode(await institution.createStudent());
    expect(server.outbox.messages[0].body).toContain(
      `https://api.example.com/open/reset-password#code=${code}`,
    );
  });

  test.each([
    ['an unknown address', () => ({ email: 'nobody@example.com' })],
    ['a user who is not activated', () => institution.createStudent({ activatedAt: null })],
  ])('mails nothing to %s', async (_, createUser) => {
    expect(await requestResetMail(await createUser())).toBeUndefined();
  });

  test('refuses the eleventh request for an address in 15 minutes', async () => {
    for (let count = 0; count < 10; count++) await requestReset('nobody@example.com');
    expect((await requestReset('nobody@example.com')).body.code).toBe('too_many_attempts');
  });

  test('retries a failed mail', async () => {
    vi.spyOn(server.outbox.mailer, 'send').mockRejectedValueOnce(new Error('injected SMTP failure'));
    await requestResetMail(await institution.createStudent());
    await retryQueuedJobs(server);
    expect(server.outbox.messages).toHaveLength(1);
  });

  test('keeps no job after the last attempt fails', async () => {
    vi.spyOn(server.outbox.mailer, 'send').mockRejectedValue(new Error('injected SMTP failure'));
    await requestResetMail(await institution.createStudent());
    await retryQueuedJobs(server, 7);
    expect(await listQueuedJobs()).toEqual([]);
  });
});

describe('setting the new password', () => {
  test('signs the user in', async () => {
    const student = await institution.createStudent();
    expect((await confirmReset(await requestResetCode(student))).body.user.id).toBe(student.id);
  });

  test('stores the password for later sign-ins', async () => {
    const student = await institution.createStudent();
    await confirmReset(await requestResetCode(student));
    const response = await server.anonymous.post('/auth/login', {
      email: student.email,
      password: NEW_PASSWORD,
    });
    expect(response.status).toBe(200);
  });

  test("ends the user's other sessions", async () => {
    const student = await institution.createStudent();
    await confirmReset(await requestResetCode(student));
    expect((await student.get('/me')).status).toBe(401);
  });

  test('refuses a code after one hour', async () => {
    const code = await requestResetCode(await institution.createStudent());
    server.clock.setCurrentTime('2027-01-08T10:00:00Z');
    expect((await confirmReset(code)).body.code).toBe('code_expired');
  });

  test('refuses a used code', async () => {
    const code = await requestResetCode(await institution.createStudent());
    await confirmReset(code);
    expect((await confirmReset(code)).body.code).toBe('invalid_code');
  });

  test('refuses a code that a newer one replaced', async () => {
    const student = await institution.createStudent();
    const code = await requestResetCode(student);
    await requestResetCode(student);
    expect((await confirmReset(code)).body.code).toBe('invalid_code');
  });

  test('refuses the code of a user who was deactivated since', async () => {
    const student = await institution.createStudent();
    const code = await requestResetCode(student);
    await server.db
      .update(users)
      .set({ deactivatedAt: server.clock.getCurrentTime() })
      .where(eq(users.id, student.id));
    expect((await confirmReset(code)).body.code).toBe('invalid_code');
  });

  test('refuses a guessed code', async () => {
    expect((await confirmReset('AAAAA-AAAAA')).body.code).toBe('invalid_code');
  });

  test('refuses the eleventh guess from an IP address in 15 minutes', async () => {
    for (let count = 0; count < 10; count++) await confirmReset(`AAAAA-AAAA${count}`);
    expect((await confirmReset('BBBBB-BBBBB')).body.code).toBe('too_many_attempts');
  });
});
