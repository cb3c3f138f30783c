import { sql } from 'drizzle-orm';
import { index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { allowCommand, isCurrentUser, isInstitutionAdmin, isOwnInstitution } from '../policies';
import { institutions } from './institutions';
import { users } from './people';

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    /** `null` once the user is erased: the request is then done, and holds no personal data. */
    userId: uuid()
      .unique('deletion_requests_user_key')
      .references(() => users.id, { onDelete: 'set null' }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    completedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index('deletion_requests_institution_index').on(table.institutionId),
    allowCommand('select', sql`${isCurrentUser(table.userId)} or ${isInstitutionAdmin(table)}`),
    allowCommand('insert', sql`${isCurrentUser(table.userId)} and ${isOwnInstitution(table.institutionId)}`),
    allowCommand('delete', isCurrentUser(table.userId)),
  ],
);
