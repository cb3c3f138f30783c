import { eq, sql } from 'drizzle-orm';
import { WRONG_PENALTY_DIVISORS } from '@netrota/core/domain/net';
import type { Database } from '../../db/pools';
import { examAverages } from '../../db/schema/exams';
import { resultRanks } from '../../db/schema/results';
import type { StoredExam } from './queries';

async function refreshAverages(db: Database, exam: StoredExam): Promise<void> {
  await db.delete(examAverages).where(eq(examAverages.examId, exam.id));
  await db.execute(sql`
    insert into exam_averages (institution_id, exam_id, class_id, subject_id, average_net, result_count)
    select ${exam.institutionId}, ${exam.id}, results.class_id, nets.subject_id, avg(nets.net), count(*)
    from exam_results as results
    cross join lateral (
      select subject_id, net from result_subjects
      where student_id = results.student_id and exam_id = results.exam_id
      union all
      select null, results.total_net where not results.is_partial
    ) as nets
    where results.exam_id = ${exam.id}
    group by grouping sets ((nets.subject_id), (nets.subject_id, results.class_id))
    having grouping(results.class_id) = 1 or results.class_id is not null`);
}

/** The publisher's class rank has precedence. Otherwise results are ranked by unrounded net. */
async function refreshRanks(db: Database, exam: StoredExam): Promise<void> {
  const scoreType =
    exam.type === 'AYT'
      ? sql`(select study_field::text from users where id = results.student_id)`
      : sql`${exam.type}`;
  await db.delete(resultRanks).where(eq(resultRanks.examId, exam.id));
  await db.execute(sql`
    insert into result_ranks (institution_id, exam_id, student_id, class_rank, class_size)
    select institution_id, exam_id, student_id,
      coalesce(publisher_rank, rank() over (class order by correct * ${WRONG_PENALTY_DIVISORS[exam.type]} - wrong desc)),
      greatest(count(*) over class, max(publisher_rank) over class)
    from (
      select results.*, (
        select class_rank from result_scores
        where student_id = results.student_id and exam_id = results.exam_id and score_type::text = ${scoreType}
      ) as publisher_rank
      from exam_results as results
      where exam_id = ${exam.id} and class_id is not null
    ) as ranked_results
    window class as (partition by class_id)`);
}

/** Recomputes the stored averages and class ranks. Call it after each change to the exam's results. */
export async function refreshExamStatistics(db: Database, exam: StoredExam): Promise<void> {
  await refreshAverages(db, exam);
  await refreshRanks(db, exam);
}
