import { createTestInstitution } from './peopleFactories';
import type { TestServer } from './testServer';

/** A task on the test clock's day, Friday of the week of 4 January. */
export function createTaskInput(fields = {}) {
  return { day: '2027-01-08', subjectId: 'lgs_math', kind: 'questions', targetQuestions: 30, ...fields };
}

export function getProgramPath(student: { id: string }) {
  return `/students/${student.id}/programs/2027-01-04`;
}

/** An institution with one class and its guidance teacher. */
export async function createGuidedClass(server: TestServer) {
  const institution = await createTestInstitution(server);
  const guidedClass = await institution.createClass();
  const guidanceTeacher = await institution.createTeacher([guidedClass], {
    isGuidance: true,
    fullName: 'Selin Aydın',
  });
  const createClassStudent = () => institution.createStudent({ classId: guidedClass.id });

  /** Saves `tasks` for a new student of the class. */
  async function createProgram(tasks = [createTaskInput()]) {
    const student = await createClassStudent();
    const path = getProgramPath(student);
    const { body: program } = await guidanceTeacher.put(path, { tasks });
    const tickTask = (fields = {}, user = student) =>
      user.patch(`/program-tasks/${program.tasks[0].id}`, {
        status: 'done',
        solved: null,
        changedAt: '2027-01-08T08:00:00Z',
        ...fields,
      });
    const getFirstTask = async () => (await student.get(path)).body.tasks[0];
    return { student, path, program, tickTask, getFirstTask };
  }

  return { ...institution, guidedClass, guidanceTeacher, createClassStudent, createProgram };
}
