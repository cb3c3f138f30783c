import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/schema/people';
import { taskProgress } from '../../src/db/schema/program';
import { createGuidedClass, createTaskInput, getProgramPath } from '../support/programFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const institution = await createGuidedClass(server);
const { admin, guidanceTeacher, guidedClass, createProgram } = institution;
const { student, path, program, tickTask } = await createProgram();
const parent = await institution.createParent([student]);
const teacher = await institution.createTeacher([guidedClass]);
const otherStudent = await institution.createStudent();
const otherAdmin = (await createGuidedClass(server)).admin;
const USERS = { admin, guidanceTeacher, otherAdmin, otherStudent, parent, student, teacher };

test('acceptance check 7: a teacher without the guidance flag cannot save a program', async () => {
  expect((await teacher.put(path, { tasks: [createTaskInput()] })).status).toBe(403);
});

test.each(['admin', 'parent', 'student'])('the %s cannot save a program', async (userName) => {
  expect((await USERS[userName].put(path, { tasks: [] })).status).toBe(403);
});

test('a guidance teacher cannot save for a student outside their classes', async () => {
  expect((await guidanceTeacher.put(getProgramPath(otherStudent), { tasks: [] })).status).toBe(403);
});

test('a guidance teacher cannot copy to a student outside their classes', async () => {
  expect(
    (await guidanceTeacher.put(path, { tasks: program.tasks, copyStudentIds: [otherStudent.id] })).status,
  ).toBe(403);
});

test.each(['admin', 'parent', 'teacher'])('the %s reads the program', async (userName) => {
  expect((await USERS[userName].get(path)).body.tasks).toHaveLength(1);
});

test.each([
  { userName: 'parent', status: 403 },
  { userName: 'guidanceTeacher', status: 403 },
  { userName: 'otherStudent', status: 404 },
])('a tick by the $userName answers $status', async ({ userName, status }) => {
  expect((await tickTask({}, USERS[userName])).status).toBe(status);
});

test.each(['otherStudent', 'otherAdmin'])('the database shows the %s no tasks', async (userName) => {
  expect(await USERS[userName].runSql(sql`select id from program_tasks`)).toEqual([]);
});

test.each(['admin', 'parent', 'student', 'teacher'])(
  'the database refuses a program from the %s',
  async (userName) => {
    const statement = sql`insert into study_programs (institution_id, student_id, week_start)
    values (${institution.id}, ${student.id}, '2027-01-11')`;
    await expect(USERS[userName].runSql(statement)).rejects.toThrow('row-level security');
  },
);

test.each(['admin', 'parent', 'student', 'teacher'])(
  'the database lets the %s change no target',
  async (userName) => {
    expect(
      await USERS[userName].runSql(sql`update program_tasks set target_questions = 1 returning id`),
    ).toEqual([]);
  },
);

test.each(['guidanceTeacher', 'parent', 'otherStudent'])(
  'the database refuses a tick from the %s',
  async (userName) => {
    const statement = sql`insert into task_progress (task_id, institution_id, student_id, status, changed_at)
    values (${program.tasks[0].id}, ${institution.id}, ${student.id}, 'done', '2027-01-08')`;
    await expect(USERS[userName].runSql(statement)).rejects.toThrow('row-level security');
  },
);

test('erasing a student erases their ticks', async () => {
  const erased = await createProgram();
  await erased.tickTask();
  await server.db.delete(users).where(eq(users.id, erased.student.id));
  expect(await server.db.$count(taskProgress, eq(taskProgress.studentId, erased.student.id))).toBe(0);
});

test('erasing the author keeps the program', async () => {
  const otherInstitution = await createGuidedClass(server);
  const kept = await otherInstitution.createProgram();
  await server.db.delete(users).where(eq(users.id, otherInstitution.guidanceTeacher.id));
  expect((await kept.student.get(kept.path)).body).toMatchObject({
    authorId: null,
    tasks: [{ targetQuestions: 30 }],
  });
});
