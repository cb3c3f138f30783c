import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { ResultSummary, TopicHistoryEntry } from '@netrota/core/api/results';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import { aliasColumns, selectJsonRows, SINGLE_ROW } from '../../db/expressions';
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

// One JSON value is parsed several times faster than a row per result.
const resultList = selectJsonRows<ResultSummary>(sql`
  select ${aliasColumns(resultSummaryColumns)}
  from result_summaries
  where student_id = ${sql.placeholder('studentId')} and published
  order by date desc, created_at desc`);

const getResultListQuery = definePreparedQuery((db) =>
  db.select({ resultList }).from(SINGLE_ROW).prepare('list_results'),
);

/** The student's published results, newest first. */
export async function listResults(db: Database, studentId: string): Promise<ResultSummary[]> {
  const [row] = await getResultListQuery(db).execute({ studentId });
  return row?.resultList ?? [];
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
