import { describe, expect, test } from 'vitest';
import { createCompleteResult, createPartialResult, createTestClass } from '../support/classReportFactories';
import { createCompleteSubjects } from '../support/examFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('class report', () => {
  test('averages each exam over the students who took it', async () => {
    const { addExam, getReport } = await createTestClass(server);
    await addExam([createCompleteResult(5), createCompleteResult(10)]);
    await addExam([createCompleteResult(15)]);
    expect((await getReport()).total).toMatchObject({
      points: [{ net: 12.5 }, { net: 20 }],
      averageNet: 16.25,
      trend: 7.5,
    });
  });

  test('leaves a partial result out of the total', async () => {
    const { addExam, getReport } = await createTestClass(server);
    await addExam([createCompleteResult(10), createPartialResult(2)]);
    expect((await getReport()).total.averageNet).toBe(15);
  });

  test('counts a partial result only for the subjects that it has', async () => {
    const { addExam, getReport } = await createTestClass(server);
    await addExam([createCompleteResult(10), createPartialResult(2)]);
    const averages = (await getReport()).subjects.map((subject) => [subject.subjectId, subject.averageNet]);
    expect(Object.fromEntries(averages)).toMatchObject({ lgs_math: 6, lgs_science: 1 });
  });

  test("pools a topic's counts over the students", async () => {
    const { addExam, getReport } = await createTestClass(server);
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
    const { admin, addExam, getReport } = await createTestClass(server);
    await addExam([createCompleteResult(10)], { published: false });
    expect(await getReport('examType=LGS', admin)).toMatchObject({ examCount: 0, subjects: [] });
  });

  test('never mixes exam types', async () => {
    const { addExam, getReport } = await createTestClass(server, 'YKS');
    await addExam([{ subjects: createCompleteSubjects(10, 'TYT') }], { type: 'TYT', title: 'TYT 1' });
    await addExam([{ subjects: createCompleteSubjects(10, 'AYT') }], { type: 'AYT', title: 'AYT 1' });
    expect((await getReport('examType=TYT')).exams).toMatchObject([{ title: 'TYT 1' }]);
  });

  test('counts only exams that the class took toward lastExamCount', async () => {
    const { addExam, getReport } = await createTestClass(server);
    await addExam([createCompleteResult(5)], { title: 'First' });
    await addExam([createCompleteResult(5)], { title: 'Second' });
    await addExam([], { title: 'Not taken' });
    expect((await getReport('examType=LGS&lastExamCount=1')).exams).toMatchObject([{ title: 'Second' }]);
  });

  test('includes both bounds of a date range', async () => {
    const { addExam, getReport } = await createTestClass(server);
    for (const date of ['2026-12-01', '2026-12-02', '2026-12-03'])
      await addExam([createCompleteResult(5)], { date });
    const report = await getReport('examType=LGS&startDate=2026-12-02&endDate=2026-12-02');
    expect(report.exams).toMatchObject([{ date: '2026-12-02' }]);
  });

  test('leaves out a student who moved to another class', async () => {
    const { admin, students, createClass, addExam, getReport } = await createTestClass(server);
    await addExam([createCompleteResult(5), createCompleteResult(15)]);
    const otherClass = await createClass({ name: '8-B' });
    await admin.post(`/classes/${otherClass.id}/students`, { studentIds: [students[1].id] });
    expect((await getReport('examType=LGS', admin)).total.averageNet).toBe(10);
  });

  test.each([
    [4, []],
    [5, [{ examIndex: 0, subjectId: null, net: 15 }]],
  ])("with %i results, the institution's total averages are %j", async (resultCount, expected) => {
    const { admin, students, createStudent, addExam, getReport } = await createTestClass(server);
    while (students.length < resultCount) students.push(await createStudent());
    await addExam(students.map(() => createCompleteResult(10)));
    const { institutionAverages } = await getReport('examType=LGS', admin);
    expect(institutionAverages.filter((average) => average.subjectId === null)).toEqual(expected);
  });

  test('refuses a teacher of another class', async () => {
    const { path, createTeacher } = await createTestClass(server);
    const otherTeacher = await createTeacher([]);
    expect((await otherTeacher.get(`${path}?examType=LGS`)).status).toBe(403);
  });

  test('refuses a student of the class', async () => {
    const { path, students } = await createTestClass(server);
    expect((await students[0].get(`${path}?examType=LGS`)).status).toBe(403);
  });
});
