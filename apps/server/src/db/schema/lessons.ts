import { sql, type SQL } from 'drizzle-orm';
import {
  date,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { referenceInInstitution } from '../foreignKeys';
import { allowCommand, hasRole, isRelatedStudent, isVisibleClass } from '../policies';
import { topics } from './curriculum';
import { institutions } from './institutions';
import { classes, users } from './people';
import { scheduleSlots, slotDetailColumns } from './schedule';

/** The user teaches the class or administers its institution. */
export function isClassStaff(classId: AnyPgColumn): SQL {
  return sql`((${hasRole('teacher')} or ${hasRole('admin')}) and ${isVisibleClass(classId)})`;
}

/** Each period that a student spent in a class. A trigger on `users` writes it. */
export const classEnrollments = pgTable(
  'class_enrollments',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid().notNull(),
    classId: uuid().notNull(),
    studentId: uuid().notNull(),
    /** `-infinity` for a student's first class. */
    startDate: date().notNull(),
    /** The date on which the student left, or `infinity`. */
    endDate: date().notNull().default('infinity'),
  },
  (table) => [
    index('class_enrollments_class_index').on(table.classId),
    index('class_enrollments_student_index').on(table.studentId, table.classId),
    referenceInInstitution(
      'class_enrollments_class_fk',
      [table.institutionId, table.classId],
      classes,
    ).onDelete('cascade'),
    referenceInInstitution(
      'class_enrollments_student_fk',
      [table.institutionId, table.studentId],
      users,
    ).onDelete('cascade'),
    allowCommand('select', sql`${isRelatedStudent(table.studentId)} or ${isClassStaff(table.classId)}`),
  ],
);

/**
 * A copy of a slot on one date. It is stored when something is first recorded for the lesson, or before
 * the slot changes.
 */
export const lessons = pgTable(
  'lessons',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    /** Not a foreign key: with `date`, it still identifies the lesson after the slot is deleted. */
    slotId: uuid().notNull(),
    /** `null` after the class is deleted; its former students keep their absences. */
    classId: uuid().references(() => classes.id, { onDelete: 'set null' }),
    date: date().notNull(),
    ...slotDetailColumns,
  },
  (table) => [
    unique('lessons_institution_key').on(table.institutionId, table.id),
    unique('lessons_slot_key').on(table.slotId, table.date),
    unique('lessons_class_hour_key').on(table.classId, table.date, table.hour),
    index('lessons_date_index').on(table.institutionId, table.date),
    index('lessons_teacher_index').on(table.teacherId, table.date),
    allowCommand(
      'select',
      sql`${isVisibleClass(table.classId)}
        or exists (
          select from ${classEnrollments} where ${classEnrollments.classId} = ${table.classId}
            and ${table.date} between ${classEnrollments.startDate} and ${classEnrollments.endDate})`,
    ),
    allowCommand(
      'insert',
      sql`${isClassStaff(table.classId)}
        and ${table.date} <= (app.get_request_time() at time zone 'Europe/Istanbul')::date
        and exists (
          select from ${scheduleSlots} where ${scheduleSlots.id} = ${table.slotId}
            and ${scheduleSlots.institutionId} = ${table.institutionId}
            and ${scheduleSlots.classId} = ${table.classId}
            and ${scheduleSlots.subjectId} = ${table.subjectId}
            and ${scheduleSlots.hour} = ${table.hour}
            and ${scheduleSlots.weekday} = extract(isodow from ${table.date}))`,
    ),
  ],
);

type LessonKey = Record<'institutionId' | 'lessonId', AnyPgColumn>;

export const lessonKeyColumns = { institutionId: uuid().notNull(), lessonId: uuid().notNull() };

export function referenceLesson(name: string, table: LessonKey): ForeignKeyBuilder {
  return referenceInInstitution(name, [table.institutionId, table.lessonId], lessons).onDelete('cascade');
}

/** The user can read the lesson, and it satisfies `condition`. */
export function isVisibleLesson(lessonId: AnyPgColumn, condition: SQL = sql`true`): SQL {
  return sql`exists (select from ${lessons} where ${lessons.id} = ${lessonId} and ${condition})`;
}

export function isLessonStaff(lessonId: AnyPgColumn): SQL {
  return isVisibleLesson(lessonId, isClassStaff(lessons.classId));
}

/** The teacher's description of what a lesson covered. */
export const coveredTopics = pgTable(
  'covered_topics',
  { ...lessonKeyColumns, text: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.lessonId] }),
    referenceLesson('covered_topics_lesson_fk', table),
    allowCommand('select', isVisibleLesson(table.lessonId)),
    allowCommand('all', isLessonStaff(table.lessonId)),
  ],
);

/** The curriculum topics that a lesson covered. */
export const lessonTopics = pgTable(
  'lesson_topics',
  {
    ...lessonKeyColumns,
    topicId: text()
      .notNull()
      .references(() => topics.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.lessonId, table.topicId] }),
    index('lesson_topics_topic_index').on(table.topicId),
    referenceLesson('lesson_topics_lesson_fk', table),
    allowCommand('select', isVisibleLesson(table.lessonId)),
    allowCommand('delete', isLessonStaff(table.lessonId)),
    allowCommand(
      'insert',
      isVisibleLesson(
        table.lessonId,
        sql`${isClassStaff(lessons.classId)}
          and ${lessons.subjectId} = (select ${topics.subjectId} from ${topics} where ${topics.id} = ${table.topicId})`,
      ),
    ),
  ],
);
