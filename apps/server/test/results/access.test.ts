import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createCompleteSubjects, createExam, saveResult } from '../support/examFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, createClass, createStudent, createParent, createTeacher } =
  await createTestInstitution(server);
const classA = await createClass({ name: '8-A' });
const childA = await createStudent({ classId: classA.id });
const childB = await createStudent({ classId: (await createClass({ name: '8-B' })).id });
const parent = await createParent([childA]);
const publishedExamId = await createExam(admin, { ranksPublished: true });
const draftExamId = await createExam(admin, { published: false, ranksPublished: true });

const result = {
  subjects: createCompleteSubjects(10),
  topics: [{ topicId: 'lgs_math_exponents', correct: 2, wrong: 0, blank: 0 }],
};
await saveResult(admin, publishedExamId, childA, result);
await saveResult(admin, publishedExamId, childB, result);
await saveResult(admin, draftExamId, childA, result);

const RESULT_RELATIONS = [
  'exam_results',
  'result_subjects',
  'result_topics',
  'result_ranks',
  'result_summaries',
];

describe('acceptance check 11: parent access boundary', () => {
  test("the API answers 403 for child B's results", async () => {
    expect((await parent.get(`/students/${childB.id}/results`)).status).toBe(403);
  });

  test.each(RESULT_RELATIONS)("the parent's SQL role reads only child A from %s", async (relation) => {
    const rows = await parent.runSql(sql`select distinct student_id from ${sql.identifier(relation)}`);
    expect(rows).toEqual([{ student_id: childA.id }]);
  });
});

test.each([...RESULT_RELATIONS, 'exam_sections'])(
  "the student's SQL role reads no unpublished exam from %s",
  async (relation) => {
    const rows = await childA.runSql(sql`select distinct exam_id from ${sql.identifier(relation)}`);
    expect(rows).toEqual([{ exam_id: publishedExamId }]);
  },
);

test('answers 404 to a student for an unpublished result', async () => {
  expect((await childA.get(`/students/${childA.id}/results/${draftExamId}`)).status).toBe(404);
});

test("answers 403 to a teacher for another class's student", async () => {
  const teacher = await createTeacher([classA]);
  expect((await teacher.get(`/students/${childB.id}/results`)).status).toBe(403);
});

test("answers 403 to another institution's admin", async () => {
  const otherInstitution = await createTestInstitution(server);
  expect((await otherInstitution.admin.get(`/students/${childA.id}/results`)).status).toBe(403);
});

test("the student's SQL role updates no result", async () => {
  expect(await childA.runSql(sql`update exam_results set total_net = 90 returning exam_id`)).toEqual([]);
});

test('a query outside a user transaction is denied', async () => {
  await expect(server.dependencies.pools.requestPool.query('select from exam_results')).rejects.toMatchObject(
    { code: '42501' },
  );
});

test('every table has row-level security', async () => {
  const { rows } = await server.db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
  );
  expect(rows).toEqual([]);
});

test("answers 403, not 404, for an unrelated student's result", async () => {
  expect((await parent.get(`/students/${childB.id}/results/${publishedExamId}`)).status).toBe(403);
});

test('answers 401 for results after sign-out', async () => {
  const student = await createStudent();
  await server.anonymous.post('/auth/logout', { refreshToken: student.refreshToken });
  expect((await student.get(`/students/${student.id}/results`)).status).toBe(401);
});
