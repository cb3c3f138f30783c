import { sql } from 'drizzle-orm';
import { addDaysToDate, createTurkeyInstant, getTurkeyDate, getWeekStart } from '@netrota/core/domain/dates';
import { WEEKDAY_COUNT } from '@netrota/core/domain/schedule';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { lessons } from '../../db/schema/lessons';
import type { StoredSlot } from './queries';

/** Copies `slot` into a lesson on each of `dates`, unless its class has a stored lesson in that hour. */
export function storeLessons(db: Database, slot: StoredSlot, dates: string[]): Promise<void> {
  const { institutionId, classId, teacherId, subjectId, hour } = slot;
  const details = {
    institutionId,
    classId,
    teacherId,
    subjectId,
    hour,
    startTime: slot.start,
    endTime: slot.end,
  };
  const rows = dates.map((date) => ({ ...details, slotId: slot.id, date }));
  return insertRows(db, lessons, rows, sql`on conflict do nothing`);
}

/** Stores the lessons that started while `slot` was in effect, so that changing it leaves them as they were. */
export function storePastLessons({ db, now }: UserTransaction, slot: StoredSlot): Promise<void> {
  const dates = [];
  let date = addDaysToDate(getWeekStart(getTurkeyDate(slot.effectiveAt)), slot.weekday - 1);
  while (createTurkeyInstant(date, slot.start) <= now) {
    if (createTurkeyInstant(date, slot.start) >= slot.effectiveAt) dates.push(date);
    date = addDaysToDate(date, WEEKDAY_COUNT);
  }
  return storeLessons(db, slot, dates);
}
