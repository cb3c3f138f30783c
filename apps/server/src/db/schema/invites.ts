import { pgEnum, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INVITE_STATUSES } from '@netrota/core/api/people';
import { referenceInInstitution } from '../foreignKeys';
import { allowAdmin } from '../policies';
import { users } from './people';

export const inviteStatusEnum = pgEnum('invite_status', INVITE_STATUSES);

/** Each user's last invite. Its code is in `account_codes`, which no user can read. */
export const invites = pgTable(
  'invites',
  {
    userId: uuid().primaryKey(),
    institutionId: uuid().notNull(),
    status: inviteStatusEnum().notNull(),
    invitedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    referenceInInstitution('invites_user_fk', [table.institutionId, table.userId], users).onDelete('cascade'),
    allowAdmin(table),
  ],
);
