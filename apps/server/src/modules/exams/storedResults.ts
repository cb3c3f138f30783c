import { and, eq, getTableColumns } from 'drizzle-orm';
import { groupBy, mapValues, pick } from 'es-toolkit';
import type { ResultCounts } from '@netrota/core/domain/resultValidation';
import { equalsAny } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { resultSubjects, resultTopics } from '../../db/schema/results';

const SUBJECT_KEYS = ['subjectId', 'correct', 'wrong', 'blank'] as const;
const TOPIC_KEYS = ['topicId', ...SUBJECT_KEYS] as const;

/** The stored counts of those `studentIds` that have a result, by student id. */
export async function getStoredResults(
  db: Database,
  examId: string,
  studentIds: string[],
): Promise<Record<string, ResultCounts>> {
  const subjectRows = await db
    .select(pick(getTableColumns(resultSubjects), ['studentId', ...SUBJECT_KEYS]))
    .from(resultSubjects)
    .where(and(eq(resultSubjects.examId, examId), equalsAny(resultSubjects.studentId, studentIds)));
  const topicRows = await db
    .select(pick(getTableColumns(resultTopics), ['studentId', ...TOPIC_KEYS]))
    .from(resultTopics)
    .where(and(eq(resultTopics.examId, examId), equalsAny(resultTopics.studentId, studentIds)));

  const subjectsByStudent = groupBy(subjectRows, (row) => row.studentId);
  const topicsByStudent = groupBy(topicRows, (row) => row.studentId);
  return mapValues(subjectsByStudent, (subjects, studentId) => ({
    subjects: subjects.map((row) => pick(row, SUBJECT_KEYS)),
    topics: (topicsByStudent[studentId] ?? []).map((row) => pick(row, TOPIC_KEYS)),
  }));
}
