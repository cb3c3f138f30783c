import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createCompleteSubjects, createExam, saveResult } from '../support/examFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createOpenRequest() {
  const institution = await createTestInstitution(server);
  const student = await institution.createStudent();
  const { body: request } = await student.post('/deletion-requests');
  return { institution, admin: institution.admin, student, request };
}

async function listRequests(admin) {
  return (await admin.get('/deletion-requests')).body.items;
}

function completeRequest(admin, request) {
  return admin.post(`/deletion-requests/${request.id}/complete`);
}

describe('requesting', () => {
  test("acceptance check 12: a request appears as open in the admin's list", async () => {
    const { admin, student } = await createOpenRequest();
    expect(await listRequests(admin)).toMatchObject([
      { status: 'open', userId: student.id, user: { fullName: 'Elif Yılmaz', role: 'student' } },
    ]);
  });

  test('accepts the JSON content type without a body', async () => {
    const { admin } = await createTestInstitution(server);
    const response = await server.app.inject({
      method: 'POST',
      url: '/deletion-requests',
      headers: { authorization: `Bearer ${admin.accessToken}`, 'content-type': 'application/json' },
    });
    expect(response.json()).toMatchObject({ status: 'open' });
  });

  test('a repeat returns the open request', async () => {
    const { student, request } = await createOpenRequest();
    expect((await student.post('/deletion-requests')).body.id).toBe(request.id);
  });

  test('the user reads the status', async () => {
    const { student } = await createOpenRequest();
    const { body } = await student.get('/me/deletion-request');
    expect(body.request).toMatchObject({ status: 'open', createdAt: '2027-01-08T09:00:00.000Z' });
  });

  test('a withdrawn request cannot be completed', async () => {
    const { admin, student, request } = await createOpenRequest();
    await student.delete('/me/deletion-request');
    expect((await completeRequest(admin, request)).status).toBe(404);
  });

  test("the admin's home counts only open requests", async () => {
    const { admin, request } = await createOpenRequest();
    await admin.post('/deletion-requests');
    await completeRequest(admin, request);
    expect((await admin.get('/admin/home')).body.account).toEqual({ openDeletionRequestCount: 1 });
  });
});

describe('completing', () => {
  test('keeps the request as done, without personal data', async () => {
    const { admin, request } = await createOpenRequest();
    server.clock.setCurrentTime('2027-01-09T09:00:00Z');
    await completeRequest(admin, request);
    expect(await listRequests(admin)).toEqual([
      {
        id: request.id,
        status: 'done',
        createdAt: '2027-01-08T09:00:00.000Z',
        completedAt: '2027-01-09T09:00:00.000Z',
        userId: null,
        user: null,
      },
    ]);
  });

  test("ends the user's sessions", async () => {
    const { admin, student, request } = await createOpenRequest();
    await completeRequest(admin, request);
    expect((await student.get('/me')).status).toBe(401);
  });

  test('accepts a retry', async () => {
    const { admin, request } = await createOpenRequest();
    await completeRequest(admin, request);
    expect((await completeRequest(admin, request)).status).toBe(200);
  });

  test("removes the student's result from the exam's average", async () => {
    const { institution, admin, student, request } = await createOpenRequest();
    const examId = await createExam(admin);
    await saveResult(admin, examId, student, { subjects: createCompleteSubjects(15) });
    await saveResult(admin, examId, await institution.createStudent(), {
      subjects: createCompleteSubjects(5),
    });
    await completeRequest(admin, request);
    expect((await admin.get(`/exams/${examId}`)).body.averageNet).toBe(10);
  });

  test('refuses to erase the last active admin', async () => {
    const { admin } = await createTestInstitution(server);
    const { body: request } = await admin.post('/deletion-requests');
    expect((await completeRequest(admin, request)).body.code).toBe('last_admin');
  });

  test('erases an admin when another one is active', async () => {
    const { admin, createUser } = await createTestInstitution(server);
    await createUser({ role: 'admin', fullName: 'Pelin Ersoy' });
    const { body: request } = await admin.post('/deletion-requests');
    expect((await completeRequest(admin, request)).status).toBe(200);
  });
});

describe('the database', () => {
  const UNAUTHORIZED_USERS = [
    ["the student's parent", ({ institution, student }) => institution.createParent([student])],
    ["another institution's admin", async () => (await createTestInstitution(server)).admin],
  ];

  test.each(UNAUTHORIZED_USERS)('hides the request from %s', async (_, createUser) => {
    const user = await createUser(await createOpenRequest());
    expect(await user.runSql(sql`select id from deletion_requests`)).toEqual([]);
  });

  test.each([...UNAUTHORIZED_USERS, ['the student', ({ student }) => student]])(
    'refuses a completion by %s',
    async (_, createUser) => {
      const scenario = await createOpenRequest();
      const user = await createUser(scenario);
      const completion = user.runSql(sql`select app.complete_deletion_request(${scenario.request.id})`);
      await expect(completion).rejects.toMatchObject({ code: '42501' });
    },
  );

  test("refuses a request that an admin makes in a student's name", async () => {
    const { id, admin, createStudent } = await createTestInstitution(server);
    const student = await createStudent();
    const insertion = admin.runSql(sql`
      insert into deletion_requests (institution_id, user_id, created_at) values (${id}, ${student.id}, now())`);
    await expect(insertion).rejects.toThrow('row-level security');
  });
});
