import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createTestSchool, FOURTH_HOUR, listItems, TODAY } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('creating a slot', () => {
  test('adds the teacher to the class', async () => {
    const { admin, teacher, schoolClass } = await createTestSchool(server);
    expect((await admin.get(`/classes/${schoolClass.id}`)).body.teacherIds).toEqual([teacher.id]);
  });

  test('a retry makes no duplicate', async () => {
    const { admin, schoolClass, createSlot } = await createTestSchool(server);
    const fields = { ...FOURTH_HOUR, id: randomUUID() };
    await createSlot(fields);
    await createSlot(fields);
    expect((await admin.get(`/classes/${schoolClass.id}/schedule`)).body.slots).toHaveLength(2);
  });

  test.each([
    { weekday: 8 },
    { hour: 0 },
    { hour: 11 },
    { end: '10:40' },
    { start: '9:00' },
    { subjectId: 'music' },
  ])('refuses %o', async (fields) => {
    const { admin, slotFields } = await createTestSchool(server);
    const response = await admin.post('/schedule-slots', { ...slotFields, weekday: 1, ...fields });
    expect(response.body.code).toBe('invalid_input');
  });

  test('refuses a user who is not a teacher', async () => {
    const { admin, parent, slotFields } = await createTestSchool(server);
    const response = await admin.post('/schedule-slots', { ...slotFields, weekday: 1, teacherId: parent.id });
    expect(response.body.code).toBe('invalid_reference');
  });

  test("refuses another institution's teacher", async () => {
    const { admin, slotFields } = await createTestSchool(server);
    const { teacher } = await createTestSchool(server);
    const response = await admin.post('/schedule-slots', {
      ...slotFields,
      weekday: 1,
      teacherId: teacher.id,
    });
    expect(response.body.code).toBe('invalid_reference');
  });
});

describe('clashes', () => {
  test("a teacher's clash names the other lesson", async () => {
    const { admin, slotFields, createClass } = await createTestSchool(server);
    const otherClass = await createClass({ name: '8-B' });
    expect(await admin.post('/schedule-slots', { ...slotFields, classId: otherClass.id })).toMatchObject({
      status: 409,
      body: {
        code: 'teacher_clash',
        details: { className: '8-A', subjectId: 'lgs_math', hour: 3, start: '10:40' },
      },
    });
  });

  test('overlapping times clash in different hours', async () => {
    const { admin, slotFields, createTeacher } = await createTestSchool(server);
    const teacher = await createTeacher([]);
    const fields = { ...slotFields, teacherId: teacher.id, hour: 4, start: '11:10', end: '11:50' };
    expect((await admin.post('/schedule-slots', fields)).body.code).toBe('class_clash');
  });

  test('a lesson can start when the previous one ends', async () => {
    const { admin, slotFields } = await createTestSchool(server);
    const response = await admin.post('/schedule-slots', {
      ...slotFields,
      hour: 4,
      start: '11:20',
      end: '12:00',
    });
    expect(response.status).toBe(200);
  });

  test('one of two concurrent slots is refused', async () => {
    const { admin, slotFields } = await createTestSchool(server);
    const responses = await Promise.all(
      [1, 2].map((hour) => admin.post('/schedule-slots', { ...slotFields, weekday: 1, hour })),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test('the database refuses overlapping times', async () => {
    const { admin, createSlot } = await createTestSchool(server);
    await createSlot(FOURTH_HOUR);
    await expect(
      admin.runSql(sql`update schedule_slots set start_time = '11:00' where hour = 4`),
    ).rejects.toThrow('exclusion constraint');
  });
});

describe("an hour's times", () => {
  test('are offered to a class that has no slots', async () => {
    const { admin, createClass } = await createTestSchool(server);
    const otherClass = await createClass({ name: '8-B' });
    const { body } = await admin.get(`/classes/${otherClass.id}/schedule`);
    expect(body.hourTimes).toEqual([{ hour: 3, start: '10:40', end: '11:20' }]);
  });

  test('change on every day at once', async () => {
    const { admin, schoolClass, slotId, slotFields, createSlot } = await createTestSchool(server);
    await createSlot({ weekday: 1 });
    await admin.put(`/schedule-slots/${slotId}`, { ...slotFields, start: '10:45', appliesTimesToWeek: true });
    const { body } = await admin.get(`/classes/${schoolClass.id}/schedule`);
    expect(body.slots).toMatchObject([{ start: '10:45' }, { start: '10:45' }]);
  });
});

describe('past lessons', () => {
  test('keep their subject when the slot changes', async () => {
    const { admin, slotId, slotFields, createApprovedMark, listAbsences } = await createTestSchool(server);
    await createApprovedMark('absent');
    await admin.put(`/schedule-slots/${slotId}`, { ...slotFields, subjectId: 'lgs_science' });
    expect(await listAbsences()).toMatchObject([{ subjectId: 'lgs_math' }]);
  });

  test('keep their absences when the slot is deleted', async () => {
    const { admin, slotId, createApprovedMark, listAbsences } = await createTestSchool(server);
    await createApprovedMark('absent');
    await admin.delete(`/schedule-slots/${slotId}`);
    expect(await listAbsences()).toMatchObject([{ date: TODAY, hour: 3 }]);
  });

  test.each([
    ['2027-01-15', 'lgs_math'],
    ['2027-01-22', 'lgs_science'],
  ])('after a change on 16 January, the unrecorded lesson of %s is %s', async (date, subjectId) => {
    const { admin, teacher, slotId, slotFields } = await createTestSchool(server);
    server.clock.setCurrentTime('2027-01-16T09:00:00Z');
    await admin.put(`/schedule-slots/${slotId}`, { ...slotFields, subjectId: 'lgs_science' });
    expect(await listItems(teacher, `/lessons?startDate=${date}`)).toMatchObject([{ subjectId }]);
  });

  test('accept attendance after the slot is deleted', async () => {
    const { admin, slotId, submitMark } = await createTestSchool(server);
    server.clock.setCurrentTime('2027-01-16T09:00:00Z');
    await admin.delete(`/schedule-slots/${slotId}`);
    expect((await submitMark('absent', { date: '2027-01-15' })).status).toBe(200);
  });
});

describe('reading a schedule', () => {
  test("a parent sees the teacher's name", async () => {
    const { parent, schoolClass } = await createTestSchool(server);
    const { body } = await parent.get(`/classes/${schoolClass.id}/schedule`);
    expect(body.slots).toMatchObject([{ weekday: 5, hour: 3, teacherName: 'Murat Erdem' }]);
  });

  test("a student cannot read another class's", async () => {
    const { student, createClass } = await createTestSchool(server);
    const otherClass = await createClass({ name: '8-B' });
    expect((await student.get(`/classes/${otherClass.id}/schedule`)).status).toBe(403);
  });
});
