import { expect } from 'vitest';
import { createTestInstitution, type TestUser } from './peopleFactories';
import type { TestServer } from './testServer';

/** An institution with one class, its teacher, a student and the student's parent. */
export async function createFamily(server: TestServer, settings = {}, parentFields = {}) {
  const institution = await createTestInstitution(server, settings);
  const schoolClass = await institution.createClass();
  const student = await institution.createStudent({ classId: schoolClass.id });
  const parent = await institution.createParent([student], parentFields);
  const teacher = await institution.createTeacher([schoolClass]);
  return { institution, admin: institution.admin, schoolClass, student, parent, teacher };
}

export async function sendAnnouncement(admin: TestUser, fields = {}) {
  const response = await admin.post('/announcements', {
    title: 'Veli toplantısı',
    body: 'Cumartesi 10.00',
    ...fields,
  });
  expect(response).toMatchObject({ status: 200 });
  return String(response.body.id);
}

export async function listNotifications(user: TestUser) {
  return (await user.get('/notifications')).body.items;
}
