import { expect, test } from 'vitest';
import {
  createCompleteSubjects,
  createExam,
  createSubjectCounts,
  saveResult,
} from '../support/examFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, createStudent } = await createTestInstitution(server);

/** Saves `results` in exams dated 1, 2, 3… December, and returns a reader of the student's routes. */
async function createHistory(results: { subjects: object[]; topics?: object[]; exam?: object }[]) {
  const student = await createStudent();
  for (const [index, { exam, ...result }] of results.entries()) {
    await saveResult(
      admin,
      await createExam(admin, { date: `2026-12-0${index + 1}`, ...exam }),
      student,
      result,
    );
  }
  return async (path: string) => (await admin.get(`/students/${student.id}/${path}`)).body;
}

/** A complete LGS result with the total net `totalNet`. */
function createResult(totalNet: number) {
  return { subjects: createCompleteSubjects(totalNet - 5) };
}

const PARTIAL_RESULT = { subjects: [createSubjectCounts('lgs_math', 20)] };

test('averages the 3 exams that exist when lastExamCount is 5', async () => {
  const getBody = await createHistory([10, 14, 21].map(createResult));
  expect(await getBody('progress?examType=LGS&lastExamCount=5')).toMatchObject({
    examCount: 3,
    total: { averageNet: 15, trend: 5.5 },
  });
});

test('covers the newest exams when there are more than lastExamCount', async () => {
  const getBody = await createHistory([10, 14, 21].map(createResult));
  expect((await getBody('progress?examType=LGS&lastExamCount=2')).total.points).toMatchObject([
    { net: 14 },
    { net: 21 },
  ]);
});

test('includes both bounds of a date range', async () => {
  const getBody = await createHistory([10, 14, 21, 22].map(createResult));
  const report = await getBody('progress?examType=LGS&startDate=2026-12-02&endDate=2026-12-03');
  expect(report.total.points).toMatchObject([{ net: 14 }, { net: 21 }]);
});

test.each([
  'lastExamCount=0',
  'lastExamCount=51',
  'startDate=2026-02-30',
  'startDate=2026-12-02&endDate=2026-12-01',
])('refuses the scope %s', async (scope) => {
  const getBody = await createHistory([]);
  expect((await getBody(`progress?examType=LGS&${scope}`)).code).toBe('invalid_input');
});

test("leaves an unpublished exam out of an admin's report", async () => {
  const getBody = await createHistory([
    createResult(10),
    { ...createResult(20), exam: { published: false } },
  ]);
  expect((await getBody('progress?examType=LGS')).examCount).toBe(1);
});

test('leaves a partial result out of the total average', async () => {
  const getBody = await createHistory([createResult(15), PARTIAL_RESULT]);
  expect((await getBody('progress?examType=LGS')).total.averageNet).toBe(15);
});

test('counts a partial result for its subject', async () => {
  const getBody = await createHistory([createResult(15), PARTIAL_RESULT]);
  const { subjects } = await getBody('progress?examType=LGS');
  expect(subjects.find((subject) => subject.subjectId === 'lgs_math').averageNet).toBe(15);
});

test("pools a topic's counts and averages its net over the exams that contain it", async () => {
  const topicId = 'lgs_math_exponents';
  const getBody = await createHistory([
    { ...createResult(15), topics: [{ topicId, correct: 1, wrong: 0, blank: 3 }] },
    createResult(15),
    { ...createResult(15), topics: [{ topicId, correct: 4, wrong: 0, blank: 0 }] },
  ]);
  expect((await getBody('progress?examType=LGS')).topics).toMatchObject([
    { topicId, correct: 5, blank: 3, averageNet: 2.5 },
  ]);
});

test("lists a topic's history, newest first", async () => {
  const topicId = 'lgs_math_exponents';
  const getBody = await createHistory(
    [1, 4].map((correct) => ({ ...createResult(15), topics: [{ topicId, correct, wrong: 0, blank: 0 }] })),
  );
  expect((await getBody(`topics/${topicId}/history`)).items).toMatchObject([{ correct: 4 }, { correct: 1 }]);
});

test('skips a partial result when it computes the change', async () => {
  const getBody = await createHistory([createResult(10), PARTIAL_RESULT, createResult(14)]);
  expect((await getBody('results')).items.map((result) => result.netChange)).toEqual([4, null, null]);
});

test('shows the latest result of each exam type on the home screen', async () => {
  const getBody = await createHistory([
    { subjects: createCompleteSubjects(10, 'TYT'), exam: { type: 'TYT' } },
    { subjects: createCompleteSubjects(30, 'AYT'), exam: { type: 'AYT' } },
    { subjects: createCompleteSubjects(12, 'TYT'), exam: { type: 'TYT' } },
  ]);
  expect((await getBody('home')).latestResults).toMatchObject([
    { type: 'TYT', netChange: 2, recentNets: [18, 20] },
    { type: 'AYT', netChange: null, recentNets: [40] },
  ]);
});
