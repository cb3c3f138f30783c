import { and, eq, isNull, sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { users } from '../../src/db/schema/people';
import { createTestInstitution, type TestInstitution, type TestUser } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
let institution: TestInstitution;
let admin: TestUser;

beforeEach(async () => {
  institution = await createTestInstitution(server);
  admin = institution.admin;
});

function deactivateUser(user: { id: string }, actor = admin) {
  return actor.post('/users/deactivate', { userIds: [user.id] });
}

test("refuses a deactivated user's next request", async () => {
  const student = await institution.createStudent();
  await deactivateUser(student);
  expect((await student.get('/me')).status).toBe(401);
});

test('reactivation makes the user active again', async () => {
  const student = await institution.createStudent();
  await deactivateUser(student);
  await admin.post(`/users/${student.id}/reactivate`);
  expect((await admin.get(`/users/${student.id}`)).body.status).toBe('active');
});

test('reactivation does not restore an ended session', async () => {
  const student = await institution.createStudent();
  await deactivateUser(student);
  await admin.post(`/users/${student.id}/reactivate`);
  expect((await student.get('/me')).status).toBe(401);
});

test("deactivates nobody if one selected user is another institution's", async () => {
  const student = await institution.createStudent();
  const otherStudent = await (await createTestInstitution(server)).createStudent();
  await admin.post('/users/deactivate', { userIds: [student.id, otherStudent.id] });
  expect((await student.get('/me')).status).toBe(200);
});

test('refuses to deactivate the last active admin', async () => {
  expect((await deactivateUser(admin)).body.code).toBe('last_admin');
});

test('an admin who has not activated the account does not count as active', async () => {
  await institution.createUser({ role: 'admin', fullName: 'Ali Vural', activatedAt: null });
  expect((await deactivateUser(admin)).body.code).toBe('last_admin');
});

test('one admin stays active when all of them deactivate themselves at once', async () => {
  const otherAdmins = await Promise.all(
    ['Ali Vural', 'Oya Tan', 'Efe Kurt'].map((fullName) =>
      institution.createUser({ role: 'admin', fullName }),
    ),
  );
  await Promise.all([admin, ...otherAdmins].map((actor) => deactivateUser(actor, actor)));
  const isActive = and(eq(users.institutionId, institution.id), isNull(users.deactivatedAt));
  expect(await server.db.$count(users, isActive)).toBe(1);
});

test('the database refuses to deactivate the last active admin', async () => {
  await expect(admin.runSql(sql`update users set deactivated_at = now()`)).rejects.toThrow(
    'must keep one active admin',
  );
});
