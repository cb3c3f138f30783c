import { and, eq, inArray } from 'drizzle-orm';
import { range, sortBy, uniqBy } from 'es-toolkit';
import type { LessonKey, LessonSummary } from '@netrota/core/api/schoolLessons';
import {
  addDaysToDate,
  createTurkeyInstant,
  getTurkeyDate,
  getWeekday,
  getWeekStart,
} from '@netrota/core/domain/dates';
import { equalsAny } from '../../db/expressions';
import type { UserTransaction } from '../../db/runUserTransaction';
import { lessons } from '../../db/schema/lessons';
import { scheduleSlots } from '../../db/schema/schedule';
import { ApiError } from '../../http/ApiError';
import { listSlots, type StoredSlot } from '../schedule/queries';
import { storeLessons } from '../schedule/storeLessons';
import { listStoredLessons, type StoredLesson } from './storedLessons';

/** A lesson has no `id` until it is stored. */
export type Lesson = LessonSummary & { id: string | null };

function createPlannedLesson(slot: StoredSlot, date: string, now: Date): Lesson {
  const isAttendanceMissing =
    date >= getTurkeyDate(slot.effectiveAt) && createTurkeyInstant(date, slot.start) <= now;
  return { ...slot, id: null, slotId: slot.id, date, batch: null, isAttendanceMissing };
}

function isPlannedOn(slot: StoredSlot, date: string): boolean {
  return getWeekday(date) === slot.weekday && date >= getWeekStart(getTurkeyDate(slot.effectiveAt));
}

/** A teacher's own lessons, or all of them for an admin. A stored lesson replaces what its class's slot plans. */
export async function listLessons(
  transaction: UserTransaction,
  startDate: string,
  dayCount: number,
): Promise<Lesson[]> {
  const { user, now } = transaction;
  const dates = range(dayCount).map((dayIndex) => addDaysToDate(startDate, dayIndex));
  const storedLessons = await listStoredLessons(transaction, equalsAny(lessons.date, dates));
  const isAdmin = user.role === 'admin';
  const slots = await listSlots(
    transaction,
    isAdmin ? inArray(scheduleSlots.weekday, dates.map(getWeekday)) : eq(scheduleSlots.teacherId, user.id),
  );
  const plannedLessons = slots.flatMap((slot) =>
    dates.filter((date) => isPlannedOn(slot, date)).map((date) => createPlannedLesson(slot, date, now)),
  );
  const classLessons = uniqBy(
    [...storedLessons, ...plannedLessons],
    ({ classId, date, hour }) => `${classId} ${date} ${hour}`,
  );
  const userLessons = classLessons.filter((lesson) => isAdmin || lesson.teacherId === user.id);
  return sortBy(userLessons, ['date', 'start', 'className']);
}

async function findStoredLesson(
  transaction: UserTransaction,
  { slotId, date }: LessonKey,
): Promise<StoredLesson | undefined> {
  const [lesson] = await listStoredLessons(
    transaction,
    and(eq(lessons.slotId, slotId), eq(lessons.date, date)),
  );
  return lesson;
}

async function getLessonSlot(transaction: UserTransaction, { slotId, date }: LessonKey): Promise<StoredSlot> {
  const [slot] = await listSlots(transaction, eq(scheduleSlots.id, slotId));
  if (!slot) throw new ApiError('forbidden', `slot ${slotId} is not visible to the user`);
  if (getWeekday(date) !== slot.weekday) {
    throw new ApiError('wrong_weekday', `date must be on weekday ${slot.weekday}, received ${date}`);
  }
  return slot;
}

export async function getLesson(transaction: UserTransaction, key: LessonKey): Promise<Lesson> {
  const storedLesson = await findStoredLesson(transaction, key);
  return (
    storedLesson ?? createPlannedLesson(await getLessonSlot(transaction, key), key.date, transaction.now)
  );
}

/** Returns the lesson that a record will refer to, and stores it on first use. */
export async function getOrStoreLesson(transaction: UserTransaction, key: LessonKey): Promise<StoredLesson> {
  const storedLesson = await findStoredLesson(transaction, key);
  if (storedLesson) return storedLesson;

  const slot = await getLessonSlot(transaction, key);
  const today = getTurkeyDate(transaction.now);
  if (key.date > today)
    throw new ApiError('future_lesson', `date must not be after ${today}, received ${key.date}`);
  await storeLessons(transaction.db, slot, [key.date]);
  const lesson = await findStoredLesson(transaction, key);
  if (!lesson)
    throw new ApiError('conflict', `the class had another lesson in hour ${slot.hour} of ${key.date}`);
  return lesson;
}
