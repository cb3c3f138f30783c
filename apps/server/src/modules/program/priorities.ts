import { sql } from 'drizzle-orm';
import {
  PRIORITY_EXAM_COUNT,
  rankPriorities,
  type Priority,
  type StudyItemCounts,
} from '@netrota/core/domain/priorities';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import { selectJsonRows, SINGLE_ROW } from '../../db/expressions';
import type { Database } from '../../db/pools';
import type { Student } from '../users/getVisibleStudent';

const studentId = sql.placeholder('studentId');

// A topic's examCount covers the exams with topic rows for its subject: the others say nothing about it.
const items = selectJsonRows<StudyItemCounts>(sql`
  with recent_exams as (
    select array_agg(exam_id) as ids from (
      select exam_id, row_number() over (partition by type order by date desc, created_at desc) as recency
      from exam_results
      join exams on exams.id = exam_id
      where student_id = ${studentId} and published
    ) as published_results
    where recency <= ${PRIORITY_EXAM_COUNT}
  ), topic_rows as (
    select * from result_topics
    where student_id = ${studentId} and exam_id = any((select ids from recent_exams)::uuid[])
  )
  select subject_id as "subjectId", topic_id as "topicId",
    (select name from topics where id = topic_id) as "topicName",
    sum(correct) as correct, sum(wrong) as wrong, sum(blank) as blank, exam_count as "examCount"
  from topic_rows
  join (select subject_id, count(distinct exam_id) as exam_count from topic_rows group by subject_id)
    as exam_counts using (subject_id)
  group by subject_id, topic_id, exam_count
  union all
  select subject_id, null, null, sum(correct), sum(wrong), sum(blank), count(*)
  from result_subjects
  where student_id = ${studentId} and exam_id = any((select ids from recent_exams)::uuid[])
  group by subject_id
  order by "subjectId", "topicId"`);

const getCountsQuery = definePreparedQuery((db) =>
  db.select({ items }).from(SINGLE_ROW).prepare('list_priority_counts'),
);

export async function listPriorities(
  db: Database,
  student: Pick<Student, 'id' | 'studyField'>,
): Promise<Priority[]> {
  const [counts] = await getCountsQuery(db).execute({ studentId: student.id });
  return rankPriorities(counts?.items ?? [], student.studyField);
}
