import { sql } from 'drizzle-orm';
import { boolean, check, date, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { allowAdmin, allowCommand, isOwnInstitution } from '../policies';

export const institutions = pgTable(
  'institutions',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    messagingAllowed: boolean().notNull().default(false),
    whatsappAllowed: boolean().notNull().default(false),
    attendanceApprovalRequired: boolean().notNull().default(true),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [allowCommand('select', isOwnInstitution(table.id)), allowAdmin({ institutionId: table.id })],
);

export const terms = pgTable(
  'terms',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  (table) => [
    unique('terms_institution_key').on(table.institutionId, table.id),
    check('terms_date_order', sql`${table.startDate} <= ${table.endDate}`),
    allowCommand('select', isOwnInstitution(table.institutionId)),
    allowAdmin(table),
  ],
);
