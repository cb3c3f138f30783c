import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/schema/people';
import { createTestInstitution } from '../support/peopleFactories';
import { readPdfPages } from '../support/readPdfPages';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const PENDING = { activatedAt: null };

function findCodes(text: string) {
  return text.match(/[A-Z\d]{5}-[A-Z\d]{5}/g) ?? [];
}

function activateAccount({ email }: { email: string | null }, inviteCode: string) {
  return server.anonymous.post('/auth/activate', { email, inviteCode, password: 'correct-horse-1' });
}

async function createPendingClass() {
  const institution = await createTestInstitution(server);
  const { id: classId } = await institution.createClass();
  const student = await institution.createStudent({ classId, ...PENDING });
  const issueSlips = async () =>
    readPdfPages(await institution.admin.post(`/classes/${classId}/invite-slips`));
  return { ...institution, classId, student, issueSlips };
}

test('a printed code activates its account', async () => {
  const { student, issueSlips } = await createPendingClass();
  const [page] = await issueSlips();
  expect(await activateAccount(student, findCodes(page)[0])).toMatchObject({
    body: { user: { id: student.id } },
  });
});

test('new slips invalidate the earlier codes', async () => {
  const { student, issueSlips } = await createPendingClass();
  const [page] = await issueSlips();
  await issueSlips();
  expect(await activateAccount(student, findCodes(page)[0])).toMatchObject({
    body: { code: 'invalid_code' },
  });
});

test('a mail that was queued earlier does not replace a printed code', async () => {
  const { admin, student, issueSlips } = await createPendingClass();
  await admin.post('/invites/mails');
  const [page] = await issueSlips();
  await server.runDueJobs();
  expect(await activateAccount(student, findCodes(page)[0])).toMatchObject({ status: 200 });
});

test("a pending parent's slip names their active child", async () => {
  const { classId, createStudent, createParent, issueSlips } = await createPendingClass();
  await createParent([await createStudent({ classId, fullName: 'Can Yılmaz' })], PENDING);
  expect(await issueSlips()).toEqual([expect.stringContaining('Nur Yılmaz Öğrenci: Can Yılmaz · 8-A')]);
});

test('a parent of two students in the class gets one slip', async () => {
  const { classId, student, createStudent, createParent, issueSlips } = await createPendingClass();
  await createParent([student, await createStudent({ classId })], PENDING);
  const [page] = await issueSlips();
  expect(page.match(/Nur Yılmaz/g)).toHaveLength(1);
});

test.each([
  ['an active student', { activatedAt: new Date('2027-01-01') }],
  ['a deactivated student', { deactivatedAt: new Date('2027-01-01') }],
  ['a student outside the class', { classId: null }],
])('%s gets no slip', async (_, fields) => {
  const { classId, createStudent, issueSlips } = await createPendingClass();
  const { id } = await createStudent({ classId, fullName: 'Can Demir', ...PENDING });
  await server.db.update(users).set(fields).where(eq(users.id, id));
  expect(await issueSlips()).toEqual([expect.not.stringContaining('Can Demir')]);
});

test("each slip is in its recipient's language", async () => {
  const { student, createParent, issueSlips } = await createPendingClass();
  await createParent([student], { ...PENDING, locale: 'en' });
  expect(await issueSlips()).toEqual([expect.stringMatching(/Davet kodun .*Your invite code/)]);
});

test('a ninth slip starts a second page', async () => {
  const { classId, createStudent, issueSlips } = await createPendingClass();
  for (let index = 0; index < 8; index++) await createStudent({ classId, ...PENDING });
  expect((await issueSlips()).map((page) => findCodes(page).length)).toEqual([8, 1]);
});

test('a class without pending users is refused', async () => {
  const { admin, createClass } = await createTestInstitution(server);
  const response = await admin.post(`/classes/${(await createClass()).id}/invite-slips`);
  expect(response).toMatchObject({ status: 409, body: { code: 'class_has_no_pending_users' } });
});
