import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { issueAccountCode } from '../../src/modules/auth/accountCodes';
import { storePassword } from '../../src/modules/auth/passwords';
import { createAuthContext } from '../../src/modules/auth/secrets';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const institution = await createTestInstitution(server);

describe('preferences', () => {
  test('a change keeps the other preference', async () => {
    const student = await institution.createStudent();
    await student.patch('/me', { notificationsEnabled: false });
    const { body } = await student.patch('/me', { locale: 'en' });
    expect(body).toMatchObject({ locale: 'en', notificationsEnabled: false });
  });

  test('a change affects no other user', async () => {
    const student = await institution.createStudent();
    await institution.admin.patch('/me', { locale: 'en' });
    expect((await student.get('/me')).body.locale).toBe('tr');
  });

  test('the route ignores a role in the body', async () => {
    const student = await institution.createStudent();
    expect((await student.patch('/me', { role: 'admin' })).body.role).toBe('student');
  });

  test("the database refuses an update of the user's own role", async () => {
    const student = await institution.createStudent();
    await expect(student.runSql(sql`update users set role = 'admin'`)).rejects.toThrow('permission denied');
  });

  test.each(["email = 'other@example.com'", "full_name = 'Other'", 'class_id = null', 'is_guidance = false'])(
    'the database updates no row when a student sets %s',
    async (assignment) => {
      const student = await institution.createStudent();
      expect(await student.runSql(sql.raw(`update users set ${assignment} returning id`))).toEqual([]);
    },
  );
});

describe('changing the password', () => {
  async function createStudentWithPassword() {
    const student = await institution.createStudent();
    await storePassword(server.db, student.id, 'first-password');
    return student;
  }

  function changePassword(user, currentPassword = 'first-password') {
    return user.put('/me/password', { currentPassword, newPassword: 'second-password' });
  }

  test('stores the new password', async () => {
    const student = await createStudentWithPassword();
    await changePassword(student);
    const response = await server.anonymous.post('/auth/login', {
      email: student.email,
      password: 'second-password',
    });
    expect(response.status).toBe(200);
  });

  test('refuses a wrong current password', async () => {
    expect((await changePassword(await createStudentWithPassword(), 'guess')).body.code).toBe(
      'wrong_password',
    );
  });

  test('refuses even the right password after ten wrong ones', async () => {
    const student = await createStudentWithPassword();
    for (let count = 0; count < 10; count++) await changePassword(student, 'guess');
    expect((await changePassword(student)).body.code).toBe('too_many_attempts');
  });

  test('keeps the current session', async () => {
    const student = await createStudentWithPassword();
    await changePassword(student);
    expect((await student.get('/me')).status).toBe(200);
  });

  test("ends the user's other sessions", async () => {
    const student = await createStudentWithPassword();
    const otherSession = await server.signInUser(student.id);
    await changePassword(student);
    expect((await otherSession.get('/me')).status).toBe(401);
  });

  test('revokes an unused reset code', async () => {
    const student = await createStudentWithPassword();
    const code = await issueAccountCode(createAuthContext(server.dependencies), student.id, 'reset');
    await changePassword(student);
    const response = await server.anonymous.post('/auth/reset/confirm', { code, password: 'third-password' });
    expect(response.body.code).toBe('invalid_code');
  });
});
