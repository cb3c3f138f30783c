import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { users } from '../../src/db/schema/people';
import { createQuizFixture, OPENS_AT } from '../support/quizFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Ada scores 33.33, Berk scores 66.67, and Çağla does not submit. */
async function createAnsweredQuiz() {
  const { institution, taughtClass, teacher, student, classmate, createQuiz } =
    await createQuizFixture(server);
  const pendingStudent = await institution.createStudent({
    classId: taughtClass.id,
    fullName: 'Çağla Demir',
  });
  const quizId = await createQuiz({ assigneeIds: [student.id, classmate.id, pendingStudent.id] });
  await student.post(`/quizzes/${quizId}/attempts`, { answers: [0, 2, null] });
  await classmate.post(`/quizzes/${quizId}/attempts`, { answers: [0, 1, 0] });
  const getResults = async () => (await teacher.get(`/quizzes/${quizId}/results`)).body;
  return { quizId, teacher, student, pendingStudent, getResults };
}

describe('results', () => {
  test("list each student's score, and who has not submitted", async () => {
    const { getResults } = await createAnsweredQuiz();
    expect((await getResults()).assignees).toMatchObject([
      { fullName: 'Berk Çelik', attempt: { score: 66.67 } },
      { fullName: 'Ada Kaya', attempt: { score: 33.33 } },
      { fullName: 'Çağla Demir', attempt: null },
    ]);
  });

  test("divide each question's answers among its options", async () => {
    const { getResults } = await createAnsweredQuiz();
    expect((await getResults()).questions).toMatchObject([
      { correctPercent: 100, optionCounts: [2, 0, 0], blankCount: 0 },
      { correctPercent: 50, optionCounts: [0, 1, 1], blankCount: 0 },
      { correctPercent: 0, optionCounts: [1, 0, 0], blankCount: 1 },
    ]);
  });

  test('average only the submitted scores', async () => {
    const { getResults } = await createAnsweredQuiz();
    expect(await getResults()).toMatchObject({ assigneeCount: 3, attemptCount: 2, averageScore: 50 });
  });

  test('leave out a deactivated student who did not submit', async () => {
    const { pendingStudent, getResults } = await createAnsweredQuiz();
    await server.db
      .update(users)
      .set({ deactivatedAt: server.clock.getCurrentTime() })
      .where(eq(users.id, pendingStudent.id));
    expect((await getResults()).assigneeCount).toBe(2);
  });

  test("lose an erased student's attempt", async () => {
    const { student, getResults } = await createAnsweredQuiz();
    await server.db.delete(users).where(eq(users.id, student.id));
    expect((await getResults()).attemptCount).toBe(1);
  });

  test('stay with the student when the author is erased', async () => {
    const { quizId, teacher, student } = await createAnsweredQuiz();
    await server.db.delete(users).where(eq(users.id, teacher.id));
    expect((await student.get(`/quizzes/${quizId}`)).body.attempt.score).toBe(33.33);
  });
});

async function createQuizInEachState() {
  const { teacher, student, createQuiz } = await createQuizFixture(server);
  await createQuiz({ title: 'Missed', dueAt: '2027-01-08T10:00:00Z' });
  await createQuiz({ title: 'Upcoming', opensAt: OPENS_AT });
  await createQuiz({ title: 'Due later', dueAt: '2027-01-20T10:00:00Z' });
  await createQuiz({ title: 'Due soon', dueAt: '2027-01-08T15:00:00Z' });
  await student.post(`/quizzes/${await createQuiz({ title: 'Submitted' })}/attempts`, { answers: [0, 1, 2] });
  server.clock.setCurrentTime('2027-01-08T12:00:00Z');
  return { teacher, student };
}

describe('lists', () => {
  test.each([
    ['upcoming', ['Upcoming']],
    ['open', ['Due soon', 'Submitted', 'Due later']],
    ['closed', ['Missed']],
  ])("filter the teacher's quizzes by the status %s", async (status, expectedTitles) => {
    const { teacher } = await createQuizInEachState();
    const { items } = (await teacher.get(`/quizzes?status=${status}`)).body;
    expect(items.map((quiz) => quiz.title)).toEqual(expectedTitles);
  });

  test("order the student's quizzes as pending, upcoming and finished", async () => {
    const { student } = await createQuizInEachState();
    expect((await student.get('/assigned-quizzes')).body.items).toMatchObject([
      { title: 'Due soon' },
      { title: 'Due later' },
      { title: 'Upcoming' },
      { title: 'Submitted', score: 100 },
      { title: 'Missed', score: null },
    ]);
  });

  test('count only open, unsubmitted quizzes on the home screen', async () => {
    const { student } = await createQuizInEachState();
    expect((await student.get(`/students/${student.id}/home`)).body.quizzes).toEqual({ pendingCount: 2 });
  });

  test("offer only the active students of the teacher's classes for assignment", async () => {
    const { institution, teacher, classmate } = await createQuizFixture(server);
    await institution.createClass({ name: '8-B' });
    await server.db
      .update(users)
      .set({ deactivatedAt: server.clock.getCurrentTime() })
      .where(eq(users.id, classmate.id));
    expect((await teacher.get('/assignable-classes')).body.items).toMatchObject([
      { name: '8-A', students: [{ fullName: 'Ada Kaya' }] },
    ]);
  });
});
