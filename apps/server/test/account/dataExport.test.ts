import { ne } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/schema/people';
import { createCompleteSubjects, createExam, saveResult } from '../support/examFactories';
import { startSeededServer } from '../support/seededServer';

const server = await startSeededServer();
const admin = await server.signInTestLogin('admin');
const student = await server.signInTestLogin('student');

async function downloadExport(user) {
  const { status, body } = await user.get('/me/export');
  expect(status).toBe(200);
  return body;
}

async function createExamWithResult(fields: object) {
  const examId = await createExam(admin, fields);
  await saveResult(admin, examId, student, { subjects: createCompleteSubjects(15) });
  return examId;
}

test("holds the user's own profile", async () => {
  expect((await downloadExport(admin)).personalData.users).toMatchObject([
    { fullName: 'Hülya Çetin', email: 'yonetici@example.com' },
  ]);
});

test("holds a student's result", async () => {
  const examId = await createExamWithResult({});
  const { personalData } = await downloadExport(student);
  expect(personalData.examResults).toContainEqual(expect.objectContaining({ examId, totalNet: 20 }));
});

test('names the exam that a result refers to', async () => {
  const id = await createExamWithResult({ title: 'Ocak Denemesi' });
  const { references } = await downloadExport(student);
  expect(references.exams).toContainEqual({ id, title: 'Ocak Denemesi', type: 'LGS', date: '2027-01-03' });
});

test('gives the date of the lesson that an attendance mark refers to', async () => {
  const { personalData, references } = await downloadExport(student);
  const [{ lessonId }] = personalData.attendanceEntries;
  expect(references.lessons.find(({ id }) => id === lessonId)).toHaveProperty('date');
});

test('omits the result of an unpublished exam', async () => {
  const examId = await createExamWithResult({ published: false });
  expect(JSON.stringify(await downloadExport(student))).not.toContain(examId);
});

test("holds the user's rows of tables that are added later", async () => {
  await server.dependencies.pools.ownerPool.query(`
    create table notebooks (id integer primary key, owner_id uuid references users on delete cascade);
    create table notebook_pages (notebook_id integer references notebooks on delete cascade, text text);
    grant select on notebooks, notebook_pages to app_user;
    insert into notebooks values (1, '${student.id}'), (2, '${admin.id}');
    insert into notebook_pages values (1, 'own page'), (2, 'other page');`);
  const { personalData } = await downloadExport(student);
  expect(personalData.notebookPages).toEqual([{ notebookId: 1, text: 'own page' }]);
});

test('holds no password, token or code hash', async () => {
  expect(JSON.stringify(await downloadExport(student))).not.toMatch(/argon2|hash"/i);
});

test.each(['student', 'teacher', 'guidanceTeacher', 'admin'])(
  "the %s's export holds no other user's name or address",
  async (loginName) => {
    const user = await server.signInTestLogin(loginName);
    const exportText = JSON.stringify(await downloadExport(user));
    const otherUsers = await server.db.select().from(users).where(ne(users.id, user.id));
    const otherValues = otherUsers.flatMap(({ fullName, email }) => [fullName, email]).filter(Boolean);
    expect(otherValues.filter((value) => exportText.includes(value))).toEqual([]);
  },
);

test("a parent's export holds none of the child's results", async () => {
  const { personalData } = await downloadExport(await server.signInTestLogin('parent'));
  expect(personalData).not.toHaveProperty('examResults');
});
