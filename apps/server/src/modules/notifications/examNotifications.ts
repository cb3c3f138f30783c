import { and, eq, sql } from 'drizzle-orm';
import type { Locale } from '@netrota/core/domain/curriculum';
import { FORMATTERS } from '@netrota/core/domain/formatter';
import { equalsAny } from '../../db/expressions';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { notifications } from '../../db/schema/notifications';
import { examResults, resultSubjects } from '../../db/schema/results';
import type { StoredExam } from '../exams/queries';
import { notifyAboutStudents } from './notify';

const TITLES = {
  published: { tr: 'Deneme sonucu açıklandı', en: 'Exam result published' },
  corrected: { tr: 'Deneme sonucu güncellendi', en: 'Exam result updated' },
} satisfies Record<string, Record<Locale, string>>;

/** A text per student id that changes when one of the result's subject counts does. */
type ResultDigests = Map<string, string>;

export async function getResultDigests(
  db: Database,
  examId: string,
  studentIds: string[],
): Promise<ResultDigests> {
  const rows = await db
    .select({
      studentId: resultSubjects.studentId,
      digest: sql<string>`array_agg((subject_id, correct, wrong) order by subject_id)::text`,
    })
    .from(resultSubjects)
    .where(and(eq(resultSubjects.examId, examId), equalsAny(resultSubjects.studentId, studentIds)))
    .groupBy(resultSubjects.studentId);
  return new Map(rows.map((row) => [row.studentId, row.digest]));
}

/** Notifies the students who have a result, or only `studentIds`, and their parents. `published` is sent once. */
export async function notifyAboutResults(
  transaction: UserTransaction,
  exam: StoredExam,
  event: keyof typeof TITLES,
  studentIds?: string[],
): Promise<void> {
  const results = await transaction.db
    .select({ studentId: examResults.studentId, totalNet: examResults.totalNet })
    .from(examResults)
    .where(and(eq(examResults.examId, exam.id), studentIds && equalsAny(examResults.studentId, studentIds)));
  const netsByStudentId = new Map(results.map((result) => [result.studentId, result.totalNet]));

  await notifyAboutStudents(transaction, {
    kind: 'exam',
    studentIds: [...netsByStudentId.keys()],
    audience: ['student', 'parent'],
    target: { type: 'examResult', examId: exam.id },
    deduplicationKey: event === 'published' ? `exam:${exam.id}` : undefined,
    createText: ({ role, locale, studentId, studentName }) => {
      const summary = `${exam.title} · ${FORMATTERS[locale].formatNet(netsByStudentId.get(studentId) ?? 0)} net`;
      return {
        title: TITLES[event][locale],
        body: role === 'parent' ? `${studentName} · ${summary}` : summary,
      };
    },
  });
}

/** Call it after saving the results of `studentIds`, with their digests from before the save. */
export async function notifyAboutSavedResults(
  transaction: UserTransaction,
  exam: StoredExam,
  studentIds: string[],
  previousDigests: ResultDigests,
): Promise<void> {
  const { db } = transaction;
  const replacedIds = [...previousDigests.keys()];
  const digests = await getResultDigests(db, exam.id, replacedIds);
  const changedIds = replacedIds.filter((id) => digests.get(id) !== previousDigests.get(id));

  if (exam.published) {
    const addedIds = studentIds.filter((id) => !previousDigests.has(id));
    await notifyAboutResults(transaction, exam, 'published', addedIds);
    await notifyAboutResults(transaction, exam, 'corrected', changedIds);
  } else {
    // An earlier publication's notifications state the old net. Without them, publishing notifies again.
    await db
      .delete(notifications)
      .where(and(eq(notifications.examId, exam.id), equalsAny(notifications.studentId, changedIds)));
  }
}
