import { sql } from 'drizzle-orm';
import type {
  NetPoint,
  NetSeries,
  ProgressReport,
  ReportScope,
  TopicProgress,
} from '@netrota/core/api/results';
import { sortBySubject } from '@netrota/core/domain/curriculum';
import type { SubjectCounts } from '@netrota/core/domain/takenSections';
import { calculateAverageNet, calculateTrend } from '@netrota/core/domain/trend';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import { selectJsonRows, SINGLE_ROW } from '../../db/expressions';
import type { Database } from '../../db/pools';

const studentIdPlaceholder = sql.placeholder('studentId');

// A null bound or limit does not restrict the scope.
const scopedResultsQuery = sql`
  select *, row_number() over (order by date, created_at) - 1 as exam_index
  from (
    select exam_id, title, date, created_at, class_id, total_net, is_partial,
      correct + wrong + blank as question_count
    from exam_results
    join exams on exams.id = exam_id
    where student_id = ${studentIdPlaceholder} and published and type = ${sql.placeholder('examType')}
      and date between coalesce(${sql.placeholder('startDate')}::date, '-infinity')
        and coalesce(${sql.placeholder('endDate')}::date, 'infinity')
    order by date desc, created_at desc
    limit ${sql.placeholder('lastExamCount')}
  ) as newest_results`;

const exams = selectJsonRows<ProgressReport['exams'][number]>(
  sql`select exam_id as "examId", title, date from scoped_results order by exam_index`,
);

const totalPoints = selectJsonRows<NetPoint>(sql`
  select exam_index as "examIndex", total_net as net, question_count as "questionCount", (
    select average_net from exam_averages
    where exam_id = scoped_results.exam_id and class_id = scoped_results.class_id and subject_id is null
  ) as "classAverageNet"
  from scoped_results
  where not is_partial
  order by exam_index`);

const subjects = selectJsonRows<SubjectCounts & { points: NetPoint[] }>(sql`
  select subject_id as "subjectId", sum(correct) as correct, sum(wrong) as wrong, sum(blank) as blank,
    json_agg(json_build_object(
      'examIndex', exam_index, 'net', net, 'questionCount', result_subjects.question_count,
      'classAverageNet', (
        select average_net from exam_averages
        where exam_id = scoped_results.exam_id and class_id = scoped_results.class_id
          and subject_id = result_subjects.subject_id)
    ) order by exam_index) as points
  from scoped_results
  join result_subjects using (exam_id)
  where student_id = ${studentIdPlaceholder}
  group by subject_id`);

const topics = selectJsonRows<TopicProgress>(sql`
  select topic_id as "topicId", (select name from topics where id = topic_id) as "topicName",
    subject_id as "subjectId", sum(correct) as correct, sum(wrong) as wrong, sum(blank) as blank,
    round(avg(net), 2) as "averageNet"
  from scoped_results
  join result_topics using (exam_id)
  where student_id = ${studentIdPlaceholder}
  group by topic_id, subject_id`);

const getProgressQuery = definePreparedQuery((db) =>
  db
    .with(db.$with('scoped_results', {}).as(scopedResultsQuery))
    .select({ exams, totalPoints, subjects, topics })
    .from(SINGLE_ROW)
    .prepare('get_progress'),
);

export function createNetSeries(points: NetPoint[]): NetSeries {
  const nets = points.map((point) => point.net);
  return { points, averageNet: calculateAverageNet(nets), trend: calculateTrend(nets) };
}

export async function getProgressReport(
  db: Database,
  studentId: string,
  scope: ReportScope,
): Promise<ProgressReport> {
  const { examType, lastExamCount = null, startDate = null, endDate = null } = scope;
  const [report] = await getProgressQuery(db).execute({
    studentId,
    examType,
    lastExamCount,
    startDate,
    endDate,
  });
  if (!report) throw new Error('get_progress must return one row, received none');
  return {
    examCount: report.exams.length,
    exams: report.exams,
    total: createNetSeries(report.totalPoints),
    subjects: sortBySubject(report.subjects).map((subject) => ({
      ...subject,
      ...createNetSeries(subject.points),
    })),
    topics: report.topics,
  };
}
