import { range } from 'es-toolkit';
import type { ExamTrack } from '@netrota/core/domain/curriculum';
import { addDaysToDate, createTurkeyInstant, getWeekday } from '@netrota/core/domain/dates';
import { suggestHourTimes, WEEKDAY_COUNT } from '@netrota/core/domain/schedule';
import { insertRows } from '../../apps/server/src/db/insertRows';
import { scheduleSlots } from '../../apps/server/src/db/schema/schedule';
import { pickCyclically } from './names';
import type { SeedContext, SeededClass } from './seedContext';

export const HISTORY_DAY_COUNT = 21;

const HOURS_PER_DAY = 4;
const SESSION_STARTS = [
  { hour: 1, start: '09:00', end: '09:40' },
  { hour: 5, start: '13:00', end: '13:40' },
];

// In this order, the first class has mathematics in today's third hour.
const DEPARTMENTS = ['turkish', 'science', 'history', 'math'] as const;

const SUBJECT_IDS: Record<ExamTrack, Record<(typeof DEPARTMENTS)[number], string[]>> = {
  LGS: {
    turkish: ['lgs_turkish'],
    science: ['lgs_science'],
    history: ['lgs_history', 'lgs_religion'],
    math: ['lgs_math'],
  },
  YKS: {
    turkish: ['tyt_turkish', 'ayt_literature'],
    science: ['tyt_physics', 'tyt_chemistry', 'tyt_biology'],
    history: ['tyt_history', 'tyt_geography'],
    math: ['tyt_math', 'ayt_math'],
  },
};

/** The classes rotate through the departments one step apart, so no teacher has two lessons at once. */
function createClassSlots(
  { institutionId, today, teachers, logins }: SeedContext,
  seededClass: SeededClass,
  classIndex: number,
): (typeof scheduleSlots.$inferInsert)[] {
  const firstHour = classIndex % 2 === 0 ? 1 : 3;
  const effectiveAt = createTurkeyInstant(addDaysToDate(today, -HISTORY_DAY_COUNT));
  return range(WEEKDAY_COUNT).flatMap((dayOffset) =>
    range(firstHour, firstHour + HOURS_PER_DAY).map((hour) => {
      const department = pickCyclically(DEPARTMENTS, classIndex + dayOffset + hour);
      const { start, end } = suggestHourTimes(SESSION_STARTS, hour);
      // The math teacher does not teach the graduates; the guidance teacher has philosophy in those hours.
      const isGuidanceHour = department === 'math' && seededClass.name === 'Mezun-A';
      const subjectIds = isGuidanceHour ? ['tyt_philosophy'] : SUBJECT_IDS[seededClass.examTrack][department];
      return {
        institutionId,
        classId: seededClass.id,
        teacherId: isGuidanceHour ? logins.guidanceTeacher.id : teachers[department].id,
        subjectId: pickCyclically(subjectIds, dayOffset),
        weekday: getWeekday(addDaysToDate(today, dayOffset)),
        hour,
        startTime: start,
        endTime: end,
        effectiveAt,
      };
    }),
  );
}

export async function seedSchedule(context: SeedContext): Promise<void> {
  const slots = context.classes.flatMap((seededClass, index) =>
    createClassSlots(context, seededClass, index),
  );
  await insertRows(context.db, scheduleSlots, slots);
}
