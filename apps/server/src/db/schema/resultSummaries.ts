import { sql } from 'drizzle-orm';
import { boolean, date, integer, numeric, pgView, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { examTypeEnum } from './curriculum';
import { minAverageResultCount } from './exams';

/**
 * Each result with its exam, and its change from the student's previous result. A change exists only
 * between two published, complete results of one exam type.
 */
export const resultSummaries = pgView('result_summaries', {
  studentId: uuid('student_id').notNull(),
  classId: uuid('class_id'),
  examId: uuid('exam_id').notNull(),
  title: text('title').notNull(),
  type: examTypeEnum('type').notNull(),
  publisher: text('publisher').notNull(),
  date: date('date').notNull(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  published: boolean('published').notNull(),
  correct: integer('correct').notNull(),
  wrong: integer('wrong').notNull(),
  blank: integer('blank').notNull(),
  totalNet: numeric('total_net', { mode: 'number' }).notNull(),
  isPartial: boolean('is_partial').notNull(),
  netChange: numeric('net_change', { mode: 'number' }),
  averageChange: numeric('average_change', { mode: 'number' }),
}).with({ securityInvoker: true }).as(sql`
  select results.student_id, results.class_id, results.exam_id,
    exams.title, exams.type, exams.publisher, exams.date, exams.created_at, exams.published,
    results.correct, results.wrong, results.blank, results.total_net, results.is_partial,
    case when is_comparable then results.total_net - lag(results.total_net) over history end as net_change,
    case when is_comparable then averages.average_net - lag(averages.average_net) over history end as average_change
  from exam_results as results
  join exams on exams.id = results.exam_id
  cross join lateral (select exams.published and not results.is_partial as is_comparable) as comparability
  left join exam_averages as averages on averages.exam_id = results.exam_id
    and averages.class_id is null and averages.subject_id is null
    and averages.result_count >= ${minAverageResultCount}
  window history as (
    partition by results.student_id, exams.type, is_comparable order by exams.date, exams.created_at)
`);
