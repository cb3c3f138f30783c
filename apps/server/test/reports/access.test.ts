import { describe, expect, test } from 'vitest';
import { createCompleteSubjects, createExam, saveResult } from '../support/examFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { createTestSchool } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, teacher, parent, student, classmate, schoolClass, createTeacher, createStudent } =
  await createTestSchool(server);
const { admin: foreignAdmin } = await createTestInstitution(server);
const otherTeacher = await createTeacher([]);
const examId = await createExam(admin);
await saveResult(admin, examId, student, { subjects: createCompleteSubjects(10) });
await createStudent({ classId: schoolClass.id, activatedAt: null });

const USERS = { admin, teacher, parent, student, classmate, otherTeacher, foreignAdmin };
const STAFF = ['admin', 'teacher'];
const STAFF_AND_FAMILY = [...STAFF, 'parent', 'student'];

describe.each([
  ['a result', 'get', `/students/${student.id}/results/${examId}/pdf`, STAFF_AND_FAMILY],
  ['a progress report', 'get', `/students/${student.id}/progress/pdf?examType=LGS`, STAFF_AND_FAMILY],
  ['class results', 'get', `/classes/${schoolClass.id}/results/${examId}/pdf`, STAFF],
  ['class progress reports', 'get', `/classes/${schoolClass.id}/progress/pdf?examType=LGS`, STAFF],
  ['invite slips', 'post', `/classes/${schoolClass.id}/invite-slips`, ['admin']],
])('%s', (_, method, path, allowedNames) => {
  test.each(allowedNames)('%s gets a PDF', async (userName) => {
    expect((await USERS[userName][method](path)).headers['content-type']).toBe('application/pdf');
  });

  test.each(Object.keys(USERS).filter((name) => !allowedNames.includes(name)))(
    '%s gets 403',
    async (userName) => {
      expect((await USERS[userName][method](path)).status).toBe(403);
    },
  );
});
