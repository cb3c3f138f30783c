import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { BUILT_IN_TOPICS, type BuiltInTopic } from '@netrota/core/domain/curriculum';
import { addDaysToDate, getTurkeyTime, getWeekday } from '@netrota/core/domain/dates';
import type { lessons } from '../../apps/server/src/db/schema/lessons';
import { scheduleSlots } from '../../apps/server/src/db/schema/schedule';
import { pickCyclically } from './names';
import { HISTORY_DAY_COUNT } from './schedule';
import type { SeedContext, SeededClass } from './seedContext';

// With this pace, LGS mathematics covers data analysis from 6 to 2 days ago.
const DAYS_PER_TOPIC = 5;

export type SeededLesson = typeof lessons.$inferSelect & {
  daysAgo: number;
  seededClass: SeededClass;
  topic: BuiltInTopic;
};

/** The lessons that have ended. The teacher login's lessons of today are left for that login to record. */
export async function createPastLessons({
  db,
  institutionId,
  classes,
  logins,
  today,
  now,
}: SeedContext): Promise<SeededLesson[]> {
  const slots = await db
    .select()
    .from(scheduleSlots)
    .where(eq(scheduleSlots.institutionId, institutionId))
    .orderBy(scheduleSlots.hour);

  function createDayLessons(seededClass: SeededClass, daysAgo: number): SeededLesson[] {
    const date = addDaysToDate(today, -daysAgo);
    const weekday = getWeekday(date);
    const topicIndex = Math.floor((HISTORY_DAY_COUNT - daysAgo) / DAYS_PER_TOPIC);
    return slots
      .filter((slot) => slot.classId === seededClass.id && slot.weekday === weekday)
      .filter(
        (slot) => daysAgo > 0 || (slot.endTime < getTurkeyTime(now) && slot.teacherId !== logins.teacher.id),
      )
      .map((slot) => {
        const topic = pickCyclically(
          BUILT_IN_TOPICS.filter(({ subjectId }) => subjectId === slot.subjectId),
          topicIndex,
        );
        return { ...slot, id: randomUUID(), slotId: slot.id, date, daysAgo, seededClass, topic };
      });
  }

  return classes.flatMap((seededClass) =>
    range(HISTORY_DAY_COUNT + 1).flatMap((daysAgo) => createDayLessons(seededClass, daysAgo)),
  );
}
