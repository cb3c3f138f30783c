import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ClassSchedule, Slot } from '@netrota/core/api/schedule';
import type { UserTransaction } from '../../db/runUserTransaction';
import { classes } from '../../db/schema/people';
import { scheduleSlots } from '../../db/schema/schedule';
import { getVisibleClass } from '../people/classQueries';

export type StoredSlot = Slot & { institutionId: string; effectiveAt: Date };

/** A `time` column as `HH:mm`. */
export function selectTime(column: AnyPgColumn): SQL<string> {
  return sql<string>`to_char(${column}, 'HH24:MI')`;
}

export function selectTeacherName(teacherId: AnyPgColumn): SQL<string | null> {
  return sql<string | null>`app.get_staff_name(${teacherId})`;
}

const hourTimeColumns = {
  hour: scheduleSlots.hour,
  start: selectTime(scheduleSlots.startTime),
  end: selectTime(scheduleSlots.endTime),
};

export function listSlots({ db, user }: UserTransaction, condition?: SQL): Promise<StoredSlot[]> {
  const { id, institutionId, classId, teacherId, subjectId, weekday, effectiveAt } = scheduleSlots;
  return db
    .select({
      ...hourTimeColumns,
      id,
      institutionId,
      classId,
      className: classes.name,
      teacherId,
      teacherName: selectTeacherName(teacherId),
      subjectId,
      weekday,
      effectiveAt,
    })
    .from(scheduleSlots)
    .innerJoin(classes, eq(classes.id, classId))
    .where(and(eq(institutionId, user.institutionId), condition))
    .orderBy(weekday, scheduleSlots.hour);
}

function listHourTimes({ db, user }: UserTransaction, classId: string): Promise<ClassSchedule['hourTimes']> {
  return db
    .selectDistinctOn([scheduleSlots.hour], hourTimeColumns)
    .from(scheduleSlots)
    .where(eq(scheduleSlots.institutionId, user.institutionId))
    .orderBy(scheduleSlots.hour, desc(eq(scheduleSlots.classId, classId)), desc(scheduleSlots.effectiveAt));
}

export async function getClassSchedule(
  transaction: UserTransaction,
  classId: string,
): Promise<ClassSchedule> {
  const { examTrack } = await getVisibleClass(transaction.db, classId);
  return {
    examTrack,
    slots: await listSlots(transaction, eq(scheduleSlots.classId, classId)),
    hourTimes: await listHourTimes(transaction, classId),
  };
}
