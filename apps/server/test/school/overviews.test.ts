import { describe, expect, test } from 'vitest';
import { createTestSchool, FOURTH_HOUR, LAST_FRIDAY, listItems } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('absence totals', () => {
  test('count late and excused marks apart', async () => {
    const { parent, student, createApprovedMark } = await createTestSchool(server);
    await createApprovedMark('absent');
    await createApprovedMark('late', { date: LAST_FRIDAY });
    expect(await listItems(parent, `/students/${student.id}/absence-totals`)).toMatchObject([
      { termName: '2026–2027 1. dönem', absentCount: 1, lateCount: 1, excusedCount: 0 },
    ]);
  });

  test('Parent Home counts the current term only', async () => {
    const { parent, student, createApprovedMark } = await createTestSchool(server);
    await createApprovedMark('absent');
    server.clock.setCurrentTime('2027-02-05T09:00:00Z');
    await createApprovedMark('absent', { date: '2027-02-05' });
    expect((await parent.get(`/students/${student.id}/home`)).body.school.absentCount).toBe(1);
  });
});

describe('for the teacher', () => {
  test('Home lists a past lesson without attendance', async () => {
    const { teacher } = await createTestSchool(server);
    server.clock.setCurrentTime('2027-01-16T09:00:00Z');
    expect((await teacher.get('/teacher/home')).body.school.missingLessons).toMatchObject([
      { date: '2027-01-15' },
    ]);
  });

  test("a new slot's earlier lesson of this week is listed, but not as missing", async () => {
    const { teacher, createSlot } = await createTestSchool(server);
    await createSlot({ weekday: 1 });
    expect(await listItems(teacher, '/lessons?startDate=2027-01-04')).toMatchObject([
      { isAttendanceMissing: false },
    ]);
  });

  test("the week omits a colleague's lessons", async () => {
    const { schoolClass, createTeacher, submitMark } = await createTestSchool(server);
    await submitMark('absent');
    const colleague = await createTeacher([schoolClass]);
    expect(await listItems(colleague, '/lessons?startDate=2027-01-04&dayCount=7')).toEqual([]);
  });
});

describe('for the admin', () => {
  test('Home counts pending batches and the started lessons without attendance', async () => {
    const { admin, createSlot, submitMark } = await createTestSchool(server);
    await createSlot(FOURTH_HOUR);
    await createSlot({ hour: 5, start: '13:00', end: '13:40' });
    await submitMark('absent');
    expect((await admin.get('/admin/home')).body.school).toEqual({
      pendingBatchCount: 1,
      pendingAbsentCount: 1,
      missingLessonCount: 1,
    });
  });

  test('a pending batch names the students who were not present', async () => {
    const { admin, submitMark } = await createTestSchool(server);
    await submitMark('late');
    expect(await listItems(admin, '/attendance-batches')).toMatchObject([
      {
        className: '8-A',
        teacherName: 'Murat Erdem',
        studentCount: 2,
        absences: [{ fullName: 'Elif Yılmaz', mark: 'late' }],
      },
    ]);
  });

  test.each([
    ['YILMAZ', 1],
    ['berk', 0],
  ])('a search for the absences of %s finds %i batches', async (search, expectedCount) => {
    const { admin, createApprovedMark } = await createTestSchool(server);
    await createApprovedMark('absent');
    expect(await listItems(admin, `/attendance-batches?status=approved&search=${search}`)).toHaveLength(
      expectedCount,
    );
  });
});
