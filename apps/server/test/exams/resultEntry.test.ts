import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createExam, createSubjectCounts, saveResult } from '../support/examFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { id: institutionId, admin, createStudent } = await createTestInstitution(server);
const student = await createStudent();
const MATH = { subjectId: 'lgs_math', correct: 15, wrong: 3, blank: 2 };
const EXPONENTS = { topicId: 'lgs_math_exponents', correct: 4, wrong: 3, blank: 0 };

function putResult(examId: string, result: object) {
  return admin.put(`/exams/${examId}/results/${student.id}`, result);
}

function getResult(examId: string) {
  return student.get(`/students/${student.id}/results/${examId}`);
}

test('acceptance check 1: subject net from entered results', async () => {
  const examId = await createExam(admin);
  await putResult(examId, { subjects: [MATH] });
  expect((await getResult(examId)).body.subjects).toMatchObject([{ subjectId: 'lgs_math', net: 14 }]);
});

test('acceptance check 2: entry that does not add up is refused', async () => {
  const response = await putResult(await createExam(admin), { subjects: [{ ...MATH, blank: 5 }] });
  expect(response).toMatchObject({
    status: 400,
    body: { code: 'count_mismatch', details: { subjectId: 'lgs_math' } },
  });
});

test.each([
  { questionCount: 20, constraint: 'result_subjects_count_sum' },
  { questionCount: 23, constraint: 'result_subjects_section_fk' },
])(
  'the database refuses 23 answers in a section of 20 through $constraint',
  async ({ questionCount, constraint }) => {
    const examId = await createExam(admin);
    await putResult(examId, { subjects: [MATH] });
    const insert = admin.runSql(sql`
    insert into result_subjects (institution_id, exam_id, student_id, subject_id, question_count, correct, wrong, blank, net)
    values (${institutionId}, ${examId}, ${student.id}, 'lgs_science', ${questionCount}, 15, 3, 5, 14)`);
    await expect(insert).rejects.toMatchObject({ constraint });
  },
);

test("refuses topic rows that exceed the subject's counts", async () => {
  const response = await putResult(await createExam(admin), {
    subjects: [MATH],
    topics: [{ ...EXPONENTS, wrong: 4 }],
  });
  expect(response.body.code).toBe('topic_counts_exceed_subject');
});

test('refuses an unknown topic', async () => {
  const response = await putResult(await createExam(admin), {
    subjects: [MATH],
    topics: [{ ...EXPONENTS, topicId: 'missing' }],
  });
  expect(response.body.code).toBe('unknown_topic');
});

test('keeps stored topic rows that fit a correction without topics', async () => {
  const examId = await createExam(admin);
  await putResult(examId, { subjects: [MATH], topics: [EXPONENTS] });
  await putResult(examId, { subjects: [createSubjectCounts('lgs_math', 16, 3)] });
  expect((await getResult(examId)).body.topics).toMatchObject([EXPONENTS]);
});

test('drops stored topic rows that no longer fit', async () => {
  const examId = await createExam(admin);
  await putResult(examId, { subjects: [MATH], topics: [EXPONENTS] });
  await putResult(examId, { subjects: [createSubjectCounts('lgs_math', 16, 2)] });
  expect((await getResult(examId)).body.topics).toEqual([]);
});

test("stores an unanswered AYT section only inside the student's field", async () => {
  const yksStudent = await createStudent({ examTrack: 'YKS', studyField: 'SAY' });
  const examId = await createExam(admin, { type: 'AYT' });
  const subjects = [
    createSubjectCounts('ayt_literature', 0),
    createSubjectCounts('ayt_math', 20),
    createSubjectCounts('ayt_physics', 0),
  ];
  await saveResult(admin, examId, yksStudent, { subjects });
  const { body } = await yksStudent.get(`/students/${yksStudent.id}/results/${examId}`);
  expect(body.subjects.map((subject) => subject.subjectId)).toEqual(['ayt_math', 'ayt_physics']);
});

test('deletes one result', async () => {
  const examId = await createExam(admin);
  await putResult(examId, { subjects: [MATH] });
  await admin.delete(`/exams/${examId}/results/${student.id}`);
  expect((await getResult(examId)).status).toBe(404);
});
