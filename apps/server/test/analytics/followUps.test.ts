import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { users } from '../../src/db/schema/people';
import {
  createCompleteSubjects,
  createExam,
  createSubjectCounts,
  saveResult,
} from '../support/examFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { createGuidedClass, createTaskInput } from '../support/programFactories';
import { createTestSchool, LAST_FRIDAY, listItems, TODAY } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('decline', () => {
  /** An institution in which Berk and `peerCount` other students take each exam. */
  async function createExamGroup(peerCount = 4) {
    const { admin, createStudent } = await createTestInstitution(server);
    const student = await createStudent({ fullName: 'Berk Çelik' });
    const peers = await Promise.all(Array.from({ length: peerCount }, () => createStudent()));

    async function addExam(subjects: object[], peerMathNet = 10, examFields = {}) {
      const examId = await createExam(admin, examFields);
      await saveResult(admin, examId, student, { subjects });
      for (const peer of peers)
        await saveResult(admin, examId, peer, { subjects: createCompleteSubjects(peerMathNet) });
    }

    async function addDecliningExams(firstExamFields = {}) {
      await addExam(createCompleteSubjects(20), 10, firstExamFields);
      await addExam(createCompleteSubjects(15));
      await addExam(createCompleteSubjects(10));
    }

    return { addExam, addDecliningExams, listFollowUps: () => listItems(admin, '/follow-ups') };
  }

  test('is reported for a student who falls against the average over three exams', async () => {
    const { addDecliningExams, listFollowUps } = await createExamGroup();
    await addDecliningExams();
    expect(await listFollowUps()).toMatchObject([
      { fullName: 'Berk Çelik', reasons: [{ kind: 'decline', examType: 'LGS', relativeChange: -8 }] },
    ]);
  });

  test('is not reported when every student falls equally', async () => {
    const { addExam, listFollowUps } = await createExamGroup();
    for (const mathNet of [20, 12, 4]) await addExam(createCompleteSubjects(mathNet), mathNet);
    expect(await listFollowUps()).toEqual([]);
  });

  test('skips a partial result', async () => {
    const { addExam, addDecliningExams, listFollowUps } = await createExamGroup(5);
    await addDecliningExams();
    await addExam([createSubjectCounts('lgs_math', 1)]);
    expect(await listFollowUps()).toMatchObject([{ reasons: [{ relativeChange: -8.33 }] }]);
  });

  test('needs averages over 5 results', async () => {
    const { addDecliningExams, listFollowUps } = await createExamGroup(3);
    await addDecliningExams();
    expect(await listFollowUps()).toEqual([]);
  });

  test.each([
    ['unpublished', { published: false }],
    ['90 days old', { date: '2026-10-10' }],
  ])('does not count an exam that is %s', async (_, examFields) => {
    const { addDecliningExams, listFollowUps } = await createExamGroup();
    await addDecliningExams(examFields);
    expect(await listFollowUps()).toEqual([]);
  });
});

describe('absences', () => {
  /** Gives the student `mark` in three lessons on each of `dates`, and returns the teacher's follow-ups. */
  async function listFollowUps({ mark = 'absent', dates = [LAST_FRIDAY, TODAY], isApproved = true }) {
    const { teacher, createSlot, submitMark, createApprovedMark } = await createTestSchool(server);
    const saveMark = isApproved ? createApprovedMark : submitMark;
    for (const hour of [4, 5, 6]) {
      const slotId = await createSlot({ hour, start: `${hour + 8}:00`, end: `${hour + 8}:40` });
      for (const date of dates) await saveMark(mark, { slotId, date });
    }
    return listItems(teacher, '/follow-ups');
  }

  test('are counted in lesson hours', async () => {
    expect(await listFollowUps({})).toMatchObject([
      { className: '8-A', reasons: [{ kind: 'absences', lessonCount: 6 }] },
    ]);
  });

  test.each([
    ['unapproved marks', { isApproved: false }],
    ['late marks', { mark: 'late' }],
    ['marks that are 14 days old', { dates: ['2026-12-25', TODAY] }],
  ])('exclude %s', async (_, options) => {
    expect(await listFollowUps(options)).toEqual([]);
  });
});

/** A guided class whose only student has five pending tasks on `day`. */
async function createClassWithTasks(day = '2027-01-07') {
  const institution = await createGuidedClass(server);
  const tasks = Array.from({ length: 5 }, () => createTaskInput({ day }));
  return { ...institution, ...(await institution.createProgram(tasks)), tasks };
}

describe('missed program', () => {
  test('counts the pending tasks of ended days', async () => {
    const { admin, tickTask } = await createClassWithTasks();
    await tickTask();
    expect(await listItems(admin, '/follow-ups')).toMatchObject([
      { reasons: [{ kind: 'program', dueTaskCount: 5, missedTaskCount: 4 }] },
    ]);
  });

  test("does not count today's tasks", async () => {
    const { admin } = await createClassWithTasks(TODAY);
    expect(await listItems(admin, '/follow-ups')).toEqual([]);
  });

  test("is a reason on the student's overview", async () => {
    const { admin, student } = await createClassWithTasks();
    const { body } = await admin.get(`/students/${student.id}/overview`);
    expect(body.followUpReasons).toMatchObject([{ kind: 'program' }]);
  });

  test("is not a reason on a classmate's overview", async () => {
    const { admin, createClassStudent } = await createClassWithTasks();
    const classmate = await createClassStudent();
    expect((await admin.get(`/students/${classmate.id}/overview`)).body.followUpReasons).toEqual([]);
  });
});

test('a home screen gets the three most severe follow-ups and the total count', async () => {
  const { guidanceTeacher, tasks, createProgram, tickTask } = await createClassWithTasks();
  await tickTask();
  await Promise.all([createProgram(tasks), createProgram(tasks), createProgram(tasks)]);
  const expectedFollowUp = { reasons: [{ missedTaskCount: 5 }] };
  expect((await guidanceTeacher.get('/teacher/home')).body.analytics).toMatchObject({
    followUpCount: 4,
    followUps: [expectedFollowUp, expectedFollowUp, expectedFollowUp],
  });
});

describe('scope', () => {
  test("excludes the students of another teacher's class", async () => {
    const { createClass, createTeacher } = await createClassWithTasks();
    const otherTeacher = await createTeacher([await createClass({ name: '8-B' })]);
    expect(await listItems(otherTeacher, '/follow-ups')).toEqual([]);
  });

  test("excludes another institution's students", async () => {
    await createClassWithTasks();
    const { admin: otherAdmin } = await createTestInstitution(server);
    expect(await listItems(otherAdmin, '/follow-ups')).toEqual([]);
  });

  test('excludes a deactivated student', async () => {
    const { admin, student } = await createClassWithTasks();
    await server.db
      .update(users)
      .set({ deactivatedAt: server.clock.getCurrentTime() })
      .where(eq(users.id, student.id));
    expect(await listItems(admin, '/follow-ups')).toEqual([]);
  });

  test('is empty in the database for a student', async () => {
    const { student } = await createClassWithTasks();
    const rows = await student.runSql(
      sql`select * from app.list_follow_up_facts(null, ${TODAY}, 3, 90, 14, 7)`,
    );
    expect(rows).toEqual([]);
  });
});
