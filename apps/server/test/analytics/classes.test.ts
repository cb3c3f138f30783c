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
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** A complete LGS result whose total net is `mathNet` + 5. */
const createCompleteResult = (mathNet: number) => ({ subjects: createCompleteSubjects(mathNet) });
const createPartialResult = (mathNet: number) => ({ subjects: [createSubjectCounts('lgs_math', mathNet)] });

/** A class with a teacher and two students, Ada and Berk. */
async function createTestClass(examTrack: 'LGS' | 'YKS' = 'LGS') {
  const institution = await createTestInstitution(server);
  const schoolClass = await institution.createClass({ examTrack });
  const teacher = await institution.createTeacher([schoolClass]);
  const addStudent = (fullName: string, fields = {}) =>
    institution.createStudent({ classId: schoolClass.id, fullName, examTrack, ...fields });
  const students = [await addStudent('Ada Kaya'), await addStudent('Berk Çelik')];
  const path = `/classes/${schoolClass.id}/progress`;

  /** Creates the newest exam, with `results[i]` for `students[i]`. */
  async function addExam(results: object[], examFields = {}) {
    const examId = await createExam(institution.admin, examFields);
    for (const [index, result] of results.entries())
      await saveResult(institution.admin, examId, students[index], result);
    return examId;
  }

  const getReport = async (query = 'examType=LGS', user = teacher) =>
    (await user.get(`${path}?${query}`)).body;
  return { ...institution, schoolClass, teacher, students, path, addStudent, addExam, getReport };
}

describe('class report', () => {
  test('averages each exam over the students who took it', async () => {
    const { addExam, getReport } = await createTestClass();
    await addExam([createCompleteResult(5), createCompleteResult(10)]);
    await addExam([createCompleteResult(15)]);
    expect((await getReport()).total).toMatchObject({
      points: [{ net: 12.5 }, { net: 20 }],
      averageNet: 16.25,
      trend: 7.5,
    });
  });

  test('leaves a partial result out of the total', async () => {
    const { addExam, getReport } = await createTestClass();
    await addExam([createCompleteResult(10), createPartialResult(2)]);
    expect((await getReport()).total.averageNet).toBe(15);
  });

  test('counts a partial result only for the subjects that it has', async () => {
    const { addExam, getReport } = await createTestClass();
    await addExam([createCompleteResult(10), createPartialResult(2)]);
    const averages = (await getReport()).subjects.map((subject) => [subject.subjectId, subject.averageNet]);
    expect(Object.fromEntries(averages)).toMatchObject({ lgs_math: 6, lgs_science: 1 });
  });

  test("pools a topic's counts over the students", async () => {
    const { addExam, getReport } = await createTestClass();
    const topic = { topicId: 'lgs_math_exponents', wrong: 0 };
    await addExam([
      { ...createCompleteResult(10), topics: [{ ...topic, correct: 3, blank: 1 }] },
      { ...createCompleteResult(10), topics: [{ ...topic, correct: 0, blank: 4 }] },
    ]);
    expect((await getReport()).topics).toMatchObject([
      { topicName: 'Üslü İfadeler', correct: 3, blank: 5, averageNet: 1.5 },
    ]);
  });

  test('leaves out an unpublished exam for an admin too', async () => {
    const { admin, addExam, getReport } = await createTestClass();
    await addExam([createCompleteResult(10)], { published: false });
    expect(await getReport('examType=LGS', admin)).toMatchObject({ examCount: 0, subjects: [] });
  });

  test('never mixes exam types', async () => {
    const { addExam, getReport } = await createTestClass('YKS');
    await addExam([{ subjects: createCompleteSubjects(10, 'TYT') }], { type: 'TYT', title: 'TYT 1' });
    await addExam([{ subjects: createCompleteSubjects(10, 'AYT') }], { type: 'AYT', title: 'AYT 1' });
    expect((await getReport('examType=TYT')).exams).toMatchObject([{ title: 'TYT 1' }]);
  });

  test('counts only exams that the class took toward lastExamCount', async () => {
    const { addExam, getReport } = await createTestClass();
    await addExam([createCompleteResult(5)], { title: 'First' });
    await addExam([createCompleteResult(5)], { title: 'Second' });
    await addExam([], { title: 'Not taken' });
    expect((await getReport('examType=LGS&lastExamCount=1')).exams).toMatchObject([{ title: 'Second' }]);
  });

  test('includes both bounds of a date range', async () => {
    const { addExam, getReport } = await createTestClass();
    for (const date of ['2026-12-01', '2026-12-02', '2026-12-03'])
      await addExam([createCompleteResult(5)], { date });
    const report = await getReport('examType=LGS&startDate=2026-12-02&endDate=2026-12-02');
    expect(report.exams).toMatchObject([{ date: '2026-12-02' }]);
  });

  test('leaves out a student who moved to another class', async () => {
    const { admin, students, createClass, addExam, getReport } = await createTestClass();
    await addExam([createCompleteResult(5), createCompleteResult(15)]);
    const otherClass = await createClass({ name: '8-B' });
    await admin.post(`/classes/${otherClass.id}/students`, { studentIds: [students[1].id] });
    expect((await getReport('examType=LGS', admin)).total.averageNet).toBe(10);
  });

  test.each([
    [4, []],
    [5, [{ examIndex: 0, subjectId: null, net: 15 }]],
  ])("with %i results, the institution's total averages are %j", async (resultCount, expected) => {
    const { admin, students, createStudent, addExam, getReport } = await createTestClass();
    while (students.length < resultCount) students.push(await createStudent());
    await addExam(students.map(() => createCompleteResult(10)));
    const { institutionAverages } = await getReport('examType=LGS', admin);
    expect(institutionAverages.filter((average) => average.subjectId === null)).toEqual(expected);
  });

  test('refuses a teacher of another class', async () => {
    const { path, createTeacher } = await createTestClass();
    const otherTeacher = await createTeacher([]);
    expect((await otherTeacher.get(`${path}?examType=LGS`)).status).toBe(403);
  });

  test('refuses a student of the class', async () => {
    const { path, students } = await createTestClass();
    expect((await students[0].get(`${path}?examType=LGS`)).status).toBe(403);
  });
});

