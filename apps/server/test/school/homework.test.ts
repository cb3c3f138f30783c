import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createTestSchool, listItems } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const HOMEWORK = { title: 'Test 4', details: 'Sayfa 42', dueDate: '2027-01-11' };

async function createSchoolWithHomework() {
  const school = await createTestSchool(server);
  const { body } = await school.teacher.post(`${school.getLessonPath()}/homework`, HOMEWORK);
  const studentPath = `/students/${school.student.id}`;
  return {
    ...school,
    homeworkId: body.id,
    homeworkPath: `/homework/${body.id}`,
    listHomework: () => listItems(school.parent, `${studentPath}/homework`),
    getPendingCount: async () =>
      (await school.student.get(`${studentPath}/home`)).body.school.pendingHomeworkCount,
  };
}

describe('assigning', () => {
  test('lists the homework for the parent', async () => {
    const { listHomework } = await createSchoolWithHomework();
    expect(await listHomework()).toMatchObject([{ ...HOMEWORK, subjectId: 'lgs_math', isDone: false }]);
  });

  test.each([
    ['student', 'Yeni ödev'],
    ['parent', 'Elif: Yeni ödev'],
  ] as const)('notifies the %s', async (role, title) => {
    const school = await createSchoolWithHomework();
    expect(await listItems(school[role], '/notifications')).toMatchObject([
      { kind: 'homework', title, body: 'Matematik · Test 4 · Son gün 11 Ocak' },
    ]);
  });

  test('a retry creates no second homework', async () => {
    const { teacher, homeworkId, getLessonPath, listHomework } = await createSchoolWithHomework();
    await teacher.post(`${getLessonPath()}/homework`, { ...HOMEWORK, id: homeworkId });
    expect(await listHomework()).toHaveLength(1);
  });

  test('a retry sends no second notification', async () => {
    const { teacher, student, homeworkId, getLessonPath } = await createSchoolWithHomework();
    await teacher.post(`${getLessonPath()}/homework`, { ...HOMEWORK, id: homeworkId });
    expect(await listItems(student, '/notifications')).toHaveLength(1);
  });

  test('refuses a due date before the lesson', async () => {
    const { teacher, getLessonPath } = await createTestSchool(server);
    const response = await teacher.post(`${getLessonPath()}/homework`, {
      ...HOMEWORK,
      dueDate: '2027-01-07',
    });
    expect(response.body.code).toBe('due_before_lesson');
  });
});

describe('editing', () => {
  test.each([
    [{ title: 'Test 5' }, 1],
    [{ dueDate: '2027-01-12' }, 2],
  ])('after the change %o the student has %i notifications', async (changes, expectedCount) => {
    const { teacher, student, homeworkPath } = await createSchoolWithHomework();
    expect((await teacher.put(homeworkPath, { ...HOMEWORK, ...changes })).status).toBe(200);
    expect(await listItems(student, '/notifications')).toHaveLength(expectedCount);
  });

  test('deleted homework leaves the list', async () => {
    const { teacher, homeworkPath, listHomework } = await createSchoolWithHomework();
    await teacher.delete(homeworkPath);
    expect(await listHomework()).toEqual([]);
  });

  test('a teacher of another class cannot delete it', async () => {
    const { createTeacher, homeworkPath } = await createSchoolWithHomework();
    expect((await (await createTeacher([])).delete(homeworkPath)).status).toBe(404);
  });
});

describe('completing', () => {
  test('the teacher sees who has done it', async () => {
    const { teacher, student, homeworkPath } = await createSchoolWithHomework();
    await student.put(`${homeworkPath}/completion`, { isDone: true });
    expect((await teacher.get(homeworkPath)).body.doneBy).toEqual([student.id]);
  });

  test.each([
    [[true], 0],
    [[true, false], 1],
  ])('after the ticks %j the pending count is %i', async (ticks, expectedCount) => {
    const { student, homeworkPath, getPendingCount } = await createSchoolWithHomework();
    for (const isDone of ticks) await student.put(`${homeworkPath}/completion`, { isDone });
    expect(await getPendingCount()).toBe(expectedCount);
  });

  test('overdue homework is not pending', async () => {
    const { getPendingCount } = await createSchoolWithHomework();
    server.clock.setCurrentTime('2027-01-11T21:00:00Z');
    expect(await getPendingCount()).toBe(0);
  });

  test('a student who leaves the class before the due date no longer has it', async () => {
    const { createClass, moveStudent, listHomework } = await createSchoolWithHomework();
    await moveStudent((await createClass({ name: '8-B' })).id);
    expect(await listHomework()).toEqual([]);
  });

  test.each(['parent', 'classmate'] as const)(
    "a %s's SQL role cannot mark it done for the student",
    async (role) => {
      const school = await createSchoolWithHomework();
      const insertion = school[role].runSql(sql`
      insert into homework_completions (institution_id, homework_id, student_id)
      values (${school.id}, ${school.homeworkId}, ${school.student.id})`);
      await expect(insertion).rejects.toThrow('row-level security');
    },
  );
});
