import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { createTestInstitution, type TestUser } from './peopleFactories';
import type { TestServer } from './testServer';

export const TODAY = '2027-01-08';
export const LAST_FRIDAY = '2027-01-01';
export const FOURTH_HOUR = { hour: 4, start: '11:30', end: '12:10' };

/** Class 8-A with two students, a parent and a teacher, who has mathematics in Friday's third hour. */
export async function createTestSchool(server: TestServer, settings = {}) {
  const institution = await createTestInstitution(server, settings);
  const { admin } = institution;
  const schoolClass = await institution.createClass();
  const student = await institution.createStudent({ classId: schoolClass.id });
  const classmate = await institution.createStudent({ classId: schoolClass.id, fullName: 'Berk Çelik' });
  const parent = await institution.createParent([student], { phone: '+905001112233' });
  const teacher = await institution.createTeacher([]);
  const slotFields = {
    classId: schoolClass.id,
    teacherId: teacher.id,
    subjectId: 'lgs_math',
    weekday: 5,
    hour: 3,
    start: '10:40',
    end: '11:20',
  };

  async function createSlot(fields = {}) {
    const response = await admin.post('/schedule-slots', { ...slotFields, ...fields });
    expect(response).toMatchObject({ status: 200 });
    return String(response.body.id);
  }

  const slotId = await createSlot();
  const getLessonPath = (lesson: { slotId?: string; date?: string } = {}) =>
    `/schedule-slots/${lesson.slotId ?? slotId}/lessons/${lesson.date ?? TODAY}`;

  /** Submits the lesson's attendance as the teacher, with `mark` for the student. */
  const submitMark = (mark: string, lesson = {}) =>
    teacher.put(`${getLessonPath(lesson)}/attendance`, { entries: [{ studentId: student.id, mark }] });

  const approveBatch = ({ id, version }: { id: string; version: number }) =>
    admin.post(`/attendance-batches/${id}/approve`, { version });

  async function createApprovedMark(mark: string, lesson = {}) {
    const response = await approveBatch((await submitMark(mark, lesson)).body);
    expect(response).toMatchObject({ status: 200 });
    return response.body;
  }

  return {
    ...institution,
    schoolClass,
    student,
    classmate,
    parent,
    teacher,
    slotId,
    slotFields,
    createSlot,
    getLessonPath,
    submitMark,
    approveBatch,
    createApprovedMark,
    listAbsences: () => listItems(parent, `/students/${student.id}/absences`),
    moveStudent: (classId: string) =>
      admin.runSql(sql`update users set class_id = ${classId} where id = ${student.id}`),
  };
}

export async function listItems(user: TestUser, path: string) {
  const response = await user.get(path);
  expect(response).toMatchObject({ status: 200 });
  return response.body.items;
}
