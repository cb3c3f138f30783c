import { expect, test } from 'vitest';
import { runCreateInstitution } from '../../src/cli/runCreateInstitution';
import { issueAccountCode } from '../../src/modules/auth/accountCodes';
import { createAuthContext } from '../../src/modules/auth/secrets';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const institution = await createTestInstitution(server);
const PASSWORD = 'first-password';

async function inviteStudent(fields = {}) {
  const { id, email } = await institution.createStudent({ activatedAt: null, ...fields });
  return { email, inviteCode: await issueAccountCode(createAuthContext(server.dependencies), id, 'invite') };
}

function postActivation(invite: object) {
  return server.anonymous.post('/auth/activate', { password: PASSWORD, ...invite });
}

test('sets the password that later signs the user in', async () => {
  const invite = await inviteStudent();
  await postActivation(invite);
  expect(
    (await server.anonymous.post('/auth/login', { email: invite.email, password: PASSWORD })).status,
  ).toBe(200);
});

test('accepts a code typed in lowercase without its hyphen', async () => {
  const { email, inviteCode } = await inviteStudent();
  expect(
    (await postActivation({ email, inviteCode: inviteCode.toLowerCase().replace('-', '') })).status,
  ).toBe(200);
});

test('stores the email of a student who had none', async () => {
  const { inviteCode } = await inviteStudent({ email: null });
  const { body } = await postActivation({ inviteCode, email: 'deniz@example.com' });
  expect(body.user.email).toBe('deniz@example.com');
});

test("refuses another user's email", async () => {
  const { inviteCode } = await inviteStudent({ email: null });
  expect((await postActivation({ inviteCode, email: institution.admin.email })).body.code).toBe(
    'email_taken',
  );
});

test('refuses an email that differs from the invited one', async () => {
  const { inviteCode } = await inviteStudent();
  expect((await postActivation({ inviteCode, email: 'other@example.com' })).body.code).toBe(
    'invite_email_mismatch',
  );
});

test('keeps the code valid after a refused attempt', async () => {
  const invite = await inviteStudent();
  await postActivation({ ...invite, email: 'other@example.com' });
  expect((await postActivation(invite)).status).toBe(200);
});

test('refuses a code that was already used', async () => {
  const invite = await inviteStudent();
  await postActivation(invite);
  expect((await postActivation(invite)).body.code).toBe('invalid_code');
});

test('refuses a guessed code', async () => {
  const { email } = await inviteStudent();
  expect((await postActivation({ email, inviteCode: 'AAAAA-AAAAA' })).body.code).toBe('invalid_code');
});

test('refuses a code after 14 days', async () => {
  const invite = await inviteStudent();
  server.clock.setCurrentTime('2027-01-22T09:00:00Z');
  expect((await postActivation(invite)).body.code).toBe('code_expired');
});

test("activates an admin with the last line of create-institution's output", async () => {
  const args = ['--name', 'Ufuk', '--admin-name', 'Pelin Ersoy', '--admin-email', 'pelin@example.com'];
  const output = await runCreateInstitution(createAuthContext(server.dependencies), args);
  const { body } = await postActivation({
    email: 'pelin@example.com',
    inviteCode: output.split('\n').at(-1),
  });
  expect(body.user).toMatchObject({ role: 'admin', institutionName: 'Ufuk' });
});
