import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@netrota/core/domain/questions';
import { allowCommand, hasRole, isCurrentUser, isOwnInstitution } from '../policies';
import { topics } from './curriculum';
import { institutions } from './institutions';
import { users } from './people';

export function isAuthor(table: { institutionId: AnyPgColumn; authorId: AnyPgColumn }): SQL {
  return sql`(${hasRole('teacher')} and ${isCurrentUser(table.authorId)} and ${isOwnInstitution(table.institutionId)})`;
}

/** The question bank. Only teachers read it; students read a quiz's copies. */
export const questions = pgTable(
  'questions',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    subjectId: text().notNull(),
    topicId: text().notNull(),
    stem: text().notNull(),
    options: text().array().notNull(),
    correctIndex: integer().notNull(),
    /** `foldText` of the stem and the options. */
    searchText: text().notNull(),
    createdAt: timestamp({ withTimezone: true })
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [
    foreignKey({
      name: 'questions_topic_fk',
      columns: [table.topicId, table.subjectId],
      foreignColumns: [topics.id, topics.subjectId],
    }),
    index('questions_institution_index').on(table.institutionId, table.createdAt, table.id),
    index('questions_subject_index').on(table.institutionId, table.subjectId, table.createdAt, table.id),
    index('questions_topic_index').on(table.topicId, table.institutionId, table.createdAt, table.id),
    index('questions_author_index').on(table.authorId),
    check(
      'questions_option_count',
      sql`cardinality(${table.options}) between ${sql.raw(`${MIN_OPTION_COUNT} and ${MAX_OPTION_COUNT}`)}`,
    ),
    check(
      'questions_correct_index',
      sql`${table.correctIndex} between 0 and cardinality(${table.options}) - 1`,
    ),
    allowCommand('select', sql`${hasRole('teacher')} and ${isOwnInstitution(table.institutionId)}`),
    // The policies of topics hide those of other institutions, which the foreign key would accept.
    allowCommand(
      'all',
      sql`${isAuthor(table)} and exists (select from ${topics} where ${topics.id} = ${table.topicId})`,
    ),
  ],
);
