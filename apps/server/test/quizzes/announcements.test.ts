import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { announceQuizzesJob } from '../../src/modules/quizzes/jobs';
import type { TestUser } from '../support/peopleFactories';
import { createQuizFixture, OPENS_AT } from '../support/quizFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function listNotifications(user: TestUser) {
  return user.runSql(sql`select kind, title, body, target from notifications`);
}

function runAnnouncementJob() {
  return announceQuizzesJob.run(server.dependencies, {}, { isLastAttempt: false });
}

test('notifies the assignee of a quiz that opens at once', async () => {
  const { student, createQuiz } = await createQuizFixture(server);
  const quizId = await createQuiz();
  expect(await listNotifications(student)).toMatchObject([
    {
      kind: 'general',
      title: 'Yeni bir testin var',
      body: 'Karekök Testi · Son teslim: 10 Oca 21.00',
      target: { quizId },
    },
  ]);
});

test('does not notify an unassigned student', async () => {
  const { classmate, createQuiz } = await createQuizFixture(server);
  await createQuiz();
  expect(await listNotifications(classmate)).toEqual([]);
});

test('enqueues the job for opensAt', async () => {
  const { createQuiz } = await createQuizFixture(server);
  await createQuiz({ opensAt: '2027-01-09T11:11:00Z' });
  const { rows } = await server.db.execute(
    sql`select task_identifier from graphile_worker.jobs where run_at = '2027-01-09T11:11:00Z'`,
  );
  expect(rows).toEqual([{ task_identifier: 'announce_quizzes' }]);
});

test('does not notify before opensAt', async () => {
  const { student, createQuiz } = await createQuizFixture(server);
  await createQuiz({ opensAt: OPENS_AT });
  await runAnnouncementJob();
  expect(await listNotifications(student)).toEqual([]);
});

test('notifies once at opensAt, however often the job runs', async () => {
  const { student, createQuiz } = await createQuizFixture(server);
  await createQuiz({ opensAt: OPENS_AT });
  server.clock.setCurrentTime(OPENS_AT);
  await Promise.all([runAnnouncementJob(), runAnnouncementJob()]);
  expect(await listNotifications(student)).toHaveLength(1);
});
