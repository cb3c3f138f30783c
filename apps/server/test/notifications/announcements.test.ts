import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFamily, listNotifications, sendAnnouncement } from '../support/notificationFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const TEXT = { title: 'Duyuru', body: 'Yarın ders yok.' };

test.each([
  {
    audience: 'the institution',
    role: undefined,
    hasClass: false,
    expected: ['student', 'parent', 'teacher', 'otherStudent'],
  },
  { audience: 'a role', role: 'student', hasClass: false, expected: ['student', 'otherStudent'] },
  { audience: 'a class', role: undefined, hasClass: true, expected: ['student', 'parent', 'teacher'] },
  { audience: "a class's parents", role: 'parent', hasClass: true, expected: ['parent'] },
])('an announcement to $audience reaches $expected', async ({ role, hasClass, expected }) => {
  const { institution, schoolClass, ...family } = await createFamily(server);
  const candidates = {
    ...family,
    otherStudent: await institution.createStudent(),
    otherInstitutionStudent: (await createFamily(server)).student,
  };
  await sendAnnouncement(family.admin, { role, classId: hasClass ? schoolClass.id : undefined });

  const recipientNames = [];
  for (const [name, user] of Object.entries(candidates)) {
    recipientNames.push(...(await listNotifications(user)).map(() => name));
  }
  expect(recipientNames).toEqual(expected);
});

test('the recipient count includes a parent of two classmates once', async () => {
  const { institution, admin, schoolClass, student } = await createFamily(server);
  await institution.createParent([student, await institution.createStudent({ classId: schoolClass.id })]);
  const { body } = await admin.get(`/announcements/recipient-count?role=parent&classId=${schoolClass.id}`);
  expect(body).toEqual({ recipientCount: 2 });
});

test("an announcement to a class skips a deactivated student's parent", async () => {
  const { admin, student, parent, schoolClass } = await createFamily(server);
  await admin.post('/users/deactivate', { userIds: [student.id] });
  await sendAnnouncement(admin, { classId: schoolClass.id });
  expect(await listNotifications(parent)).toEqual([]);
});

test('a retried announcement is sent once', async () => {
  const { admin, parent } = await createFamily(server);
  const id = randomUUID();
  await Promise.all([sendAnnouncement(admin, { id }), sendAnnouncement(admin, { id })]);
  expect(await listNotifications(parent)).toMatchObject([{ kind: 'general' }]);
});

test('the list says how many recipients have read an announcement', async () => {
  const { admin, parent, schoolClass } = await createFamily(server);
  await sendAnnouncement(admin, { classId: schoolClass.id });
  await parent.post('/notifications/read');
  const { body } = await admin.get('/announcements');
  expect(body.items).toMatchObject([{ className: '8-A', recipientCount: 3, readCount: 1 }]);
});

test("deleting an announcement removes it from the recipients' lists", async () => {
  const { admin, parent } = await createFamily(server);
  await admin.delete(`/announcements/${await sendAnnouncement(admin)}`);
  expect(await listNotifications(parent)).toEqual([]);
});

test('refuses an audience without recipients', async () => {
  const { admin } = await createFamily(server);
  const response = await admin.post('/announcements', { ...TEXT, role: 'admin' });
  expect(response).toMatchObject({ status: 409, body: { code: 'no_recipients' } });
});

test("refuses another institution's class", async () => {
  const { admin } = await createFamily(server);
  const { schoolClass } = await createFamily(server);
  expect(await admin.post('/announcements', { ...TEXT, classId: schoolClass.id })).toMatchObject({
    status: 403,
  });
});

test('a teacher cannot send an announcement', async () => {
  const { teacher } = await createFamily(server);
  expect(await teacher.post('/announcements', TEXT)).toMatchObject({ status: 403 });
});
