import { sql } from 'drizzle-orm';
import { date, integer, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { attendanceMarkEnum } from './attendance';

/**
 * Each approved absent, late or excused mark, with its lesson. Filter it by student. The `limit` makes the
 * planner look up each mark's lesson by key, instead of applying the row policy to every lesson in a period.
 */
export const approvedAbsences = pgView('approved_absences', {
  studentId: uuid('student_id').notNull(),
  mark: attendanceMarkEnum('mark').notNull(),
  lessonId: uuid('lesson_id').notNull(),
  date: date('date').notNull(),
  hour: integer('hour').notNull(),
  subjectId: text('subject_id').notNull(),
}).with({ securityInvoker: true }).as(sql`
  select entries.student_id, entries.mark, entries.lesson_id, lessons.date, lessons.hour, lessons.subject_id
  from attendance_entries as entries
  cross join lateral (
    select lessons.date, lessons.hour, lessons.subject_id
    from lessons join attendance_batches as batches on batches.lesson_id = lessons.id
    where lessons.id = entries.lesson_id and batches.status = 'approved'
    limit 1
  ) as lessons
  where entries.mark <> 'present'
`);
