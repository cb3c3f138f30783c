import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { MIN_AVERAGE_RESULT_COUNT } from '@netrota/core/domain/trend';
import { referenceInInstitution } from '../foreignKeys';
import {
  allowAdmin,
  allowCommand,
  hasRole,
  isOwnInstitution,
  isPublishedExam,
  isVisibleClass,
} from '../policies';
import { examTypeEnum, subjects } from './curriculum';
import { institutions } from './institutions';
import { classes } from './people';

export const exams = pgTable(
  'exams',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    title: text().notNull(),
    type: examTypeEnum().notNull(),
    publisher: text().notNull(),
    date: date().notNull(),
    published: boolean().notNull().default(false),
    ranksPublished: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true })
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [
    unique('exams_institution_key').on(table.institutionId, table.id),
    index('exams_date_index').on(table.institutionId, table.date, table.createdAt),
    allowCommand('select', sql`${table.published} and ${isOwnInstitution(table.institutionId)}`),
    allowAdmin(table),
  ],
);

export const examSections = pgTable(
  'exam_sections',
  {
    institutionId: uuid().notNull(),
    examId: uuid().notNull(),
    subjectId: text()
      .notNull()
      .references(() => subjects.id),
    questionCount: integer().notNull(),
    /** The average over all of the publisher's participants, from an imported file. */
    generalAverageNet: numeric({ precision: 6, scale: 2, mode: 'number' }),
  },
  (table) => [
    primaryKey({ columns: [table.examId, table.subjectId] }),
    unique('exam_sections_question_count_key').on(table.examId, table.subjectId, table.questionCount),
    referenceInInstitution('exam_sections_exam_fk', [table.institutionId, table.examId], exams).onDelete(
      'cascade',
    ),
    check('exam_sections_has_questions', sql`${table.questionCount} > 0`),
    allowCommand('select', isPublishedExam(table.examId)),
    allowAdmin(table),
  ],
);

export const minAverageResultCount = sql.raw(String(MIN_AVERAGE_RESULT_COUNT));

/** Stored by the admin's write, because a student cannot read the results that an average covers. */
export const examAverages = pgTable(
  'exam_averages',
  {
    institutionId: uuid().notNull(),
    examId: uuid().notNull(),
    /** `null` for the whole institution. */
    classId: uuid(),
    /** `null` for the total net, which covers complete results only. */
    subjectId: text(),
    averageNet: numeric({ precision: 6, scale: 2, mode: 'number' }).notNull(),
    resultCount: integer().notNull(),
  },
  (table) => [
    unique('exam_averages_key').on(table.examId, table.classId, table.subjectId).nullsNotDistinct(),
    index('exam_averages_class_index').on(table.institutionId, table.classId),
    referenceInInstitution('exam_averages_exam_fk', [table.institutionId, table.examId], exams).onDelete(
      'cascade',
    ),
    referenceInInstitution('exam_averages_class_fk', [table.institutionId, table.classId], classes).onDelete(
      'cascade',
    ),
    allowCommand(
      'select',
      sql`${isPublishedExam(table.examId)} and (${table.resultCount} >= ${minAverageResultCount}
        or (${hasRole('teacher')} and ${isVisibleClass(table.classId)}))`,
    ),
    allowAdmin(table),
  ],
);
