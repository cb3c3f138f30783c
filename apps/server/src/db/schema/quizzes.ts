import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { MAX_QUIZ_QUESTION_COUNT } from '@netrota/core/domain/quizzes';
import { referenceInInstitution } from '../foreignKeys';
import { allowCommand, hasRole, isInstitutionAdmin, isRelatedStudent } from '../policies';
import { subjects } from './curriculum';
import { institutions } from './institutions';
import { users } from './people';
import { isAuthor } from './questions';

// The policies that write a quiz's questions and assignees are in migrations/0013_quiz_access.sql.

const requestTime = sql`(select app.get_request_time())`;

export const quizzes = pgTable(
  'quizzes',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    title: text().notNull(),
    /** `subjectId` and `questionCount` are stored because a student cannot read an upcoming quiz's questions. */
    subjectId: text().references(() => subjects.id),
    questionCount: integer().notNull(),
    opensAt: timestamp({ withTimezone: true }).notNull(),
    dueAt: timestamp({ withTimezone: true }).notNull(),
    /** Whether the assignees have been notified that the quiz is open. */
    isAnnounced: boolean().notNull().default(false),
  },
  (table) => [
    unique('quizzes_institution_key').on(table.institutionId, table.id),
    index('quizzes_author_index').on(table.authorId, table.dueAt),
    index('quizzes_unannounced_index')
      .on(table.opensAt)
      .where(sql`not ${table.isAnnounced}`),
    check('quizzes_time_order', sql`${table.opensAt} < ${table.dueAt}`),
    check(
      'quizzes_question_count',
      sql`${table.questionCount} between 1 and ${sql.raw(String(MAX_QUIZ_QUESTION_COUNT))}`,
    ),
    allowCommand(
      'select',
      sql`${isAuthor(table)} or ${isInstitutionAdmin(table)} or ${hasRelatedAssignee(table.id)}`,
    ),
    allowCommand('insert', sql`${isAuthor(table)} and ${table.opensAt} >= ${requestTime}`),
    allowCommand('update', sql`${isAuthor(table)} and ${table.dueAt} > ${requestTime}`),
    allowCommand('delete', isAuthor(table)),
  ],
);

function hasRelatedAssignee(quizId: AnyPgColumn): SQL {
  return sql`exists (select from ${quizAssignees}
    where ${quizAssignees.quizId} = ${quizId} and ${isRelatedStudent(quizAssignees.studentId)})`;
}

/** True for the quiz's author, and from `releaseTime` on for an assignee: no other student sees the quiz's row. */
function isReleased(quizId: AnyPgColumn, releaseTime: AnyPgColumn): SQL {
  return sql`exists (select from ${quizzes} where ${quizzes.id} = ${quizId}
    and (${isAuthor(quizzes)} or (${hasRole('student')} and ${releaseTime} <= ${requestTime})))`;
}

export const quizQuestions = pgTable(
  'quiz_questions',
  {
    institutionId: uuid().notNull(),
    quizId: uuid().notNull(),
    questionIndex: integer().notNull(),
    /** The copied bank question. It has no foreign key, because the copy outlives it. */
    questionId: uuid().notNull(),
    subjectId: text()
      .notNull()
      .references(() => subjects.id),
    stem: text().notNull(),
    options: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.quizId, table.questionIndex] }),
    referenceInInstitution('quiz_questions_quiz_fk', [table.institutionId, table.quizId], quizzes).onDelete(
      'cascade',
    ),
    allowCommand('select', isReleased(table.quizId, quizzes.opensAt)),
  ],
);

/** Separate from `quiz_questions`, because a row policy cannot hide one column until the due time. */
export const quizCorrectAnswers = pgTable(
  'quiz_correct_answers',
  { quizId: uuid().notNull(), questionIndex: integer().notNull(), correctIndex: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.quizId, table.questionIndex] }),
    foreignKey({
      name: 'quiz_correct_answers_question_fk',
      columns: [table.quizId, table.questionIndex],
      foreignColumns: [quizQuestions.quizId, quizQuestions.questionIndex],
    }).onDelete('cascade'),
    allowCommand('select', isReleased(table.quizId, quizzes.dueAt)),
  ],
);

export const quizAssignees = pgTable(
  'quiz_assignees',
  { institutionId: uuid().notNull(), quizId: uuid().notNull(), studentId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.quizId, table.studentId] }),
    index('quiz_assignees_student_index').on(table.studentId),
    referenceInInstitution('quiz_assignees_quiz_fk', [table.institutionId, table.quizId], quizzes).onDelete(
      'cascade',
    ),
    referenceInInstitution(
      'quiz_assignees_student_fk',
      [table.institutionId, table.studentId],
      users,
    ).onDelete('cascade'),
    allowCommand('select', sql`${isRelatedStudent(table.studentId)} or ${isInstitutionAdmin(table)}`),
  ],
);

/** Written only by `app.submit_quiz_attempt`, which reads the correct answers. */
export const quizAttempts = pgTable(
  'quiz_attempts',
  {
    institutionId: uuid().notNull(),
    quizId: uuid().notNull(),
    studentId: uuid().notNull(),
    /** An unanswered question is a NULL element. */
    answers: integer().array().$type<(number | null)[]>().notNull(),
    correctCount: integer().notNull(),
    score: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    submittedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.quizId, table.studentId] }),
    index('quiz_attempts_student_index').on(table.studentId),
    referenceInInstitution(
      'quiz_attempts_student_fk',
      [table.institutionId, table.studentId],
      users,
    ).onDelete('cascade'),
    foreignKey({
      name: 'quiz_attempts_assignee_fk',
      columns: [table.quizId, table.studentId],
      foreignColumns: [quizAssignees.quizId, quizAssignees.studentId],
    }).onDelete('cascade'),
    allowCommand('select', sql`${isRelatedStudent(table.studentId)} or ${isInstitutionAdmin(table)}`),
  ],
);
