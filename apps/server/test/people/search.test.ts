import { expect, test } from 'vitest';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, createClass, createStudent, createParent, createTeacher } =
  await createTestInstitution(server);
const class8A = await createClass();
const student = await createStudent({
  fullName: 'Çağla Işık',
  studentNumber: '164',
  classId: class8A.id,
  email: 'cagla@example.com',
});
await createStudent({ fullName: 'İpek Arslan', activatedAt: null });
await createStudent({ fullName: 'Irmak Şahin' });
await createParent([student], { phone: '+905321234567' });
await createTeacher([class8A]);
await admin.post('/users/deactivate', { userIds: [(await createStudent({ fullName: 'Cem Öz' })).id] });
await (await createTestInstitution(server)).createStudent({ fullName: 'Çağla Demir' });

async function searchNames(query: Record<string, string>) {
  const { body } = await admin.get(`/users?${new URLSearchParams(query)}`);
  return body.items.map((user) => user.fullName);
}

test('sorts by the Turkish alphabet', async () => {
  expect(await searchNames({ role: 'student' })).toEqual(['Çağla Işık', 'Irmak Şahin', 'İpek Arslan']);
});

test.each([
  ['IŞIK', ['Çağla Işık']],
  ['isik cag', ['Çağla Işık']],
  ['çağla', ['Çağla Işık']],
  ['ipek', ['İpek Arslan']],
  ['016', ['Çağla Işık']],
  ['CAGLA@', ['Çağla Işık']],
  ['0532 123 45 67', ['Nur Yılmaz']],
  ['%', []],
])('the search "%s" finds %j', async (search, expectedNames) => {
  expect(await searchNames({ search })).toEqual(expectedNames);
});

test.each([
  ['pending', ['İpek Arslan']],
  ['deactivated', ['Cem Öz']],
])('filters by the status %s', async (status, expectedNames) => {
  expect(await searchNames({ status })).toEqual(expectedNames);
});

test('a class filter matches its students, their parents and its teachers', async () => {
  expect(await searchNames({ classId: class8A.id })).toEqual(['Çağla Işık', 'Murat Erdem', 'Nur Yılmaz']);
});

test('continues from the cursor of the previous page', async () => {
  const { nextCursor } = (await admin.get('/users?role=student&limit=2')).body;
  expect(await searchNames({ role: 'student', cursor: nextCursor })).toEqual(['İpek Arslan']);
});

test('refuses a user who is not an admin', async () => {
  expect((await student.get('/users')).status).toBe(403);
});
