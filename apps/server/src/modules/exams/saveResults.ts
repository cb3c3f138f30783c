import { and, eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { equalsAny } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { examResults, resultScores, resultSubjects, resultTopics } from '../../db/schema/results';
import { deleteContradictedMarks, storeMarks } from '../answerKeys/storedMarks';
import { getResultDigests, notifyAboutSavedResults } from '../notifications/examNotifications';
import type { StoredExam } from './queries';
import { createResultRows, type StudentResult } from './resultRows';
import { refreshExamStatistics } from './statistics';

// Other requests run between two batches.
const RESULTS_PER_BATCH = 500;

// class_id is not updated: a correction keeps the class in which the student took the exam.
const UPDATE_TOTALS = sql`on conflict on constraint exam_results_pk do update
  set (correct, wrong, blank, total_net, is_partial)
    = (excluded.correct, excluded.wrong, excluded.blank, excluded.total_net, excluded.is_partial)`;

async function saveBatch(
  db: Database,
  exam: StoredExam,
  results: StudentResult[],
  changedSubjectIds?: string[],
): Promise<void> {
  const rows = results.map((result) => createResultRows(exam, result));
  const studentIds = results.map((result) => result.student.id);
  const scoredStudentIds = results.filter((result) => result.scores).map((result) => result.student.id);
  const isChanged = ({ subjectId }: { subjectId: string }): boolean =>
    changedSubjectIds?.includes(subjectId) ?? true;

  await deleteContradictedMarks(
    db,
    exam.id,
    rows.map((row) => ({ ...row, studentId: row.result.studentId })),
  );
  // Deleting a subject row cascades to its topic rows.
  await db
    .delete(resultSubjects)
    .where(
      and(
        eq(resultSubjects.examId, exam.id),
        equalsAny(resultSubjects.studentId, studentIds),
        changedSubjectIds && equalsAny(resultSubjects.subjectId, changedSubjectIds),
      ),
    );
  await db
    .delete(resultScores)
    .where(and(eq(resultScores.examId, exam.id), equalsAny(resultScores.studentId, scoredStudentIds)));
  await insertRows(
    db,
    examResults,
    rows.map((row) => row.result),
    UPDATE_TOTALS,
  );
  await insertRows(
    db,
    resultSubjects,
    rows.flatMap((row) => row.subjects.filter(isChanged)),
  );
  await insertRows(
    db,
    resultTopics,
    rows.flatMap((row) => row.topics.filter(isChanged)),
  );
  await insertRows(
    db,
    resultScores,
    rows.flatMap((row) => row.scores),
  );
  await storeMarks(
    db,
    rows.flatMap((row) => row.marks.filter(isChanged)),
  );
}

/**
 * Creates or replaces whole results. The caller holds `lockExam` and has checked each result with
 * `findResultProblem`. With `changedSubjectIds`, the other sections must equal the stored ones, and are
 * not written again.
 */
export async function saveResults(
  transaction: UserTransaction,
  exam: StoredExam,
  results: StudentResult[],
  changedSubjectIds?: string[],
): Promise<void> {
  const { db } = transaction;
  const studentIds = results.map((result) => result.student.id);
  const previousDigests = await getResultDigests(db, exam.id, studentIds);
  for (const batch of chunk(results, RESULTS_PER_BATCH)) await saveBatch(db, exam, batch, changedSubjectIds);
  await refreshExamStatistics(db, exam);
  await notifyAboutSavedResults(transaction, exam, studentIds, previousDigests);
}
