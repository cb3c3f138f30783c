import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
  type AnyPgColumn,
  type PgPolicy,
} from 'drizzle-orm/pg-core';
import {
  MAX_TASK_NOTE_LENGTH,
  MAX_TASK_QUESTION_COUNT,
  STORED_TASK_STATUSES,
  TASK_KINDS,
} from '@netrota/core/domain/program';
import { referenceInInstitution } from '../foreignKeys';
import { allowCommand, isCurrentUser, isInstitutionAdmin, isRelatedStudent } from '../policies';
import { subjects, topics } from './curriculum';
import { users } from './people';

type StudentKey = Record<'institutionId' | 'studentId', AnyPgColumn>;

export const taskKindEnum = pgEnum('task_kind', TASK_KINDS);
export const taskStatusEnum = pgEnum('task_status', STORED_TASK_STATUSES);

const studentKeyColumns = { institutionId: uuid().notNull(), studentId: uuid().notNull() };

function allowReaders(table: StudentKey): PgPolicy {
  return allowCommand('select', sql`${isRelatedStudent(table.studentId)} or ${isInstitutionAdmin(table)}`);
}

function allowGuidanceTeacher({ studentId }: StudentKey): PgPolicy {
  return allowCommand(
    'all',
    sql`(select is_guidance from users where users.id = app.get_user_id()) and ${isRelatedStudent(studentId)}`,
  );
}

function isQuestionCount(column: AnyPgColumn): SQL {
  return sql`${column} between 0 and ${sql.raw(String(MAX_TASK_QUESTION_COUNT))}`;
}

export const studyPrograms = pgTable(
  'study_programs',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...studentKeyColumns,
    weekStart: date().notNull(),
    /** The teacher who saved last. */
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    version: integer().notNull().default(1),
  },
  (table) => [
    unique('study_programs_week_key').on(table.studentId, table.weekStart, table.institutionId),
    index('study_programs_author_index').on(table.authorId),
    referenceInInstitution(
      'study_programs_student_fk',
      [table.institutionId, table.studentId],
      users,
    ).onDelete('cascade'),
    check('study_programs_starts_on_monday', sql`extract(isodow from ${table.weekStart}) = 1`),
    allowReaders(table),
    allowGuidanceTeacher(table),
  ],
);

export const programTasks = pgTable(
  'program_tasks',
  {
    id: uuid().primaryKey(),
    ...studentKeyColumns,
    weekStart: date().notNull(),
    day: date().notNull(),
    sortIndex: integer().notNull(),
    subjectId: text()
      .notNull()
      .references(() => subjects.id),
    topicId: text(),
    kind: taskKindEnum().notNull(),
    targetQuestions: integer().notNull(),
    note: text(),
  },
  (table) => [
    unique('program_tasks_student_key').on(table.id, table.studentId, table.institutionId),
    index('program_tasks_week_index').on(table.studentId, table.weekStart),
    // With task_progress_done_index, it counts an institution's missed tasks without reading either table.
    index('program_tasks_day_index').on(table.studentId, table.day, table.id),
    index('program_tasks_topic_index').on(table.topicId),
    foreignKey({
      name: 'program_tasks_program_fk',
      columns: [table.studentId, table.weekStart, table.institutionId],
      foreignColumns: [studyPrograms.studentId, studyPrograms.weekStart, studyPrograms.institutionId],
    }).onDelete('cascade'),
    foreignKey({
      name: 'program_tasks_topic_fk',
      columns: [table.topicId, table.subjectId],
      foreignColumns: [topics.id, topics.subjectId],
    }),
    check('program_tasks_day_in_week', sql`${table.day} - ${table.weekStart} between 0 and 6`),
    check('program_tasks_target_range', isQuestionCount(table.targetQuestions)),
    check(
      'program_tasks_note_length',
      sql`length(${table.note}) <= ${sql.raw(String(MAX_TASK_NOTE_LENGTH))}`,
    ),
    allowReaders(table),
    allowGuidanceTeacher(table),
  ],
);

/**
 * The student's part of a task; a task without a row is pending. It is a separate table because
 * policies protect rows, and the student and the teacher must not write each other's columns.
 */
export const taskProgress = pgTable(
  'task_progress',
  {
    taskId: uuid().primaryKey(),
    ...studentKeyColumns,
    status: taskStatusEnum().notNull(),
    solved: integer(),
    changedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    foreignKey({
      name: 'task_progress_task_fk',
      columns: [table.taskId, table.studentId, table.institutionId],
      foreignColumns: [programTasks.id, programTasks.studentId, programTasks.institutionId],
    }).onDelete('cascade'),
    index('task_progress_done_index')
      .on(table.studentId, table.taskId)
      .where(sql`${table.status} = 'done'`),
    check('task_progress_solved_range', isQuestionCount(table.solved)),
    allowReaders(table),
    allowCommand('all', isCurrentUser(table.studentId)),
  ],
);
