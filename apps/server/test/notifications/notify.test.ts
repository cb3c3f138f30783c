import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { notifications } from '../../src/db/schema/notifications';
import { users } from '../../src/db/schema/people';
import {
  notifyAboutStudents,
  notifyUsers,
  type StudentRecipient,
} from '../../src/modules/notifications/notify';
import { createFamily } from '../support/notificationFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { runAsUser } from '../support/runAsUser';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function createHomeworkNotification(students: { id: string }[], options = {}) {
  return {
    kind: 'homework' as const,
    studentIds: students.map((student) => student.id),
    audience: ['student' as const, 'parent' as const],
    createText: ({ role, locale, studentName }: StudentRecipient) => ({
      title: `${role} ${locale} ${studentName}`,
      body: '',
    }),
    ...options,
  };
}

async function listTitles(recipient: { id: string }) {
  const rows = await server.db
    .select()
    .from(notifications)
    .where(eq(notifications.recipientId, recipient.id));
  return rows.map((row) => row.title).sort();
}

async function createSiblings() {
  const { institution, student, teacher } = await createFamily(server);
  const sibling = await institution.createStudent({ fullName: 'Can Yılmaz' });
  const parent = await institution.createParent([student, sibling], { locale: 'en' });
  return { student, sibling, parent, teacher };
}

const jobContext = { db: server.db, now: server.clock.getCurrentTime() };

test("a teacher's action notifies a parent in the parent's language", async () => {
  const { student, parent, teacher } = await createSiblings();
  await runAsUser(server, teacher, (transaction) =>
    notifyAboutStudents(transaction, createHomeworkNotification([student])),
  );
  expect(await listTitles(parent)).toEqual(['parent en Elif Yılmaz']);
});

test('a job notifies without claims', async () => {
  const { student } = await createSiblings();
  await notifyAboutStudents(
    jobContext,
    createHomeworkNotification([student], { target: { type: 'homework' } }),
  );
  expect(await listTitles(student)).toEqual(['student tr Elif Yılmaz']);
});

test('a student outside the audience is not notified', async () => {
  const { student } = await createSiblings();
  await notifyAboutStudents(jobContext, createHomeworkNotification([student], { audience: ['parent'] }));
  expect(await listTitles(student)).toEqual([]);
});

test('a repeated deduplication key leaves one notification per child', async () => {
  const { student, sibling, parent } = await createSiblings();
  const notification = createHomeworkNotification([student, sibling], { deduplicationKey: 'homework:1' });
  await Promise.all([
    notifyAboutStudents(jobContext, notification),
    notifyAboutStudents(jobContext, notification),
  ]);
  expect(await listTitles(parent)).toEqual(['parent en Can Yılmaz', 'parent en Elif Yılmaz']);
});

test.each(['student', 'parent'] as const)(
  'a parent is not notified when the %s is deactivated',
  async (role) => {
    const family = await createSiblings();
    await server.db.update(users).set({ deactivatedAt: jobContext.now }).where(eq(users.id, family[role].id));
    await notifyAboutStudents(jobContext, createHomeworkNotification([family.student]));
    expect(await listTitles(family.parent)).toEqual([]);
  },
);

test('notifyUsers does not notify the parents of the given users', async () => {
  const { student, parent } = await createSiblings();
  const createText = () => ({ title: 'Duyuru', body: '' });
  await notifyUsers(jobContext, { kind: 'general', userIds: [student.id], createText });
  expect([await listTitles(student), await listTitles(parent)]).toEqual([['Duyuru'], []]);
});

test('the database creates no notification for another institution', async () => {
  const { student } = await createSiblings();
  const { admin } = await createTestInstitution(server);
  const messages = JSON.stringify([{ recipientId: student.id, title: 'Duyuru', body: '' }]);
  await admin.runSql(sql`select app.create_notifications('general', null, null, now(), ${messages})`);
  expect(await listTitles(student)).toEqual([]);
});

test("the database lists no classmate's family to a student", async () => {
  const { student, sibling } = await createSiblings();
  const query = sql`select * from app.list_notification_recipients(array[${sibling.id}::uuid])`;
  expect(await student.runSql(query)).toEqual([]);
});
