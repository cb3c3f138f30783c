import { and, eq, sql } from 'drizzle-orm';
import type { PublisherScore, ResultDetail, SubjectResult, TopicResult } from '@netrota/core/api/results';
import { sortBySubject } from '@netrota/core/domain/curriculum';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import { selectJsonRows } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { resultRanks } from '../../db/schema/results';
import { resultSummaries } from '../../db/schema/resultSummaries';
import { ApiError } from '../../http/ApiError';
import { resultSummaryColumns } from './queries';

const studentId = sql.placeholder('studentId');
const examId = sql.placeholder('examId');

const classAverageNet = sql<number | null>`(
  select average_net::float8 from exam_averages
  where exam_id = ${examId} and class_id = result_summaries.class_id and subject_id is null)`;

// AYT has a score per study field; a student with a field gets only that one.
const scores = selectJsonRows<PublisherScore>(sql`
  select score_type as "scoreType", score, class_rank as "classRank", institution_rank as "institutionRank",
    district_rank as "districtRank", province_rank as "provinceRank", general_rank as "generalRank"
  from result_scores
  where student_id = ${studentId} and exam_id = ${examId}
    and (result_summaries.type <> 'AYT'
      or (select coalesce(study_field::text = score_type::text, true) from users where id = ${studentId}))
  order by score_type`);

const subjects = selectJsonRows<SubjectResult>(sql`
  select result_subjects.subject_id as "subjectId", correct, wrong, blank, net,
    averages.average_net as "classAverageNet", general_average_net as "generalAverageNet"
  from result_subjects
  join exam_sections using (exam_id, subject_id)
  left join exam_averages as averages on averages.exam_id = ${examId}
    and averages.class_id = result_summaries.class_id and averages.subject_id = result_subjects.subject_id
  where student_id = ${studentId} and result_subjects.exam_id = ${examId}`);

const topics = selectJsonRows<TopicResult>(sql`
  select topic_id as "topicId", (select name from topics where id = topic_id) as "topicName",
    subject_id as "subjectId", correct, wrong, blank
  from result_topics
  where student_id = ${studentId} and exam_id = ${examId}`);

const getResultDetailQuery = definePreparedQuery((db) =>
  db
    .select({
      ...resultSummaryColumns,
      classRank: resultRanks.classRank,
      classSize: resultRanks.classSize,
      classAverageNet,
      scores,
      subjects,
      topics,
    })
    .from(resultSummaries)
    .leftJoin(resultRanks, and(eq(resultRanks.examId, examId), eq(resultRanks.studentId, studentId)))
    .where(and(eq(resultSummaries.studentId, studentId), eq(resultSummaries.examId, examId)))
    .prepare('get_result_detail'),
);

/** Row-level security leaves out unpublished ranks and scores, and averages over too few results. */
export async function getResultDetail(
  db: Database,
  key: { studentId: string; examId: string },
): Promise<ResultDetail> {
  const [result] = await getResultDetailQuery(db).execute(key);
  if (!result)
    throw new ApiError('not_found', `student ${key.studentId} has no result in exam ${key.examId}`);
  return { ...result, subjects: sortBySubject(result.subjects) };
}
