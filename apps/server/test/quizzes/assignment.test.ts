import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createQuizFixture, DUE_AT, OPENS_AT, QUESTION_FIELDS } from '../support/quizFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { institution, teacher, student, classmate, createQuestion, createQuizFields, createQuiz } =
  await createQuizFixture(server);

const LATER_DUE_AT = '2027-01-12T18:00:00.000Z';

async function listStems(quizId: string) {
  return (await teacher.get(`/quizzes/${quizId}`)).body.questions.map((question) => question.stem);
}

describe('creating', () => {
  test('keeps the order of questionIds', async () => {
    const firstId = await createQuestion({ stem: 'First' });
    const secondId = await createQuestion({ stem: 'Second' });
    expect(await listStems(await createQuiz({ questionIds: [secondId, firstId] }))).toEqual([
      'Second',
      'First',
    ]);
  });

  test.each(['2027-01-01T09:00:00Z', undefined])('opens at once when opensAt is %s', async (opensAt) => {
    const response = await student.get(`/quizzes/${await createQuiz({ opensAt })}`);
    expect(response.body).toMatchObject({ status: 'open', opensAt: '2027-01-08T09:00:00.000Z' });
  });

  test('a retry changes nothing', async () => {
    const id = await createQuiz({ title: 'Original' });
    await createQuiz({ id, title: 'Retried' });
    expect((await teacher.get(`/quizzes/${id}`)).body.title).toBe('Original');
  });

  test.each([
    ['no questions', { questionIds: [] }, 'invalid_input'],
    ['51 questions', { questionIds: Array.from({ length: 51 }, () => randomUUID()) }, 'invalid_input'],
    ['no assignees', { assigneeIds: [] }, 'invalid_input'],
    ['an unknown question', { questionIds: [randomUUID()] }, 'unknown_question'],
    ['a past dueAt', { dueAt: '2027-01-08T08:30:00Z' }, 'invalid_due_time'],
    ['a dueAt equal to opensAt', { opensAt: DUE_AT }, 'invalid_due_time'],
  ])('rejects a quiz with %s', async (_, fields, expectedCode) => {
    const response = await teacher.post('/quizzes', await createQuizFields(fields));
    expect(response).toMatchObject({ status: 400, body: { code: expectedCode } });
  });

  test("rejects another institution's question", async () => {
    const questionId = await (await createQuizFixture(server)).createQuestion();
    const response = await teacher.post('/quizzes', await createQuizFields({ questionIds: [questionId] }));
    expect(response.body.code).toBe('unknown_question');
  });

  test("answers 403 for an assignee outside the teacher's classes", async () => {
    const otherClass = await institution.createClass({ name: '8-B' });
    const otherStudent = await institution.createStudent({ classId: otherClass.id });
    const response = await teacher.post(
      '/quizzes',
      await createQuizFields({ assigneeIds: [otherStudent.id] }),
    );
    expect(response.status).toBe(403);
  });
});

describe('a question changed after assignment', () => {
  test('an edit does not change the score', async () => {
    const questionId = await createQuestion({ correctIndex: 1 });
    const quizId = await createQuiz({ questionIds: [questionId] });
    await teacher.put(`/questions/${questionId}`, { ...QUESTION_FIELDS, correctIndex: 2 });
    expect((await student.post(`/quizzes/${quizId}/attempts`, { answers: [1] })).body.score).toBe(100);
  });

  test('a deletion leaves the copy', async () => {
    const questionId = await createQuestion({ stem: 'Original' });
    const quizId = await createQuiz({ questionIds: [questionId] });
    await teacher.delete(`/questions/${questionId}`);
    expect(await listStems(quizId)).toEqual(['Original']);
  });

  test("an upcoming quiz's draft has the edited question", async () => {
    const questionId = await createQuestion({ stem: 'Original' });
    const quizId = await createQuiz({ questionIds: [questionId], opensAt: OPENS_AT });
    await teacher.put(`/questions/${questionId}`, { ...QUESTION_FIELDS, stem: 'Edited' });
    expect((await teacher.get(`/quizzes/${quizId}/draft`)).body.questions).toMatchObject([
      { stem: 'Edited' },
    ]);
  });

  test('saving an upcoming quiz again keeps the copy of a deleted question', async () => {
    const questionId = await createQuestion({ stem: 'Original' });
    const fields = await createQuizFields({ questionIds: [questionId], opensAt: OPENS_AT });
    const quizId = await createQuiz(fields);
    await teacher.delete(`/questions/${questionId}`);
    await teacher.put(`/quizzes/${quizId}`, {
      ...fields,
      questionIds: [questionId, await createQuestion({ stem: 'Added' })],
    });
    expect(await listStems(quizId)).toEqual(['Original', 'Added']);
  });
});

describe('editing', () => {
  test('replaces the assignees of an upcoming quiz', async () => {
    const quizId = await createQuiz({ opensAt: OPENS_AT });
    await teacher.put(
      `/quizzes/${quizId}`,
      await createQuizFields({ opensAt: OPENS_AT, assigneeIds: [classmate.id] }),
    );
    expect((await teacher.get(`/quizzes/${quizId}/draft`)).body.assigneeIds).toEqual([classmate.id]);
  });

  test('is refused once the quiz has opened', async () => {
    const response = await teacher.put(`/quizzes/${await createQuiz()}`, await createQuizFields());
    expect(response).toMatchObject({ status: 409, body: { code: 'quiz_already_open' } });
  });
});

describe('extending', () => {
  test('moves the due time of an open quiz', async () => {
    const quizId = await createQuiz();
    await teacher.patch(`/quizzes/${quizId}`, { dueAt: LATER_DUE_AT });
    expect((await student.get(`/quizzes/${quizId}`)).body.dueAt).toBe(LATER_DUE_AT);
  });

  test('is refused for an earlier time', async () => {
    const response = await teacher.patch(`/quizzes/${await createQuiz()}`, { dueAt: OPENS_AT });
    expect(response.body.code).toBe('due_time_not_extended');
  });

  test('is refused once the due time has passed', async () => {
    const quizId = await createQuiz();
    server.clock.setCurrentTime(DUE_AT);
    expect((await teacher.patch(`/quizzes/${quizId}`, { dueAt: LATER_DUE_AT })).body.code).toBe(
      'deadline_passed',
    );
  });
});

test('deletes a quiz that has an attempt', async () => {
  const quizId = await createQuiz();
  await student.post(`/quizzes/${quizId}/attempts`, { answers: [0, 1, 2] });
  await teacher.delete(`/quizzes/${quizId}`);
  expect((await student.get(`/quizzes/${quizId}`)).status).toBe(404);
});
