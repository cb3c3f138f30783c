import { and, eq, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { PublisherScore } from '@netrota/core/api/results';
import type { SectionMarks } from '@netrota/core/domain/markScoring';
import { calculateNet, calculateTotalNet, countQuestions, sumAnswerCounts } from '@netrota/core/domain/net';
import type { ResultCounts } from '@netrota/core/domain/resultValidation';
import { isPartialResult, selectTakenSections } from '@netrota/core/domain/takenSections';
import { equalsAny } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import type { resultMarks } from '../../db/schema/answerKeys';
import { examResults, resultScores, resultSubjects, resultTopics } from '../../db/schema/results';
import { deleteContradictedMarks, storeMarks } from '../answerKeys/storedMarks';
import { getResultDigests, notifyAboutSavedResults } from '../notifications/examNotifications';
import type { Student } from '../users/getVisibleStudent';
import type { StoredExam } from './queries';
import { refreshExamStatistics } from './statistics';

// Other requests run between two batches.
const RESULTS_PER_BATCH = 500;

export interface StudentResult extends ResultCounts {
  student: Pick<Student, 'id' | 'classId' | 'studyField'>;
  /** When omitted, the stored scores are kept. */
  scores?: PublisherScore[];
  /** The marks that were scored. Any other section keeps its stored marks only if its counts stay the same. */
  marks?: SectionMarks[];
}

interface ResultRows {
  result: typeof examResults.$inferInsert;
  subjects: (typeof resultSubjects.$inferInsert)[];
  topics: (typeof resultTopics.$inferInsert)[];
  scores: (typeof resultScores.$inferInsert)[];
  marks: (typeof resultMarks.$inferInsert)[];
}

function createResultRows(
  exam: StoredExam,
  { student, subjects, topics, scores = [], marks = [] }: StudentResult,
): ResultRows {
  const key = { institutionId: exam.institutionId, examId: exam.id, studentId: student.id };
  const takenSubjects = selectTakenSections(subjects, exam.type, student.studyField);
  const takenSubjectIds = takenSubjects.map((subject) => subject.subjectId);
  // Each literal starts with a named property: on Node 20, one that starts with a spread is about five times slower.
  return {
    result: {
      classId: student.classId,
      totalNet: calculateTotalNet(takenSubjects, exam.type),
      isPartial: isPartialResult(takenSubjectIds, exam.type, student.studyField),
      ...key,
      ...sumAnswerCounts(takenSubjects),
    },
    subjects: takenSubjects.map((subject) => ({
      questionCount: countQuestions(subject),
      net: calculateNet(subject, exam.type),
      ...key,
      ...subject,
    })),
    topics: topics
      .filter((topic) => countQuestions(topic) > 0 && takenSubjectIds.includes(topic.subjectId))
      .map((topic) => ({ net: calculateNet(topic, exam.type), ...key, ...topic })),
    scores: scores.map(({ scoreType, ...values }) => ({ scoreType, ...key, ...values })),
    marks: marks.map(({ subjectId, ...values }) => ({ subjectId, ...key, ...values })),
  };
}

// class_id is not updated: a correction keeps the class in which the student took the exam.
const UPDATE_TOTALS = sql`on conflict on constraint exam_results_pk do update
  set (correct, wrong, blank, total_net, is_partial)
    = (excluded.correct, excluded.wrong, excluded.blank, excluded.total_net, excluded.is_partial)`;

async function saveBatch(db: Database, exam: StoredExam, results: StudentResult[]): Promise<void> {
  const rows = results.map((result) => createResultRows(exam, result));
  const studentIds = results.map((result) => result.student.id);
  const scoredStudentIds = results.filter((result) => result.scores).map((result) => result.student.id);

  await deleteContradictedMarks(
    db,
    exam.id,
    rows.map((row) => ({ ...row, studentId: row.result.studentId })),
  );
  // Deleting a subject row cascades to its topic rows.
  await db
    .delete(resultSubjects)
    .where(and(eq(resultSubjects.examId, exam.id), equalsAny(resultSubjects.studentId, studentIds)));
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
    rows.flatMap((row) => row.subjects),
  );
  await insertRows(
    db,
    resultTopics,
    rows.flatMap((row) => row.topics),
  );
  await insertRows(
    db,
    resultScores,
    rows.flatMap((row) => row.scores),
  );
  await storeMarks(
    db,
    rows.flatMap((row) => row.marks),
  );
}

/**
 * Creates or replaces whole results. The caller holds `lockExam` and has checked each result with
 * `findResultProblem`.
 */
export async function saveResults(
  transaction: UserTransaction,
  exam: StoredExam,
  results: StudentResult[],
): Promise<void> {
  const { db } = transaction;
  const studentIds = results.map((result) => result.student.id);
  const previousDigests = await getResultDigests(db, exam.id, studentIds);
  for (const batch of chunk(results, RESULTS_PER_BATCH)) await saveBatch(db, exam, batch);
  await refreshExamStatistics(db, exam);
  await notifyAboutSavedResults(transaction, exam, studentIds, previousDigests);
}
