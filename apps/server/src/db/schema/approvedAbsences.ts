import { sql } from 'drizzle-orm';
import { date, integer, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { attendanceMarkEnum } from './attendance';

/** Each approved absent, late or excused mark, with its lesson. */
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
  join attendance_batches as batches on batches.lesson_id = entries.lesson_id
  join lessons on lessons.id = entries.lesson_id
  where entries.mark <> 'present' and batches.status = 'approved'
`);
