import { expect, test } from 'vitest';
import { createGuidedClass, createTaskInput, getProgramPath } from '../support/programFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { guidanceTeacher, createClassStudent, createProgram } = await createGuidedClass(server);

test('answers a week that was never saved with no tasks and version 0', async () => {
  const student = await createClassStudent();
  expect((await student.get(getProgramPath(student))).body).toMatchObject({ version: 0, tasks: [] });
});

test('shows the saved tasks to the student by day, with their author', async () => {
  const { student, path } = await createProgram([
    createTaskInput({ day: '2027-01-09' }),
    createTaskInput({ note: 's. 42' }),
  ]);
  expect((await student.get(path)).body).toMatchObject({
    authorName: 'Selin Aydın',
    tasks: [{ day: '2027-01-08', note: 's. 42', status: 'pending', solved: null }, { day: '2027-01-09' }],
  });
});

test('keeps the status of a task that is moved', async () => {
  const { path, program, tickTask } = await createProgram();
  await tickTask({ solved: 28 });
  const { body } = await guidanceTeacher.put(path, {
    tasks: [{ ...program.tasks[0], day: '2027-01-09' }],
    version: 1,
  });
  expect(body.tasks).toMatchObject([{ day: '2027-01-09', status: 'done', solved: 28 }]);
});

test('keeps the status of an unchanged task that is sent without its id', async () => {
  const { path, tickTask } = await createProgram();
  await tickTask({ solved: 28 });
  const { body } = await guidanceTeacher.put(path, {
    tasks: [createTaskInput({ kind: 'study' }), createTaskInput()],
  });
  expect(body.tasks).toMatchObject([{ status: 'pending' }, { status: 'done', solved: 28 }]);
});

test('adds a second copy of a done task as pending', async () => {
  const { path, tickTask } = await createProgram();
  await tickTask();
  const { body } = await guidanceTeacher.put(path, { tasks: [createTaskInput(), createTaskInput()] });
  expect(body.tasks).toMatchObject([{ status: 'done' }, { status: 'pending' }]);
});

test('matches a stored task by id before an equal task without one', async () => {
  const { path, program, tickTask } = await createProgram();
  await tickTask();
  const { body } = await guidanceTeacher.put(path, { tasks: [createTaskInput(), program.tasks[0]] });
  expect(body.tasks).toMatchObject([{ status: 'pending' }, { status: 'done' }]);
});

test("ignores a status and a solved count in the teacher's save", async () => {
  const { program } = await createProgram([createTaskInput({ topicId: null, status: 'done', solved: 5 })]);
  expect(program.tasks).toMatchObject([{ status: 'pending', solved: null }]);
});

test('saves a task with an id of the client as a new task', async () => {
  const { program } = await createProgram([createTaskInput({ id: 'task-1' })]);
  expect(program.tasks).toHaveLength(1);
});

test('removes a done task that the save omits', async () => {
  const { path, tickTask } = await createProgram();
  await tickTask();
  expect((await guidanceTeacher.put(path, { tasks: [] })).body.tasks).toEqual([]);
});

test('accepts one of two concurrent edits of a version', async () => {
  const { path } = await createProgram();
  const responses = await Promise.all(
    [10, 20].map((targetQuestions) =>
      guidanceTeacher.put(path, { tasks: [createTaskInput({ targetQuestions })], version: 1 }),
    ),
  );
  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

test('answers a retried save with the unchanged program', async () => {
  const { path, program } = await createProgram();
  expect((await guidanceTeacher.put(path, { tasks: [createTaskInput()], version: 0 })).body).toEqual(program);
});

test("replaces another student's week with pending copies", async () => {
  const source = await createProgram([createTaskInput({ targetQuestions: 55 })]);
  const target = await createProgram();
  await source.tickTask();
  await guidanceTeacher.put(source.path, {
    tasks: source.program.tasks,
    copyStudentIds: [target.student.id],
  });
  expect((await target.student.get(target.path)).body.tasks).toMatchObject([
    { targetQuestions: 55, status: 'pending' },
  ]);
});

test("keeps the status of another student's task that a copy leaves unchanged", async () => {
  const source = await createProgram([createTaskInput(), createTaskInput({ day: '2027-01-09' })]);
  const target = await createProgram();
  await target.tickTask();
  await guidanceTeacher.put(source.path, {
    tasks: source.program.tasks,
    copyStudentIds: [target.student.id],
  });
  expect(await target.getFirstTask()).toMatchObject({ status: 'done' });
});

test("does not change another student's task whose id the save names", async () => {
  const { path } = await createProgram();
  const other = await createProgram();
  await guidanceTeacher.put(path, { tasks: [{ ...other.program.tasks[0], targetQuestions: 5 }] });
  expect(await other.getFirstTask()).toMatchObject({ targetQuestions: 30 });
});

test.each([
  { fields: { day: '2027-01-11' }, code: 'day_outside_week' },
  { fields: { topicId: 'missing' }, code: 'unknown_topic' },
  { fields: { subjectId: 'lgs_science', topicId: 'lgs_math_square_roots' }, code: 'invalid_reference' },
  { fields: { targetQuestions: -1 }, code: 'invalid_input' },
])('refuses a task with $fields', async ({ fields, code }) => {
  const response = await guidanceTeacher.put(getProgramPath(await createClassStudent()), {
    tasks: [createTaskInput(fields)],
  });
  expect(response).toMatchObject({ status: 400, body: { code } });
});

test.each(['2027-01-05', 'monday'])('refuses the weekStart %s', async (weekStart) => {
  const student = await createClassStudent();
  expect((await student.get(`/students/${student.id}/programs/${weekStart}`)).status).toBe(400);
});
