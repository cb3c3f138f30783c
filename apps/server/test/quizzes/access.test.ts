import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createQuizFixture, DUE_AT, OPENS_AT } from '../support/quizFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { institution, taughtClass, teacher, student, classmate, createQuiz } = await createQuizFixture(server);
const colleague = await institution.createTeacher([taughtClass]);
const quizId = await createQuiz({ opensAt: OPENS_AT, assigneeIds: [student.id] });

const OPEN_TIME = '2027-01-10T09:00:00Z';
const PERMISSION_DENIED = { code: '42501' };
const selectCorrectIndexes = sql`select correct_index from quiz_correct_answers where quiz_id = ${quizId} order by question_index`;

describe('before opensAt', () => {
  test('the API returns no questions to the student', async () => {
    expect((await student.get(`/quizzes/${quizId}`)).body).toMatchObject({ questionCount: 3, questions: [] });
  });

  test("the student's SQL role reads no questions", async () => {
    expect(await student.runSql(sql`select stem from quiz_questions where quiz_id = ${quizId}`)).toEqual([]);
  });
});

describe('correctIndex', () => {
  test('is absent from the API before dueAt, also after submitting', async () => {
    const openQuizId = await createQuiz();
    await student.post(`/quizzes/${openQuizId}/attempts`, { answers: [0, 0, 0] });
    const [question] = (await student.get(`/quizzes/${openQuizId}`)).body.questions;
    expect(Object.keys(question)).toEqual(['id', 'subjectId', 'stem', 'options']);
  });

  test("is unreadable under the student's SQL role before dueAt", async () => {
    server.clock.setCurrentTime(OPEN_TIME);
    expect(await student.runSql(selectCorrectIndexes)).toEqual([]);
  });

  test("is unreadable in the bank under the student's SQL role", async () => {
    expect(await student.runSql(sql`select correct_index from questions`)).toEqual([]);
  });

  test("is unreadable under the parent's SQL role", async () => {
    const parent = await institution.createParent([student]);
    server.clock.setCurrentTime(DUE_AT);
    expect(await parent.runSql(selectCorrectIndexes)).toEqual([]);
  });

  test('is returned from dueAt on', async () => {
    server.clock.setCurrentTime(DUE_AT);
    const { questions } = (await student.get(`/quizzes/${quizId}`)).body;
    expect(questions.map((question) => question.correctIndex)).toEqual([0, 1, 2]);
  });

  test.each(['/questions', '/quizzes/:quizId/draft', '/quizzes/:quizId/results'])(
    'is protected by a 403 for a student on %s',
    async (path) => {
      expect((await student.get(path.replace(':quizId', quizId))).status).toBe(403);
    },
  );
});

describe('an unassigned student', () => {
  test('gets 404 for the quiz', async () => {
    expect((await classmate.get(`/quizzes/${quizId}`)).status).toBe(404);
  });

  test.each(['quizzes', 'quiz_questions', 'quiz_correct_answers', 'quiz_assignees', 'quiz_attempts'])(
    'reads nothing from %s',
    async (tableName) => {
      await student.post(`/quizzes/${await createQuiz()}/attempts`, { answers: [0, 0, 0] });
      server.clock.setCurrentTime(DUE_AT);
      expect(await classmate.runSql(sql`select * from ${sql.identifier(tableName)}`)).toEqual([]);
    },
  );
});

describe('the database refuses', () => {
  const submitAttempt = sql`select app.submit_quiz_attempt(${quizId}, '{0,1,2}')`;

  test.each(['2027-01-08T09:00:00Z', DUE_AT])('an attempt at %s, outside the open period', async (time) => {
    server.clock.setCurrentTime(time);
    await expect(student.runSql(submitAttempt)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test("an unassigned student's attempt", async () => {
    server.clock.setCurrentTime(OPEN_TIME);
    await expect(classmate.runSql(submitAttempt)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(['{0,1}', '{0,1,3}', '{{0},{1},{2}}'])('the answers %s', async (answers) => {
    server.clock.setCurrentTime(OPEN_TIME);
    await expect(
      student.runSql(sql`select app.submit_quiz_attempt(${quizId}, ${answers})`),
    ).rejects.toMatchObject({ code: '23514' });
  });

  test("a student's change of a score", async () => {
    await expect(student.runSql(sql`update quiz_attempts set score = 100`)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  test.each([`title = 'Edited'`, `due_at = due_at - interval '1 hour'`])(
    'setting %s on an open quiz',
    async (assignment) => {
      server.clock.setCurrentTime(OPEN_TIME);
      const update = sql`update quizzes set ${sql.raw(assignment)} where id = ${quizId}`;
      await expect(teacher.runSql(update)).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  test('an extension of a closed quiz', async () => {
    server.clock.setCurrentTime(DUE_AT);
    const update = sql`update quizzes set due_at = due_at + interval '1 day' where id = ${quizId} returning id`;
    expect(await teacher.runSql(update)).toEqual([]);
  });

  test("the removal of an open quiz's questions", async () => {
    server.clock.setCurrentTime(OPEN_TIME);
    expect(await teacher.runSql(sql`delete from quiz_questions returning quiz_id`)).toEqual([]);
  });

  test.each(['questions', 'quizzes'])("the deletion of a colleague's %s", async (tableName) => {
    expect(await colleague.runSql(sql`delete from ${sql.identifier(tableName)} returning id`)).toEqual([]);
  });
});

test("answers 404 to a teacher for a colleague's results", async () => {
  expect((await colleague.get(`/quizzes/${quizId}/results`)).status).toBe(404);
});
