import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { notifications } from '../../src/db/schema/notifications';
import { parentChildren, users } from '../../src/db/schema/people';
import { createExam, createSubjectCounts, saveResult } from '../support/examFactories';
import { createFamily, listNotifications } from '../support/notificationFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function publishExam() {
  const family = await createFamily(server, { messagingAllowed: true }, { locale: 'en' });
  const examId = await createExam(family.admin, { published: false });
  const saveMathResult = (correct: number, student = family.student) =>
    saveResult(family.admin, examId, student, { subjects: [createSubjectCounts('lgs_math', correct, 3)] });
  const setPublished = (published: boolean) => family.admin.patch(`/exams/${examId}`, { published });
  await saveMathResult(15);
  await setPublished(true);
  return { ...family, examId, saveMathResult, setPublished };
}

type PublishedExam = Awaited<ReturnType<typeof publishExam>>;

test('publishing tells the student the net', async () => {
  const { student, examId } = await publishExam();
  expect(await listNotifications(student)).toMatchObject([
    {
      kind: 'exam',
      title: 'Deneme sonucu açıklandı',
      body: 'Deneme 1 · 14,00 net',
      target: { type: 'examResult', examId },
    },
  ]);
});

test("a parent's notification names the child, in the parent's language", async () => {
  const { parent, student } = await publishExam();
  expect(await listNotifications(parent)).toMatchObject([
    { title: 'Exam result published', body: 'Elif Yılmaz · Deneme 1 · 14.00 net', studentId: student.id },
  ]);
});

test('publishing again does not repeat the notification', async () => {
  const { parent, setPublished } = await publishExam();
  await setPublished(false);
  await setPublished(true);
  expect(await listNotifications(parent)).toHaveLength(1);
});

test('a correction notifies the family that it concerns', async () => {
  const { parent, saveMathResult } = await publishExam();
  await saveMathResult(16);
  const [newestNotification] = await listNotifications(parent);
  expect(newestNotification).toMatchObject({
    title: 'Exam result updated',
    body: 'Elif Yılmaz · Deneme 1 · 15.00 net',
  });
});

test('saving the same counts again notifies nobody', async () => {
  const { parent, saveMathResult } = await publishExam();
  await saveMathResult(15);
  expect(await listNotifications(parent)).toHaveLength(1);
});

test('a result added after publishing notifies only its own student', async () => {
  const { institution, student, saveMathResult } = await publishExam();
  const classmate = await institution.createStudent();
  await saveMathResult(10, classmate);
  expect([await listNotifications(student), await listNotifications(classmate)]).toMatchObject([
    [{ body: 'Deneme 1 · 14,00 net' }],
    [{ body: 'Deneme 1 · 9,00 net' }],
  ]);
});

test('a result corrected while unpublished is announced with its new net only', async () => {
  const { student, saveMathResult, setPublished } = await publishExam();
  await setPublished(false);
  await saveMathResult(16);
  await setPublished(true);
  expect(await listNotifications(student)).toMatchObject([{ body: 'Deneme 1 · 15,00 net' }]);
});

test("erasing a student erases the parent's notifications about them", async () => {
  const { student, parent } = await publishExam();
  await server.db.delete(users).where(eq(users.id, student.id));
  expect(await server.db.$count(notifications, eq(notifications.recipientId, parent.id))).toBe(0);
});

describe.each<[string, (exam: PublishedExam) => PromiseLike<unknown>]>([
  ['the exam is unpublished', ({ setPublished }) => setPublished(false)],
  ['the exam is deleted', ({ admin, examId }) => admin.delete(`/exams/${examId}`)],
  [
    'the result is deleted',
    ({ admin, examId, student }) => admin.delete(`/exams/${examId}/results/${student.id}`),
  ],
  [
    'the parent is unlinked',
    ({ parent }) => server.db.delete(parentChildren).where(eq(parentChildren.parentId, parent.id)),
  ],
])('after %s', (_, revokeAccess) => {
  test('the parent cannot read the notification', async () => {
    const exam = await publishExam();
    await revokeAccess(exam);
    expect(await listNotifications(exam.parent)).toEqual([]);
  });

  test('the queued push is not sent', async () => {
    const exam = await publishExam();
    await revokeAccess(exam);
    await server.runDueJobs();
    expect(server.outbox.messages.filter(({ recipient }) => recipient === exam.parent.id)).toEqual([]);
  });
});
