import { expect } from 'vitest';
import { getSubject, listSubjects, type ExamType } from '@netrota/core/domain/curriculum';
import type { TestUser } from './peopleFactories';

/** A subject row whose remaining questions are blank. */
export function createSubjectCounts(subjectId: string, correct: number, wrong = 0) {
  return { subjectId, correct, wrong, blank: getSubject(subjectId).questionCount - correct - wrong };
}

/** Every subject of `examType` with one correct answer, except mathematics with `mathCorrect`. */
export function createCompleteSubjects(mathCorrect: number, examType: ExamType = 'LGS') {
  return listSubjects(examType).map(({ id }) =>
    createSubjectCounts(id, id.endsWith('_math') ? mathCorrect : 1),
  );
}

/** Creates an exam through the API, published unless `fields` says otherwise, and returns its id. */
export async function createExam(
  admin: TestUser,
  { published = true, ranksPublished = false, ...fields }: Record<string, unknown> = {},
) {
  const { body } = await admin.post('/exams', {
    title: 'Deneme 1',
    type: 'LGS',
    publisher: 'Ardıç',
    date: '2027-01-03',
    ...fields,
  });
  expect(await admin.patch(`/exams/${body.id}`, { published, ranksPublished })).toMatchObject({
    status: 200,
  });
  return String(body.id);
}

export async function saveResult(admin: TestUser, examId: string, student: { id: string }, result: object) {
  expect(await admin.put(`/exams/${examId}/results/${student.id}`, result)).toMatchObject({ status: 200 });
}
