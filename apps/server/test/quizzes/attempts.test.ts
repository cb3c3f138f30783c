import { expect, test } from 'vitest';
import { createQuizFixture, DUE_AT, OPENS_AT } from '../support/quizFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { student, classmate, createQuiz } = await createQuizFixture(server);

function submitAnswers(quizId: string, answers: unknown[]) {
  return student.post(`/quizzes/${quizId}/attempts`, { answers });
}

test.each([
  { answers: [0, 1, 2], expectedScore: 100 },
  { answers: [0, 1, 0], expectedScore: 66.67 },
  { answers: [null, 1, null], expectedScore: 33.33 },
  { answers: [null, null, null], expectedScore: 0 },
])('scores $answers as $expectedScore', async ({ answers, expectedScore }) => {
  expect((await submitAnswers(await createQuiz(), answers)).body.score).toBe(expectedScore);
});

test("returns the student's attempt with the quiz", async () => {
  const quizId = await createQuiz();
  await submitAnswers(quizId, [0, null, 1]);
  expect((await student.get(`/quizzes/${quizId}`)).body.attempt).toEqual({
    answers: [0, null, 1],
    correctCount: 1,
    score: 33.33,
    submittedAt: '2027-01-08T09:00:00.000Z',
  });
});

test('acceptance check 8: a submission after dueAt is refused with deadline_passed', async () => {
  const quizId = await createQuiz();
  server.clock.setCurrentTime(DUE_AT);
  expect(await submitAnswers(quizId, [0, 1, 2])).toMatchObject({
    status: 409,
    body: { code: 'deadline_passed' },
  });
});

test('accepts a submission a millisecond before dueAt', async () => {
  const quizId = await createQuiz({ dueAt: '2027-01-08T10:00:00Z' });
  server.clock.setCurrentTime('2027-01-08T09:59:59.999Z');
  expect((await submitAnswers(quizId, [0, 1, 2])).status).toBe(200);
});

test('refuses a submission before opensAt', async () => {
  const quizId = await createQuiz({ opensAt: OPENS_AT });
  expect((await submitAnswers(quizId, [0, 1, 2])).body.code).toBe('quiz_not_open');
});

test.each([OPENS_AT, DUE_AT])('a second submission at %s gets the stored score', async (retryTime) => {
  const quizId = await createQuiz();
  await submitAnswers(quizId, [0, 0, 0]);
  server.clock.setCurrentTime(retryTime);
  expect(await submitAnswers(quizId, [0, 1, 2])).toMatchObject({
    status: 409,
    body: { code: 'already_submitted', details: { score: 33.33 } },
  });
});

test('accepts one of several concurrent submissions', async () => {
  const quizId = await createQuiz();
  const responses = await Promise.all(Array.from({ length: 4 }, () => submitAnswers(quizId, [0, 1, 2])));
  const outcomes = responses.map(({ status, body }) => body.code ?? status);
  expect(outcomes.toSorted()).toEqual([200, 'already_submitted', 'already_submitted', 'already_submitted']);
});

test.each([
  ['too few answers', [0, 1]],
  ['too many answers', [0, 1, 2, 0]],
  ["an index beyond the question's options", [0, 1, 3]],
  ['a negative index', [0, 1, -1]],
  ['a fractional index', [0, 1, 1.5]],
])('answers 400 for %s', async (_, answers) => {
  expect((await submitAnswers(await createQuiz(), answers)).status).toBe(400);
});

test("answers 404 to an unassigned student's submission", async () => {
  const quizId = await createQuiz({ assigneeIds: [classmate.id] });
  expect((await submitAnswers(quizId, [0, 1, 2])).status).toBe(404);
});
