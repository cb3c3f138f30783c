import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, time, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { MAX_LESSON_HOUR, WEEKDAY_COUNT } from '@netrota/core/domain/schedule';
import { referenceInInstitution } from '../foreignKeys';
import { allowAdmin, allowCommand, isVisibleClass } from '../policies';
import { subjects } from './curriculum';
import { classes, users } from './people';

/** The columns that a lesson copies from its slot. */
export const slotDetailColumns = {
  teacherId: uuid().references(() => users.id, { onDelete: 'set null' }),
  subjectId: text()
    .notNull()
    .references(() => subjects.id),
  hour: integer().notNull(),
  startTime: time().notNull(),
  endTime: time().notNull(),
};

/** The current weekly schedule. Its history is in `lessons`. */
export const scheduleSlots = pgTable(
  'schedule_slots',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid().notNull(),
    classId: uuid().notNull(),
    weekday: integer().notNull(),
    ...slotDetailColumns,
    /** When the slot was created or last changed. */
    effectiveAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('schedule_slots_class_hour_key').on(table.institutionId, table.classId, table.weekday, table.hour),
    unique('schedule_slots_teacher_hour_key').on(table.teacherId, table.weekday, table.hour),
    referenceInInstitution('schedule_slots_class_fk', [table.institutionId, table.classId], classes).onDelete(
      'cascade',
    ),
    check(
      'schedule_slots_weekday_range',
      sql`${table.weekday} between 1 and ${sql.raw(String(WEEKDAY_COUNT))}`,
    ),
    check('schedule_slots_hour_range', sql`${table.hour} between 1 and ${sql.raw(String(MAX_LESSON_HOUR))}`),
    check('schedule_slots_time_order', sql`${table.startTime} < ${table.endTime}`),
    allowCommand('select', isVisibleClass(table.classId)),
    allowAdmin(table),
  ],
);
