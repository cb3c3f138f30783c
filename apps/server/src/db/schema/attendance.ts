import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { ATTENDANCE_MARKS, BATCH_STATUSES, type BatchStatus } from '@netrota/core/domain/attendance';
import { referenceInInstitution } from '../foreignKeys';
import { allowAdmin, allowCommand, isCurrentUser, isOwnInstitution, isRelatedStudent } from '../policies';
import { institutions } from './institutions';
import {
  classEnrollments,
  isLessonStaff,
  isVisibleLesson,
  lessonKeyColumns,
  lessons,
  referenceLesson,
} from './lessons';
import { users } from './people';

export const batchStatusEnum = pgEnum('batch_status', BATCH_STATUSES);
export const attendanceMarkEnum = pgEnum('attendance_mark', ATTENDANCE_MARKS);

const isApprovalRequired = sql`(
  select ${institutions.attendanceApprovalRequired} from ${institutions} where ${isOwnInstitution(institutions.id)})`;

/** A lesson has one batch, so the lesson's id is also the batch's id. */
export const attendanceBatches = pgTable(
  'attendance_batches',
  {
    ...lessonKeyColumns,
    /** The teacher or admin who last submitted the batch. */
    teacherId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: batchStatusEnum().notNull(),
    /** Increases with each submission and correction. */
    version: integer().notNull().default(1),
    rejectionReason: text(),
  },
  (table) => [
    primaryKey({ name: 'attendance_batches_pk', columns: [table.lessonId, table.institutionId] }),
    // Partial, because row-level security keeps an enum comparison from being an index condition.
    index('attendance_batches_open_index')
      .on(table.institutionId)
      .where(sql`${table.status} <> 'approved'`),
    index('attendance_batches_teacher_index').on(table.teacherId),
    referenceLesson('attendance_batches_lesson_fk', table),
    check(
      'attendance_batches_rejection_reason',
      sql`(${table.status} = 'rejected') = (${table.rejectionReason} is not null)`,
    ),
    allowCommand(
      'select',
      sql`(${table.status} = 'approved' and ${isVisibleLesson(table.lessonId)}) or ${isLessonStaff(table.lessonId)}`,
    ),
    allowCommand(
      'insert',
      sql`${table.status} = 'submitted' and ${isCurrentUser(table.teacherId)} and ${isLessonStaff(table.lessonId)}`,
    ),
    pgPolicy('allow_update', {
      for: 'update',
      to: 'app_user',
      using: sql`${table.status} <> 'approved' and ${isLessonStaff(table.lessonId)}`,
      withCheck: sql`${isCurrentUser(table.teacherId)}
        and (${table.status} = 'submitted' or (${table.status} = 'approved' and not ${isApprovalRequired}))`,
    }),
    allowAdmin(table),
  ],
);

/** The user can read the lesson's batch, and it has `status`. Only the class's staff can read a submitted one. */
function hasBatchStatus(lessonId: AnyPgColumn, status: BatchStatus): SQL {
  return sql`exists (
    select from ${attendanceBatches}
    where ${attendanceBatches.lessonId} = ${lessonId} and ${attendanceBatches.status} = ${sql.raw(`'${status}'`)})`;
}

export const attendanceEntries = pgTable(
  'attendance_entries',
  { ...lessonKeyColumns, studentId: uuid().notNull(), mark: attendanceMarkEnum().notNull() },
  (table) => {
    const isRollCallMark = sql`${table.mark} <> 'excused' and ${hasBatchStatus(table.lessonId, 'submitted')}`;
    const isStudentInClass = sql`exists (
      select from ${classEnrollments}
      where ${classEnrollments.studentId} = ${table.studentId} and ${classEnrollments.classId} = ${lessons.classId}
        and ${lessons.date} between ${classEnrollments.startDate} and ${classEnrollments.endDate})`;
    return [
      primaryKey({ columns: [table.lessonId, table.studentId] }),
      index('attendance_entries_student_index').on(table.studentId),
      index('attendance_entries_absence_index')
        .on(table.studentId)
        .where(sql`${table.mark} <> 'present'`),
      foreignKey({
        name: 'attendance_entries_batch_fk',
        columns: [table.lessonId, table.institutionId],
        foreignColumns: [attendanceBatches.lessonId, attendanceBatches.institutionId],
      }).onDelete('cascade'),
      referenceInInstitution(
        'attendance_entries_student_fk',
        [table.institutionId, table.studentId],
        users,
      ).onDelete('cascade'),
      allowCommand(
        'select',
        sql`(${isRelatedStudent(table.studentId)} and ${hasBatchStatus(table.lessonId, 'approved')})
          or ${isLessonStaff(table.lessonId)}`,
      ),
      allowCommand('insert', sql`${isRollCallMark} and ${isVisibleLesson(table.lessonId, isStudentInClass)}`),
      allowCommand('update', isRollCallMark),
      allowAdmin(table),
    ];
  },
);
