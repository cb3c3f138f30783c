import { expect, test } from 'vitest';
import { storePassword } from '../../src/modules/auth/passwords';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const institution = await createTestInstitution(server);
const PASSWORD = 'correct-password';

async function createAccount(fields = {}) {
  const student = await institution.createStudent(fields);
  await storePassword(server.db, student.id, PASSWORD);
  return student;
}

function postLogin(email: string, password: string) {
  return server.anonymous.post('/auth/login', { email, password });
}

function exhaustAttempts(email: string) {
  return Promise.all(Array.from({ length: 10 }, () => postLogin(email, 'wrong-password')));
}

test('returns the profile for a correct password', async () => {
  const student = await createAccount();
  const { body } = await postLogin(student.email, PASSWORD);
  expect(body.user).toMatchObject({ id: student.id, role: 'student', institutionName: 'Test Kurs Merkezi' });
});

test('lowercases the email without Turkish rules', async () => {
  await createAccount({ email: 'irmak@example.com' });
  expect((await postLogin(' IRMAK@example.com', PASSWORD)).status).toBe(200);
});

test('gives the same error for a wrong password and an unknown email', async () => {
  const student = await createAccount();
  const expected = { status: 401, body: { code: 'invalid_credentials' } };
  expect(await postLogin(student.email, 'wrong-password')).toMatchObject(expected);
  expect(await postLogin('unknown@example.com', PASSWORD)).toMatchObject(expected);
});

test('refuses the correct password after 10 failed attempts', async () => {
  const student = await createAccount();
  await exhaustAttempts(student.email);
  expect(await postLogin(student.email, PASSWORD)).toMatchObject({
    status: 429,
    body: { code: 'too_many_attempts' },
  });
});

test('accepts attempts again after 15 minutes', async () => {
  const student = await createAccount();
  await exhaustAttempts(student.email);
  server.clock.setCurrentTime('2027-01-08T09:15:00Z');
  expect((await postLogin(student.email, PASSWORD)).status).toBe(200);
});

test('answers 401 without an access token', async () => {
  expect(await server.anonymous.get('/me')).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
});
