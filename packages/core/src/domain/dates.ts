import { addHours } from 'date-fns/addHours';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

// Turkey has a fixed offset and no daylight saving time, so no time zone database is needed.
const TURKEY_UTC_OFFSET_HOURS = 3;
const HOURS_PER_DAY = 24;

function formatTurkeyTimestamp(instant: Date): string {
  return addHours(instant, TURKEY_UTC_OFFSET_HOURS).toISOString();
}

/** The `YYYY-MM-DD` date in Turkey at `instant`. */
export function getTurkeyDate(instant: Date): string {
  return formatTurkeyTimestamp(instant).slice(0, 10);
}

/** The `HH:mm` time in Turkey at `instant`. */
export function getTurkeyTime(instant: Date): string {
  return formatTurkeyTimestamp(instant).slice(11, 16);
}

/** The instant of `date` (`YYYY-MM-DD`) and `time` (`HH:mm`) in Turkey. */
export function createTurkeyInstant(date: string, time = '00:00'): Date {
  return addHours(new Date(`${date}T${time}:00Z`), -TURKEY_UTC_OFFSET_HOURS);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getTurkeyDate(addHours(createTurkeyInstant(date), dayCount * HOURS_PER_DAY));
}

/** 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return addDaysToDate(date, 1 - getWeekday(date));
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: 7 }, (_, dayIndex) => addDaysToDate(weekStart, dayIndex));
}
