import { expect, test } from 'vitest';
import { createGuidedClass, createTaskInput } from '../support/programFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { guidanceTeacher, createProgram } = await createGuidedClass(server);

test('stores the status and the solved count', async () => {
  const { tickTask, getFirstTask } = await createProgram();
  await tickTask({ solved: 32 });
  expect(await getFirstTask()).toMatchObject({ status: 'done', solved: 32 });
});

test('answers a replayed tick with the newer state that it did not overwrite', async () => {
  const { tickTask } = await createProgram();
  await tickTask({ status: 'pending', changedAt: '2027-01-08T08:30:00Z' });
  expect((await tickTask({ status: 'done', changedAt: '2027-01-08T08:00:00Z' })).body.status).toBe('pending');
});

test('applies the later request when changedAt is equal', async () => {
  const { tickTask } = await createProgram();
  await tickTask({ solved: 1 });
  expect((await tickTask({ solved: 2 })).body.solved).toBe(2);
});

test("clamps a future changedAt to the server's time", async () => {
  const { tickTask } = await createProgram();
  expect((await tickTask({ changedAt: '2030-01-01T00:00:00Z' })).body.changedAt).toBe(
    '2027-01-08T09:00:00.000Z',
  );
});

test.each([
  { time: '2027-01-08T23:59:59+03:00', status: 'pending' },
  { time: '2027-01-09T00:00:00+03:00', status: 'missed' },
])('a task of 8 January is $status at $time', async ({ time, status }) => {
  server.clock.setCurrentTime(time);
  const { getFirstTask } = await createProgram();
  expect(await getFirstTask()).toMatchObject({ status });
});

test.each([
  { time: '2027-01-10T23:59:59+03:00', weekStart: '2027-01-04' },
  { time: '2027-01-11T00:00:00+03:00', weekStart: '2027-01-11' },
])('the home screen has the week of $weekStart at $time', async ({ time, weekStart }) => {
  server.clock.setCurrentTime(time);
  const { student } = await createProgram();
  expect((await student.get(`/students/${student.id}/home`)).body.program.week).toMatchObject({ weekStart });
});

test('lets a missed task be ticked', async () => {
  const { tickTask } = await createProgram([createTaskInput({ day: '2027-01-04' })]);
  expect((await tickTask()).body.status).toBe('done');
});

test('answers 404 for a task that the teacher removed', async () => {
  const { path, tickTask } = await createProgram();
  await guidanceTeacher.put(path, { tasks: [] });
  expect((await tickTask()).status).toBe(404);
});

test("lists the completion of each of a class's students", async () => {
  const institution = await createGuidedClass(server);
  const classId = institution.guidedClass.id;
  const days = ['2027-01-06', '2027-01-07', '2027-01-08'];
  const { tickTask } = await institution.createProgram(days.map((day) => createTaskInput({ day })));
  await tickTask();
  await institution.createStudent({ classId, fullName: 'Zeynep Ak' });
  expect((await institution.admin.get(`/classes/${classId}/programs/2027-01-04`)).body.items).toMatchObject([
    { fullName: 'Elif Yılmaz', taskCount: 3, doneCount: 1, missedCount: 1 },
    { fullName: 'Zeynep Ak', taskCount: 0, doneCount: 0, missedCount: 0 },
  ]);
});
