import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestInstitution, type TestInstitution, type TestUser } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
let institution: TestInstitution;
let admin: TestUser;

beforeEach(async () => {
  institution = await createTestInstitution(server);
  admin = institution.admin;
});

function postUser(fields: object) {
  return admin.post('/users', { role: 'student', fullName: 'Ada Kaya', ...fields });
}

async function getUser(userId: string) {
  return (await admin.get(`/users/${userId}`)).body;
}

async function createUser(fields: object) {
  return getUser((await postUser(fields)).body.id);
}

describe('creating', () => {
  test.each(['student', 'parent', 'teacher', 'admin'])(
    'returns a code that activates a new %s',
    async (role) => {
      const email = `new-${role}@example.com`;
      const { inviteCode } = (await postUser({ role, email })).body;
      const response = await server.anonymous.post('/auth/activate', {
        inviteCode,
        email,
        password: 'long-password',
      });
      expect(response.body.user).toMatchObject({ role, fullName: 'Ada Kaya' });
    },
  );

  test.each(['student', 'parent', 'teacher', 'admin'])('accepts every User field on a %s', async (role) => {
    const response = await postUser({
      role,
      institutionId: institution.id,
      isGuidance: false,
      email: `complete-${role}@example.com`,
      phone: null,
      childIds: [],
      classId: null,
      examTrack: 'LGS',
      locale: 'tr',
      studentNumber: null,
      studyField: null,
    });
    expect(response.body).toEqual({ id: expect.any(String), inviteCode: expect.any(String) });
  });

  test('creates one user for a retried request', async () => {
    const fields = { id: randomUUID(), email: 'retry@example.com', studentNumber: '7' };
    await postUser(fields);
    expect((await postUser(fields)).body.id).toBe(fields.id);
  });

  test("gives a student the class's track", async () => {
    const { id: classId } = await institution.createClass({ examTrack: 'YKS' });
    expect(await createUser({ classId, studyField: 'EA' })).toMatchObject({
      examTrack: 'YKS',
      studyField: 'EA',
    });
  });

  test('ignores the fields of another role', async () => {
    expect(await createUser({ role: 'parent', isGuidance: true, studentNumber: '7' })).toMatchObject({
      isGuidance: false,
      studentNumber: null,
    });
  });

  test.each([
    ['0532 123 45 67', '+905321234567'],
    ['(532) 123-4567', '+905321234567'],
    ['905321234567', '+905321234567'],
    ['+49 151 23456789', '+4915123456789'],
    ['', null],
  ])('stores the phone number "%s" as %s', async (phone, expectedPhone) => {
    expect((await createUser({ phone })).phone).toBe(expectedPhone);
  });

  test('refuses an incomplete phone number', async () => {
    expect((await postUser({ phone: '0532 12' })).body.code).toBe('invalid_phone');
  });

  test("refuses an e-mail address of another institution's user", async () => {
    const { admin: otherAdmin } = await createTestInstitution(server);
    expect((await postUser({ email: otherAdmin.email.toUpperCase() })).body.code).toBe('email_taken');
  });

  test('refuses a student number that differs only by leading zeros', async () => {
    await postUser({ studentNumber: '164' });
    expect((await postUser({ studentNumber: '0164' })).body.code).toBe('student_number_taken');
  });

  test("refuses another institution's class", async () => {
    const { id: classId } = await (await createTestInstitution(server)).createClass();
    expect((await postUser({ classId })).body.code).toBe('unknown_class');
  });
});

describe('editing', () => {
  test('keeps the fields that the request omits', async () => {
    const student = await institution.createStudent({
      studentNumber: '164',
      examTrack: 'YKS',
      studyField: 'EA',
    });
    await admin.patch(`/users/${student.id}`, { fullName: 'Elif Işık' });
    expect(await getUser(student.id)).toMatchObject({
      fullName: 'Elif Işık',
      studentNumber: '164',
      studyField: 'EA',
    });
  });

  test("gives a student the new class's track", async () => {
    const student = await institution.createStudent();
    const { id: classId } = await institution.createClass({ examTrack: 'YKS' });
    await admin.patch(`/users/${student.id}`, { classId });
    expect((await getUser(student.id)).examTrack).toBe('YKS');
  });

  test("applies the guidance flag to the teacher's next request", async () => {
    const teacher = await institution.createTeacher([]);
    await admin.patch(`/users/${teacher.id}`, { isGuidance: true });
    expect((await teacher.get('/me')).body.isGuidance).toBe(true);
  });

  test('refuses to remove the e-mail address that a user signs in with', async () => {
    expect((await admin.patch(`/users/${admin.id}`, { email: null })).body.code).toBe('email_required');
  });

  test("does not find another institution's user", async () => {
    const { admin: otherAdmin } = await createTestInstitution(server);
    expect((await admin.patch(`/users/${otherAdmin.id}`, { fullName: 'Ada Kaya' })).status).toBe(404);
  });

  test('the database lets nobody change a role', async () => {
    await expect(admin.runSql(sql`update users set role = 'teacher'`)).rejects.toThrow('permission denied');
  });

  test('the database lets a teacher update no user', async () => {
    const teacher = await institution.createTeacher([]);
    expect(await teacher.runSql(sql`update users set is_guidance = true returning id`)).toEqual([]);
  });
});

describe('parent links', () => {
  test("links a new parent's children", async () => {
    const student = await institution.createStudent();
    await postUser({ role: 'parent', childIds: [student.id] });
    expect((await getUser(student.id)).linkedUsers).toMatchObject([
      { fullName: 'Ada Kaya', childNames: ['Elif Yılmaz'] },
    ]);
  });

  test("a link opens the child's results to the parent", async () => {
    const student = await institution.createStudent();
    const parent = await institution.createParent([]);
    await admin.put(`/parents/${parent.id}/children/${student.id}`);
    expect((await parent.get(`/students/${student.id}/results`)).status).toBe(200);
  });

  test("an unlinked parent loses the child's results", async () => {
    const student = await institution.createStudent();
    const parent = await institution.createParent([student]);
    await admin.delete(`/parents/${parent.id}/children/${student.id}`);
    expect((await parent.get(`/students/${student.id}/results`)).status).toBe(403);
  });

  test('refuses a link across institutions', async () => {
    const student = await (await createTestInstitution(server)).createStudent();
    expect((await postUser({ role: 'parent', childIds: [student.id] })).body.code).toBe(
      'invalid_parent_link',
    );
  });

  test('refuses a child who is not a student', async () => {
    expect((await postUser({ role: 'parent', childIds: [admin.id] })).body.code).toBe('invalid_parent_link');
  });

  test('refuses a parent who has another role', async () => {
    const student = await institution.createStudent();
    expect((await admin.put(`/parents/${admin.id}/children/${student.id}`)).body.code).toBe(
      'invalid_parent_link',
    );
  });

  test('the database lets no parent add a link', async () => {
    const student = await institution.createStudent();
    const parent = await institution.createParent([]);
    const insertLink = sql`insert into parent_children values (${institution.id}, ${parent.id}, ${student.id})`;
    await expect(parent.runSql(insertLink)).rejects.toThrow('row-level security');
  });
});
