import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { ResultSummary, TopicHistoryEntry } from '@netrota/core/api/results';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import type { Database } from '../../db/pools';
import { exams } from '../../db/schema/exams';
import { resultTopics } from '../../db/schema/results';
import { resultSummaries } from '../../db/schema/resultSummaries';

export const resultSummaryColumns = {
  examId: resultSummaries.examId,
  title: resultSummaries.title,
  type: resultSummaries.type,
  publisher: resultSummaries.publisher,
  date: resultSummaries.date,
  correct: resultSummaries.correct,
  wrong: resultSummaries.wrong,
  blank: resultSummaries.blank,
  totalNet: resultSummaries.totalNet,
  isPartial: resultSummaries.isPartial,
  netChange: resultSummaries.netChange,
  averageChange: resultSummaries.averageChange,
};

const getResultListQuery = definePreparedQuery((db) =>
  db
    .select(resultSummaryColumns)
    .from(resultSummaries)
    .where(and(eq(resultSummaries.studentId, sql.placeholder('studentId')), resultSummaries.published))
    .orderBy(desc(resultSummaries.date), desc(resultSummaries.createdAt))
    .prepare('list_results'),
);

/** The student's published results, newest first. */
export function listResults(db: Database, studentId: string): Promise<ResultSummary[]> {
  return getResultListQuery(db).execute({ studentId });
}

export function listTopicHistory(
  db: Database,
  studentId: string,
  topicId: string,
): Promise<TopicHistoryEntry[]> {
  return db
    .select({
      title: exams.title,
      date: exams.date,
      ...pick(getTableColumns(resultTopics), ['examId', 'correct', 'wrong', 'blank', 'net']),
    })
    .from(resultTopics)
    .innerJoin(exams, eq(exams.id, resultTopics.examId))
    .where(and(eq(resultTopics.studentId, studentId), eq(resultTopics.topicId, topicId), exams.published))
    .orderBy(desc(exams.date), desc(exams.createdAt));
}
