import { and, eq, type SQL } from 'drizzle-orm';
import type { LessonSummary } from '@netrota/core/api/schoolLessons';
import { createTurkeyInstant } from '@netrota/core/domain/dates';
import type { UserTransaction } from '../../db/runUserTransaction';
import { attendanceBatches } from '../../db/schema/attendance';
import { lessons } from '../../db/schema/lessons';
import { classes } from '../../db/schema/people';
import { selectTeacherName, selectTime } from '../schedule/queries';

export type StoredLesson = LessonSummary & { id: string };

export const lessonColumns = {
  id: lessons.id,
  slotId: lessons.slotId,
  date: lessons.date,
  classId: classes.id,
  className: classes.name,
  teacherId: lessons.teacherId,
  teacherName: selectTeacherName(lessons.teacherId),
  subjectId: lessons.subjectId,
  hour: lessons.hour,
  start: selectTime(lessons.startTime),
  end: selectTime(lessons.endTime),
};

export const pastLessonColumns = {
  lessonId: lessons.id,
  date: lessons.date,
  hour: lessons.hour,
  subjectId: lessons.subjectId,
};

export const batchColumns = {
  id: attendanceBatches.lessonId,
  status: attendanceBatches.status,
  version: attendanceBatches.version,
  rejectionReason: attendanceBatches.rejectionReason,
};

/** The stored lessons of the user's classes that satisfy `condition`, which may refer to their batches. */
export async function listStoredLessons(
  { db, user, now }: UserTransaction,
  condition: SQL | undefined,
): Promise<StoredLesson[]> {
  const rows = await db
    .select({ ...lessonColumns, batch: batchColumns })
    .from(lessons)
    .innerJoin(classes, eq(classes.id, lessons.classId))
    .leftJoin(
      attendanceBatches,
      and(
        eq(attendanceBatches.lessonId, lessons.id),
        eq(attendanceBatches.institutionId, lessons.institutionId),
      ),
    )
    .where(and(eq(lessons.institutionId, user.institutionId), condition))
    .orderBy(lessons.date, lessons.hour);
  return rows.map((row) => ({
    ...row,
    isAttendanceMissing: !row.batch && createTurkeyInstant(row.date, row.start) <= now,
  }));
}