describe("class report's students", () => {
  test('take their average and change from complete results', async () => {
    const { addExam, getReport } = await createTestClass();
    for (const result of [createCompleteResult(10), createCompleteResult(6), createPartialResult(20)])
      await addExam([result]);
    expect((await getReport()).students[0]).toMatchObject({ examCount: 3, averageNet: 13, netChange: -4 });
  });

  test('have a change when the previous exam is outside the scope', async () => {
    const { addExam, getReport } = await createTestClass();
    await addExam([createCompleteResult(10)]);
    await addExam([createCompleteResult(12)]);
    expect((await getReport('examType=LGS&lastExamCount=1')).students[0].netChange).toBe(2);
  });

  test('have no change when all of their results are before the scope', async () => {
    const { addExam, getReport } = await createTestClass();
    await addExam([createCompleteResult(10), createCompleteResult(10)]);
    await addExam([createCompleteResult(10), createCompleteResult(12)]);
    await addExam([createCompleteResult(10)]);
    expect((await getReport('examType=LGS&lastExamCount=1')).students[1].netChange).toBeNull();
  });

  test('have no average without a result', async () => {
    const { getReport } = await createTestClass();
    expect((await getReport()).students[0]).toMatchObject({ examCount: 0, averageNet: null });
  });

  test('are in Turkish alphabetical order', async () => {
    const { addStudent, getReport } = await createTestClass();
    await addStudent('İpek Arslan');
    await addStudent('Irmak Şahin');
    const names = (await getReport()).students.map((student) => student.fullName);
    expect(names).toEqual(['Ada Kaya', 'Berk Çelik', 'Irmak Şahin', 'İpek Arslan']);
  });

  test('exclude a deactivated student', async () => {
    const { students, getReport } = await createTestClass();
    await server.db
      .update(users)
      .set({ deactivatedAt: server.clock.getCurrentTime() })
      .where(eq(users.id, students[0].id));
    expect((await getReport()).students).toMatchObject([{ fullName: 'Berk Çelik' }]);
  });
});

describe('app.sum_class_topics', () => {
  async function createClassWithTopicRow(examFields = {}) {
    const testClass = await createTestClass();
    const topics = [{ topicId: 'lgs_math_exponents', correct: 3, wrong: 0, blank: 0 }];
    const examId = await testClass.addExam([{ ...createCompleteResult(10), topics }], examFields);
    const query = sql`select correct from app.sum_class_topics(${testClass.schoolClass.id}, ${sql.param([examId])})`;
    return { ...testClass, query };
  }

  test('returns no row to a student of the class', async () => {
    const { students, query } = await createClassWithTopicRow();
    expect(await students[1].runSql(query)).toEqual([]);
  });

  test('returns no row to a teacher of another class', async () => {
    const { createTeacher, query } = await createClassWithTopicRow();
    const otherTeacher = await createTeacher([]);
    expect(await otherTeacher.runSql(query)).toEqual([]);
  });

  test('returns no row of an unpublished exam', async () => {
    const { teacher, query } = await createClassWithTopicRow({ published: false });
    expect(await teacher.runSql(query)).toEqual([]);
  });
});

describe('class averages', () => {
  test("list only the teacher's own classes", async () => {
    const { teacher, createClass } = await createTestClass();
    await createClass({ name: '8-B' });
    const { body } = await teacher.get('/class-averages');
    expect(body.items).toMatchObject([{ name: '8-A', studentCount: 2, examTypes: [] }]);
  });

  test("give each subject's average over lastExamCount exams", async () => {
    const { teacher, addExam } = await createTestClass();
    await addExam([createPartialResult(1)]);
    await addExam([createPartialResult(10), createPartialResult(15)]);
    const { body } = await teacher.get('/class-averages?lastExamCount=1');
    expect(body.items[0].examTypes[0].subjects).toEqual([
      { subjectId: 'lgs_math', averageNet: 12.5, questionCount: 20 },
    ]);
  });
});

describe('student overview', () => {
  test("gives the class's teacher the student's last result", async () => {
    const { teacher, students, addExam } = await createTestClass();
    await addExam([createCompleteResult(10)]);
    const { body } = await teacher.get(`/students/${students[0].id}/overview`);
    expect(body).toMatchObject({ className: '8-A', latestResults: [{ totalNet: 15 }] });
  });

  test('refuses a teacher of another class', async () => {
    const { students, createTeacher } = await createTestClass();
    const otherTeacher = await createTeacher([]);
    expect((await otherTeacher.get(`/students/${students[0].id}/overview`)).status).toBe(403);
  });
});
