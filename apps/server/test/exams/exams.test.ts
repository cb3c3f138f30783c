import { randomUUID } from 'node:crypto';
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

test("starts an exam with its type's sections in booklet order", async () => {
  const { admin } = await createTestInstitution(server);
  const { body } = await admin.get(`/exams/${await createExam(admin)}`);
  expect(body.sections.map((section) => section.questionCount)).toEqual([20, 10, 10, 10, 20, 20]);
});

test('creates one exam when a request with the same id is retried', async () => {
  const { admin } = await createTestInstitution(server);
  const id = randomUUID();
  await createExam(admin, { id });
  await createExam(admin, { id });
  expect((await admin.get('/exams')).body.items).toHaveLength(1);
});

test('refuses a section of another exam type', async () => {
  const { admin } = await createTestInstitution(server);
  const response = await admin.patch(`/exams/${await createExam(admin)}`, {
    sections: [{ subjectId: 'tyt_math', questionCount: 40 }],
  });
  expect(response.body.code).toBe('unknown_subject');
});

test('refuses a section edit that invalidates results, and counts them', async () => {
  const { admin, createStudent } = await createTestInstitution(server);
  const examId = await createExam(admin);
  await saveResult(admin, examId, await createStudent(), { subjects: [createSubjectCounts('lgs_math', 10)] });
  const response = await admin.patch(`/exams/${examId}`, {
    sections: [{ subjectId: 'lgs_math', questionCount: 19 }],
  });
  expect(response).toMatchObject({
    status: 409,
    body: { code: 'sections_in_use', details: { resultCount: 1 } },
  });
});

test('removes the sections that no result uses', async () => {
  const { admin, createStudent } = await createTestInstitution(server);
  const examId = await createExam(admin);
  await saveResult(admin, examId, await createStudent(), { subjects: [createSubjectCounts('lgs_math', 10)] });
  const { body } = await admin.patch(`/exams/${examId}`, {
    sections: [{ subjectId: 'lgs_math', questionCount: 20 }],
  });
  expect(body.sections).toEqual([{ subjectId: 'lgs_math', questionCount: 20, averageNet: 10 }]);
});

test('deletes an exam with its results', async () => {
  const { admin, createStudent } = await createTestInstitution(server);
  const student = await createStudent();
  const examId = await createExam(admin);
  await saveResult(admin, examId, student, { subjects: createCompleteSubjects(10) });
  await admin.delete(`/exams/${examId}`);
  expect((await student.get(`/students/${student.id}/results`)).body.items).toEqual([]);
});

test("lists the track's students in Turkish order, with and without a result", async () => {
  const { admin, createStudent } = await createTestInstitution(server);
  const examId = await createExam(admin);
  await createStudent({ fullName: 'Deniz İnce' });
  await createStudent({ fullName: 'Ali Kaya', examTrack: 'YKS' });
  await saveResult(admin, examId, await createStudent({ fullName: 'Çağla Demir' }), {
    subjects: createCompleteSubjects(10),
  });
  expect((await admin.get(`/exams/${examId}/results`)).body.items).toMatchObject([
    { fullName: 'Çağla Demir', totalNet: 15 },
    { fullName: 'Deniz İnce', totalNet: null },
  ]);
});

test('continues the exam list at nextCursor', async () => {
  const { admin } = await createTestInstitution(server);
  await createExam(admin, { title: 'Older', date: '2026-12-01' });
  await createExam(admin, { title: 'Newer', date: '2027-01-01' });
  const { nextCursor } = (await admin.get('/exams?limit=1')).body;
  expect((await admin.get(`/exams?limit=1&cursor=${nextCursor}`)).body).toMatchObject({
    items: [{ title: 'Older' }],
    nextCursor: null,
  });
});
