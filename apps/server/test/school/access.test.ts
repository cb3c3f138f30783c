import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createTestSchool } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe("a parent's SQL role", () => {
  test('reads no unapproved mark', async () => {
    const { parent, submitMark } = await createTestSchool(server);
    await submitMark('absent');
    expect(await parent.runSql(sql`select mark from attendance_entries`)).toEqual([]);
  });

  test('reads no unapproved batch', async () => {
    const { parent, submitMark } = await createTestSchool(server);
    await submitMark('absent');
    expect(await parent.runSql(sql`select status from attendance_batches`)).toEqual([]);
  });

  test("reads no classmate's mark", async () => {
    const { parent, student, createApprovedMark } = await createTestSchool(server);
    await createApprovedMark('absent');
    expect(await parent.runSql(sql`select student_id from attendance_entries`)).toEqual([
      { student_id: student.id },
    ]);
  });

  test('lists no class members', async () => {
    const { parent, schoolClass } = await createTestSchool(server);
    expect(
      await parent.runSql(sql`select * from app.list_class_members(${schoolClass.id}, '2027-01-08')`),
    ).toEqual([]);
  });
});

describe("a teacher's SQL role", () => {
  test('cannot approve', async () => {
    const { teacher, submitMark } = await createTestSchool(server);
    await submitMark('absent');
    await expect(teacher.runSql(sql`update attendance_batches set status = 'approved'`)).rejects.toThrow(
      'row-level security',
    );
  });

  test('cannot excuse', async () => {
    const { teacher, submitMark } = await createTestSchool(server);
    await submitMark('absent');
    await expect(teacher.runSql(sql`update attendance_entries set mark = 'excused'`)).rejects.toThrow(
      'row-level security',
    );
  });

  test('cannot reopen an approved batch', async () => {
    const { teacher, createApprovedMark } = await createTestSchool(server);
    await createApprovedMark('absent');
    expect(
      await teacher.runSql(sql`update attendance_batches set status = 'submitted' returning status`),
    ).toEqual([]);
  });

  test("reads no other class's marks", async () => {
    const { createTeacher, createApprovedMark } = await createTestSchool(server);
    await createApprovedMark('absent');
    const teacher = await createTeacher([]);
    expect(await teacher.runSql(sql`select mark from attendance_entries`)).toEqual([]);
  });

  test('cannot change the schedule', async () => {
    const { teacher } = await createTestSchool(server);
    expect(await teacher.runSql(sql`delete from schedule_slots returning id`)).toEqual([]);
  });
});

test.each(['student', 'parent', 'teacher'] as const)(
  "a %s's SQL role cannot change an approved mark",
  async (role) => {
    const school = await createTestSchool(server);
    await school.createApprovedMark('absent');
    await school[role].runSql(sql`update attendance_entries set mark = 'present'`);
    expect(await school.listAbsences()).toMatchObject([{ mark: 'absent' }]);
  },
);

test("a student's SQL role cannot change a submitted mark", async () => {
  const { student, submitMark, approveBatch, listAbsences } = await createTestSchool(server);
  const { body: batch } = await submitMark('absent');
  await student.runSql(sql`update attendance_entries set mark = 'present'`);
  await approveBatch(batch);
  expect(await listAbsences()).toMatchObject([{ mark: 'absent' }]);
});

test.each(['absences', 'absence-totals', 'covered-topics', 'homework'])(
  "a parent gets 403 for a classmate's %s",
  async (resource) => {
    const { parent, classmate } = await createTestSchool(server);
    expect((await parent.get(`/students/${classmate.id}/${resource}`)).status).toBe(403);
  },
);

test('attendance stays when its teacher is erased', async () => {
  const { teacher, createApprovedMark, listAbsences } = await createTestSchool(server);
  await createApprovedMark('absent');
  await server.db.execute(sql`delete from users where id = ${teacher.id}`);
  expect(await listAbsences()).toHaveLength(1);
});
