import { expect, test } from 'vitest';
import { createExam, createSubjectCounts, saveResult } from '../support/examFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, createStudent, createParent } = await createTestInstitution(server);

const MATH_RESULT = { subjects: [createSubjectCounts('lgs_math', 10, 6)] };

function createTopicResult(topicId: string, counts: object) {
  return { ...MATH_RESULT, topics: [{ topicId, correct: 0, wrong: 0, blank: 0, ...counts }] };
}

/** Saves `results` for a new student, oldest first, and returns the priorities. */
async function listPriorities(results: { subjects: object[]; exam?: object }[], studentFields = {}) {
  const student = await createStudent(studentFields);
  for (const [index, { exam, ...result }] of results.entries()) {
    const examId = await createExam(admin, { date: `2026-12-0${index + 1}`, ...exam });
    await saveResult(admin, examId, student, result);
  }
  return (await admin.get(`/students/${student.id}/priorities`)).body.items;
}

test("divides a topic's loss by the exams that have topic rows for its subject", async () => {
  const results = [
    createTopicResult('lgs_math_square_roots', { wrong: 3, blank: 1 }),
    createTopicResult('lgs_math_exponents', { correct: 3 }),
    MATH_RESULT,
  ];
  expect(await listPriorities(results)).toMatchObject([
    { topicId: 'lgs_math_square_roots', wrong: 3, blank: 1, examCount: 2, netLossPerExam: 2.5 },
  ]);
});

test('ranks subjects for a student without topic rows', async () => {
  expect(await listPriorities([MATH_RESULT])).toMatchObject([
    { subjectId: 'lgs_math', topicId: null, netLossPerExam: 12 },
  ]);
});

test('covers the last 5 exams of each type', async () => {
  const aytResult = { exam: { type: 'AYT' }, subjects: [createSubjectCounts('ayt_math', 20)] };
  const tytResults = [1, 30, 30, 30, 30, 30].map((correct) => ({
    exam: { type: 'TYT' },
    subjects: [createSubjectCounts('tyt_math', correct)],
  }));
  expect(await listPriorities([aytResult, ...tytResults], { examTrack: 'YKS' })).toMatchObject([
    { subjectId: 'ayt_math', examCount: 1, netLossPerExam: 20 },
    { subjectId: 'tyt_math', examCount: 5, netLossPerExam: 10 },
  ]);
});

test('ignores an unpublished exam, even for an admin', async () => {
  expect(await listPriorities([{ ...MATH_RESULT, exam: { published: false } }])).toEqual([]);
});

test('refuses a parent who is not linked to the student', async () => {
  const student = await createStudent();
  const parent = await createParent([]);
  expect((await parent.get(`/students/${student.id}/priorities`)).status).toBe(403);
});
