import { index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { allowAdmin } from '../policies';
import { institutions } from './institutions';
import { userRoleEnum } from './people';

export const announcements = pgTable(
  'announcements',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    title: text().notNull(),
    body: text().notNull(),
    /** `null` for every role. */
    role: userRoleEnum(),
    /** The class's name when the announcement was sent, or `null` for the whole institution. */
    className: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('announcements_institution_key').on(table.institutionId, table.id),
    index('announcements_time_index').on(table.institutionId, table.createdAt),
    allowAdmin(table),
  ],
);
