import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import type { TestUser } from '../support/peopleFactories';
import { createTestSchool, FOURTH_HOUR, LAST_FRIDAY, TODAY } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function listRosterNames(teacher: TestUser, lessonPath: string) {
  return (await teacher.get(lessonPath)).body.roster.map(({ fullName }) => fullName);
}

describe('submitting', () => {
  test('the roster starts as all present', async () => {
    const { teacher, getLessonPath } = await createTestSchool(server);
    expect((await teacher.get(getLessonPath())).body.roster).toMatchObject([
      { fullName: 'Berk Çelik', mark: 'present' },
      { fullName: 'Elif Yılmaz', mark: 'present' },
    ]);
  });

  test.each([
    ['2027-01-15', 'future_lesson'],
    ['2027-01-07', 'wrong_weekday'],
  ])('refuses the date %s with %s', async (date, code) => {
    const { submitMark } = await createTestSchool(server);
    expect(await submitMark('absent', { date })).toMatchObject({ status: 400, body: { code } });
  });

  test('a day begins at midnight in Turkey', async () => {
    const { submitMark } = await createTestSchool(server);
    server.clock.setCurrentTime('2027-01-14T21:00:00Z');
    expect((await submitMark('absent', { date: '2027-01-15' })).status).toBe(200);
  });

  test('refuses a student who is not on the roster', async () => {
    const { teacher, createStudent, getLessonPath } = await createTestSchool(server);
    const entries = [{ studentId: (await createStudent()).id, mark: 'absent' }];
    expect((await teacher.put(`${getLessonPath()}/attendance`, { entries })).body.code).toBe('not_on_roster');
  });

  test('a retry keeps the version', async () => {
    const { submitMark } = await createTestSchool(server);
    await submitMark('absent');
    expect((await submitMark('absent')).body).toMatchObject({ status: 'submitted', version: 1 });
  });

  test('concurrent submissions share one batch', async () => {
    const { submitMark } = await createTestSchool(server);
    const responses = await Promise.all([submitMark('absent'), submitMark('late')]);
    expect(responses.map(({ body }) => body.version).sort()).toEqual([1, 2]);
  });

  test('a teacher cannot change an approved batch', async () => {
    const { createApprovedMark, submitMark } = await createTestSchool(server);
    await createApprovedMark('absent');
    expect(await submitMark('present')).toMatchObject({ status: 409, body: { code: 'batch_approved' } });
  });

  test('another teacher of the class can take it', async () => {
    const { schoolClass, createTeacher, getLessonPath } = await createTestSchool(server);
    const teacher = await createTeacher([schoolClass]);
    expect((await teacher.put(`${getLessonPath()}/attendance`, { entries: [] })).status).toBe(200);
  });

  test('an admin can take it', async () => {
    const { admin, getLessonPath } = await createTestSchool(server);
    expect((await admin.put(`${getLessonPath()}/attendance`, { entries: [] })).status).toBe(200);
  });

  test('a teacher of another class cannot take it', async () => {
    const { createTeacher, getLessonPath } = await createTestSchool(server);
    const teacher = await createTeacher([]);
    expect((await teacher.put(`${getLessonPath()}/attendance`, { entries: [] })).status).toBe(403);
  });

  test("the next lesson offers the previous hour's marks", async () => {
    const { teacher, student, createSlot, submitMark, getLessonPath } = await createTestSchool(server);
    await submitMark('absent');
    const { body } = await teacher.get(getLessonPath({ slotId: await createSlot(FOURTH_HOUR) }));
    expect(body.previousHour.entries).toContainEqual({ studentId: student.id, mark: 'absent' });
  });
});

describe('a student who changed class', () => {
  test.each([
    [LAST_FRIDAY, ['Berk Çelik', 'Elif Yılmaz']],
    [TODAY, ['Berk Çelik']],
  ])("the old class's roster of %s is %j", async (date, expectedNames) => {
    const { teacher, createClass, moveStudent, getLessonPath } = await createTestSchool(server);
    await moveStudent((await createClass({ name: '8-B' })).id);
    expect(await listRosterNames(teacher, getLessonPath({ date }))).toEqual(expectedNames);
  });

  test.each([
    [LAST_FRIDAY, []],
    [TODAY, ['Elif Yılmaz']],
  ])("the new class's roster of %s is %j", async (date, expectedNames) => {
    const { teacher, createClass, createSlot, moveStudent, getLessonPath } = await createTestSchool(server);
    const newClass = await createClass({ name: '8-B' });
    const slotId = await createSlot({ ...FOURTH_HOUR, classId: newClass.id });
    await moveStudent(newClass.id);
    expect(await listRosterNames(teacher, getLessonPath({ slotId, date }))).toEqual(expectedNames);
  });

  test("can be marked absent in the old class's earlier lesson", async () => {
    const { createClass, moveStudent, createApprovedMark, listAbsences } = await createTestSchool(server);
    await moveStudent((await createClass({ name: '8-B' })).id);
    await createApprovedMark('absent', { date: LAST_FRIDAY });
    expect(await listAbsences()).toMatchObject([{ date: LAST_FRIDAY }]);
  });

  test('keeps their absences when the old class is deleted', async () => {
    const school = await createTestSchool(server);
    await school.createApprovedMark('absent');
    await school.admin.runSql(sql`update users set class_id = null`);
    await school.admin.runSql(sql`delete from classes`);
    expect(await school.listAbsences()).toMatchObject([{ date: TODAY }]);
  });
});

describe('the roster', () => {
  test('omits a deactivated student', async () => {
    const { admin, teacher, student, getLessonPath } = await createTestSchool(server);
    await admin.runSql(
      sql`update users set deactivated_at = app.get_request_time() where id = ${student.id}`,
    );
    expect(await listRosterNames(teacher, getLessonPath())).toEqual(['Berk Çelik']);
  });

  test('omits a student who was added after the submission', async () => {
    const { teacher, schoolClass, createStudent, submitMark, getLessonPath } = await createTestSchool(server);
    await submitMark('absent');
    await createStudent({ classId: schoolClass.id, fullName: 'Ada Kaya' });
    expect(await listRosterNames(teacher, getLessonPath())).toEqual(['Berk Çelik', 'Elif Yılmaz']);
  });
});
