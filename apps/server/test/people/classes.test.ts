import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { scheduleSlots } from '../../src/db/schema/schedule';
import { createTestInstitution, type TestInstitution, type TestUser } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
let institution: TestInstitution;
let admin: TestUser;
let class8A: { id: string };
let classPath: string;

beforeEach(async () => {
  institution = await createTestInstitution(server);
  admin = institution.admin;
  class8A = await institution.createClass();
  classPath = `/classes/${class8A.id}`;
});

async function createSlot(teacher: TestUser) {
  await server.db.insert(scheduleSlots).values({
    institutionId: institution.id,
    classId: class8A.id,
    teacherId: teacher.id,
    subjectId: 'lgs_math',
    weekday: 1,
    hour: 1,
    startTime: '09:00',
    endTime: '09:40',
    effectiveAt: server.clock.getCurrentTime(),
  });
}

describe('reading', () => {
  test("shows a teacher the class's students and teachers", async () => {
    await institution.createStudent({ classId: class8A.id });
    const teacher = await institution.createTeacher([class8A]);
    expect((await teacher.get(classPath)).body).toMatchObject({
      studentCount: 1,
      students: [{ fullName: 'Elif Yılmaz' }],
      teachers: [{ fullName: 'Murat Erdem' }],
    });
  });

  test('lists only their own classes to a teacher', async () => {
    const teacher = await institution.createTeacher([await institution.createClass({ name: '8-B' })]);
    expect((await teacher.get('/classes')).body.items).toMatchObject([{ name: '8-B' }]);
  });

  test('refuses a teacher who does not teach the class', async () => {
    const teacher = await institution.createTeacher([]);
    expect((await teacher.get(classPath)).status).toBe(403);
  });

  test('omits deactivated users from the roster', async () => {
    const student = await institution.createStudent({ classId: class8A.id });
    const teacher = await institution.createTeacher([class8A]);
    await admin.post('/users/deactivate', { userIds: [student.id, teacher.id] });
    expect((await admin.get(classPath)).body).toMatchObject({ studentCount: 0, students: [], teachers: [] });
  });
});

describe('creating', () => {
  test('stores the class with its teachers and the track of its grade', async () => {
    const teacher = await institution.createTeacher([]);
    const { body } = await admin.post('/classes', { name: '12-A', gradeLevel: 12, teacherIds: [teacher.id] });
    expect((await admin.get(`/classes/${body.id}`)).body).toMatchObject({
      name: '12-A',
      examTrack: 'YKS',
      teacherIds: [teacher.id],
    });
  });

  test('answers a retry with the same class', async () => {
    const newClass = { id: randomUUID(), name: '8-B', gradeLevel: 8 };
    await admin.post('/classes', newClass);
    expect((await admin.post('/classes', newClass)).body).toEqual({ id: newClass.id });
  });

  test('refuses a duplicate name', async () => {
    expect((await admin.post('/classes', { name: '8-A', gradeLevel: 8 })).body.code).toBe('class_name_taken');
  });

  test('treats 10-I and 10-İ as different classes', async () => {
    await admin.post('/classes', { name: '10-I', gradeLevel: 10 });
    expect((await admin.post('/classes', { name: '10-İ', gradeLevel: 10 })).status).toBe(200);
  });
});

describe('teachers', () => {
  test('a removed teacher loses the class on the next request', async () => {
    const teacher = await institution.createTeacher([class8A]);
    await admin.patch(classPath, { teacherIds: [] });
    expect((await teacher.get(classPath)).status).toBe(403);
  });

  test("refuses to remove a teacher who is on the class's schedule", async () => {
    const teacher = await institution.createTeacher([class8A]);
    await createSlot(teacher);
    expect((await admin.patch(classPath, { teacherIds: [] })).body.code).toBe('teacher_has_lessons');
  });

  test('refuses a user who is not a teacher', async () => {
    const student = await institution.createStudent();
    expect((await admin.patch(classPath, { teacherIds: [student.id] })).body.code).toBe(
      'invalid_class_teacher',
    );
  });

  test("refuses another institution's teacher", async () => {
    const teacher = await (await createTestInstitution(server)).createTeacher([]);
    expect((await admin.patch(classPath, { teacherIds: [teacher.id] })).body.code).toBe(
      'invalid_class_teacher',
    );
  });
});

describe('students', () => {
  test("moves students into the class and onto the class's track", async () => {
    const student = await institution.createStudent({ examTrack: 'YKS', studyField: 'SAY' });
    await admin.post(`${classPath}/students`, { studentIds: [student.id] });
    expect((await admin.get(classPath)).body.students).toMatchObject([
      { id: student.id, examTrack: 'LGS', studyField: null },
    ]);
  });

  test('moves nobody if one selected user is not a student', async () => {
    const student = await institution.createStudent();
    await admin.post(`${classPath}/students`, { studentIds: [student.id, admin.id] });
    expect((await admin.get(classPath)).body.students).toEqual([]);
  });

  test("applies the class's new track to its students", async () => {
    await institution.createStudent({ classId: class8A.id });
    await admin.patch(classPath, { gradeLevel: 9, examTrack: 'YKS' });
    expect((await admin.get(classPath)).body.students).toMatchObject([{ examTrack: 'YKS' }]);
  });
});

describe('deleting', () => {
  test('refuses a class that has a student', async () => {
    await institution.createStudent({ classId: class8A.id });
    expect((await admin.delete(classPath)).body.code).toBe('class_not_empty');
  });

  test('deletes a class whose only student is deactivated', async () => {
    const student = await institution.createStudent({ classId: class8A.id });
    await admin.post('/users/deactivate', { userIds: [student.id] });
    await admin.delete(classPath);
    expect((await admin.get('/classes')).body.items).toEqual([]);
  });

  test('deletes an empty class together with its schedule', async () => {
    await createSlot(await institution.createTeacher([class8A]));
    expect((await admin.delete(classPath)).status).toBe(200);
  });

  test("refuses another institution's admin", async () => {
    const { admin: otherAdmin } = await createTestInstitution(server);
    expect((await otherAdmin.delete(classPath)).status).toBe(403);
  });
});
