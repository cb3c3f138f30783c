import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { COACH_MESSAGE_ROLES } from '@netrota/core/api/coach';
import { referenceInInstitution } from '../foreignKeys';
import { allowCommand, hasRole, isCurrentUser } from '../policies';
import { users } from './people';

export const coachMessageRoleEnum = pgEnum('coach_message_role', COACH_MESSAGE_ROLES);

const studentRowColumns = {
  id: uuid().primaryKey().defaultRandom(),
  institutionId: uuid().notNull(),
  studentId: uuid().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
};

/** Only the student reaches these rows: there is no policy for admins. */
function restrictToStudent(
  tableName: string,
  table: Record<keyof typeof studentRowColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    index(`${tableName}_student_index`).on(table.studentId, table.createdAt),
    referenceInInstitution(`${tableName}_student_fk`, [table.institutionId, table.studentId], users).onDelete(
      'cascade',
    ),
    allowCommand('all', sql`${hasRole('student')} and ${isCurrentUser(table.studentId)}`),
  ];
}

/** A question is stored together with its reply, so the questions of a day are its used quota. */
export const coachMessages = pgTable(
  'coach_messages',
  {
    ...studentRowColumns,
    /** Orders a question and its reply, which share a `createdAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity({ name: 'coach_messages_sequence' }),
    role: coachMessageRoleEnum().notNull(),
    text: text().notNull(),
  },
  (table) => restrictToStudent('coach_messages', table),
);

/** A question that is waiting for the language model. */
export const coachReservations = pgTable('coach_reservations', studentRowColumns, (table) =>
  restrictToStudent('coach_reservations', table),
);
