import { randomUUID } from 'node:crypto';
import { and, countDistinct, eq, notInArray, sql } from 'drizzle-orm';
import type { ExamChanges, NewExam } from '@netrota/core/api/exams';
import { getSubject } from '@netrota/core/domain/curriculum';
import { createDefaultSections, type ExamSection } from '@netrota/core/domain/resultValidation';
import { equalsAny } from '../../db/expressions';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { exams, examSections } from '../../db/schema/exams';
import { examResults, resultSubjects } from '../../db/schema/results';
import { ApiError } from '../../http/ApiError';
import { notifyAboutResults } from '../notifications/examNotifications';
import { getExam, lockExam, type StoredExam } from './queries';

async function replaceSections(
  db: Database,
  { id: examId, institutionId, type }: Pick<StoredExam, 'id' | 'institutionId' | 'type'>,
  sections: ExamSection[],
): Promise<void> {
  const subjectIds = sections.map((section) => section.subjectId);
  const invalidSubjectId = subjectIds.find((subjectId) => getSubject(subjectId).examType !== type);
  if (invalidSubjectId)
    throw new ApiError('unknown_subject', `subjectId ${invalidSubjectId} is not a ${type} subject`);

  await db
    .delete(examSections)
    .where(and(eq(examSections.examId, examId), notInArray(examSections.subjectId, subjectIds)));
  await db
    .insert(examSections)
    .values(sections.map((section) => ({ ...section, examId, institutionId })))
    .onConflictDoUpdate({
      target: [examSections.examId, examSections.subjectId],
      set: { questionCount: sql`excluded.question_count` },
    });
}

async function assertResultsFitSections(
  db: Database,
  exam: StoredExam,
  sections: ExamSection[],
): Promise<void> {
  const questionCounts = new Map(sections.map((section) => [section.subjectId, section.questionCount]));
  const changedSubjectIds = exam.sections
    .filter((section) => questionCounts.get(section.subjectId) !== section.questionCount)
    .map((section) => section.subjectId);
  const [affected] = await db
    .select({ resultCount: countDistinct(resultSubjects.studentId) })
    .from(resultSubjects)
    .where(and(eq(resultSubjects.examId, exam.id), equalsAny(resultSubjects.subjectId, changedSubjectIds)));
  if (affected?.resultCount) {
    throw new ApiError(
      'sections_in_use',
      `sections would invalidate ${affected.resultCount} stored results`,
      affected,
    );
  }
}

/** Returns the exam's id. An `id` that exists already is a retry, and changes nothing. */
export async function createExam(
  db: Database,
  institutionId: string,
  { id = randomUUID(), sections, ...fields }: NewExam,
): Promise<string> {
  const [exam] = await db
    .insert(exams)
    .values({ ...fields, id, institutionId })
    .onConflictDoNothing()
    .returning();
  if (!exam) return (await getExam(db, id)).id;
  await replaceSections(db, exam, sections ?? createDefaultSections(exam.type));
  return id;
}

export async function updateExam(
  transaction: UserTransaction,
  examId: string,
  { sections, ...fields }: ExamChanges,
): Promise<StoredExam> {
  const { db } = transaction;
  const exam = await lockExam(db, examId);
  if (sections) {
    await assertResultsFitSections(db, exam, sections);
    await replaceSections(db, exam, sections);
  }
  if (Object.keys(fields).length > 0) await db.update(exams).set(fields).where(eq(exams.id, examId));
  const updatedExam = await getExam(db, examId);
  if (updatedExam.published && !exam.published)
    await notifyAboutResults(transaction, updatedExam, 'published');
  return updatedExam;
}

export async function deleteExam(db: Database, examId: string): Promise<void> {
  await lockExam(db, examId);
  // Results go first: their foreign key forbids deleting a section that they use.
  await db.delete(examResults).where(eq(examResults.examId, examId));
  await db.delete(exams).where(eq(exams.id, examId));
}
