export const WEEKDAY_COUNT = 7;
export const MAX_LESSON_HOUR = 10;

export const WEEKDAYS = Array.from({ length: WEEKDAY_COUNT }, (_, index) => index + 1);
export const LESSON_HOURS = Array.from({ length: MAX_LESSON_HOUR }, (_, index) => index + 1);

const MINUTES_PER_HOUR = 60;
const LAST_MINUTE_OF_DAY = 24 * MINUTES_PER_HOUR - 1;
const DEFAULT_BREAK_MINUTES = 10;
const DEFAULT_FIRST_HOUR: HourTimes = { hour: 1, start: '09:00', end: '09:40' };

/** `HH:mm` times in Turkey. */
export interface TimeRange {
  start: string;
  end: string;
}

export interface HourTimes extends TimeRange {
  hour: number;
}

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** The result stops at 23:59. */
function addMinutesToTime(time: string, minuteCount: number): string {
  const minutes = Math.min(parseMinutes(time) + minuteCount, LAST_MINUTE_OF_DAY);
  return [Math.floor(minutes / MINUTES_PER_HOUR), minutes % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function getDurationMinutes({ start, end }: TimeRange): number {
  return Math.max(0, parseMinutes(end) - parseMinutes(start));
}

/** Moves `range` to `start`, keeping its duration. */
export function moveTimeRange(range: TimeRange, start: string): TimeRange {
  return { start, end: addMinutesToTime(start, getDurationMinutes(range)) };
}

/** The known times of `hour`, or a continuation of the nearest earlier hour. `knownHours` is ordered by hour. */
export function suggestHourTimes(knownHours: readonly HourTimes[], hour: number): TimeRange {
  const nearestHour = knownHours.filter((knownHour) => knownHour.hour <= hour).at(-1) ?? DEFAULT_FIRST_HOUR;
  const offsetMinutes = (hour - nearestHour.hour) * (getDurationMinutes(nearestHour) + DEFAULT_BREAK_MINUTES);
  return moveTimeRange(nearestHour, addMinutesToTime(nearestHour.start, offsetMinutes));
}

export type LessonPhase = 'upcoming' | 'current' | 'ended';

/** A lesson is current from its start up to, but not including, its end. */
export function getLessonPhase(
  lesson: TimeRange & { date: string },
  today: string,
  currentTime: string,
): LessonPhase {
  const now = `${today} ${currentTime}`;
  if (now < `${lesson.date} ${lesson.start}`) return 'upcoming';
  return now < `${lesson.date} ${lesson.end}` ? 'current' : 'ended';
}
