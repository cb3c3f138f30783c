import { and, countDistinct, eq, isNotNull, or } from 'drizzle-orm';
import type {
  SchoolAdminSummary,
  SchoolStudentSummary,
  SchoolTeacherSummary,
} from '@netrota/core/api/school';
import { addDaysToDate, getTurkeyDate } from '@netrota/core/domain/dates';
import { WEEKDAY_COUNT } from '@netrota/core/domain/schedule';
import type { UserTransaction } from '../../db/runUserTransaction';
import { attendanceBatches, attendanceEntries } from '../../db/schema/attendance';
import { lessons } from '../../db/schema/lessons';
import type { Student } from '../users/getVisibleStudent';
import { listAbsenceTotals } from './absences';
import { listLessons } from './lessons';
import { listStoredLessons } from './storedLessons';
import { countPendingHomework } from './studentHomework';

export async function getSchoolAdminSummary(transaction: UserTransaction): Promise<SchoolAdminSummary> {
  const { db, user, now } = transaction;
  const [pending] = await db
    .select({
      batchCount: countDistinct(lessons.id),
      absentCount: countDistinct(attendanceEntries.studentId),
    })
    .from(attendanceBatches)
    .innerJoin(lessons, and(eq(lessons.id, attendanceBatches.lessonId), isNotNull(lessons.classId)))
    .leftJoin(
      attendanceEntries,
      and(eq(attendanceEntries.lessonId, lessons.id), eq(attendanceEntries.mark, 'absent')),
    )
    .where(
      and(eq(attendanceBatches.institutionId, user.institutionId), eq(attendanceBatches.status, 'submitted')),
    );
  const todayLessons = await listLessons(transaction, getTurkeyDate(now), 1);
  return {
    pendingBatchCount: pending?.batchCount ?? 0,
    pendingAbsentCount: pending?.absentCount ?? 0,
    missingLessonCount: todayLessons.filter((lesson) => lesson.isAttendanceMissing).length,
  };
}

export async function getSchoolStudentSummary(
  transaction: UserTransaction,
  student: Student,
): Promise<SchoolStudentSummary> {
  const [currentTerm] = await listAbsenceTotals(transaction, student.id);
  return {
    absentCount: currentTerm?.absentCount ?? 0,
    pendingHomeworkCount: await countPendingHomework(transaction, student.id),
  };
}

export async function getSchoolTeacherSummary(transaction: UserTransaction): Promise<SchoolTeacherSummary> {
  const { user, now } = transaction;
  const today = getTurkeyDate(now);
  const nearbyLessons = await listLessons(
    transaction,
    addDaysToDate(today, -WEEKDAY_COUNT),
    2 * WEEKDAY_COUNT + 1,
  );
  const isOwnBatch = or(eq(lessons.teacherId, user.id), eq(attendanceBatches.teacherId, user.id));
  return {
    upcomingLessons: nearbyLessons.filter((lesson) => lesson.date >= today),
    missingLessons: nearbyLessons.filter((lesson) => lesson.date < today && lesson.isAttendanceMissing),
    rejectedLessons: await listStoredLessons(
      transaction,
      and(eq(attendanceBatches.status, 'rejected'), isOwnBatch),
    ),
  };
}
