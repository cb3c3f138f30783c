import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { MAX_GRADE_SCORE } from '@netrota/core/api/reportCards';
import { referenceInInstitution } from '../foreignKeys';
import { allowAdmin, allowCommand, isInstitutionAdmin, isRelatedStudent } from '../policies';
import { terms } from './institutions';
import { users } from './people';

const reportCardKeyColumns = {
  institutionId: uuid().notNull(),
  studentId: uuid().notNull(),
  termId: uuid().notNull(),
};

export const reportCards = pgTable(
  'report_cards',
  { id: uuid().primaryKey().defaultRandom(), ...reportCardKeyColumns },
  (table) => [
    unique('report_cards_student_term_key').on(table.studentId, table.termId, table.institutionId),
    index('report_cards_term_index').on(table.termId),
    referenceInInstitution('report_cards_term_fk', [table.institutionId, table.termId], terms),
    referenceInInstitution('report_cards_student_fk', [table.institutionId, table.studentId], users).onDelete(
      'cascade',
    ),
    allowCommand('select', sql`${isRelatedStudent(table.studentId)} or ${isInstitutionAdmin(table)}`),
    allowCommand(
      'insert',
      sql`${isInstitutionAdmin(table)}
        and (select role from users where users.id = ${table.studentId}) = 'student'`,
    ),
    allowCommand('delete', isInstitutionAdmin(table)),
  ],
);

export const reportCardGrades = pgTable(
  'report_card_grades',
  {
    ...reportCardKeyColumns,
    subjectName: text().notNull(),
    score: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'report_card_grades_pk',
      columns: [table.studentId, table.termId, table.subjectName],
    }),
    foreignKey({
      name: 'report_card_grades_card_fk',
      columns: [table.studentId, table.termId, table.institutionId],
      foreignColumns: [reportCards.studentId, reportCards.termId, reportCards.institutionId],
    }).onDelete('cascade'),
    check(
      'report_card_grades_score_range',
      sql`${table.score} between 0 and ${sql.raw(String(MAX_GRADE_SCORE))}`,
    ),
    allowCommand('select', isRelatedStudent(table.studentId)),
    allowAdmin(table),
  ],
);
