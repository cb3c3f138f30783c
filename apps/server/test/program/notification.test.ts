import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createGuidedClass, createTaskInput } from '../support/programFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { guidanceTeacher, createParent, createProgram } = await createGuidedClass(server);
const NOTIFICATIONS_QUERY = sql`select kind, title, body from notifications`;

test('notifies the student of a new program', async () => {
  const { student } = await createProgram();
  expect(await student.runSql(NOTIFICATIONS_QUERY)).toEqual([
    { kind: 'program', title: 'Haftalık program hazır', body: '4 Ocak haftası' },
  ]);
});

test("names the child in a parent's notification of an edit", async () => {
  const { student, path } = await createProgram();
  const parent = await createParent([student], { locale: 'en' });
  await guidanceTeacher.put(path, { tasks: [createTaskInput({ targetQuestions: 50 })] });
  expect(await parent.runSql(NOTIFICATIONS_QUERY)).toEqual([
    { kind: 'program', title: 'The weekly program was updated', body: 'Elif Yılmaz · Week of 4 January' },
  ]);
});

test('does not notify again for a retried save', async () => {
  const { student, path } = await createProgram();
  await guidanceTeacher.put(path, { tasks: [createTaskInput()] });
  expect(await student.runSql(NOTIFICATIONS_QUERY)).toHaveLength(1);
});
