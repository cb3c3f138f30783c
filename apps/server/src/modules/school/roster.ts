import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { AttendanceEntry, RosterEntry } from '@netrota/core/api/schoolLessons';
import { collateTurkish } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { attendanceEntries } from '../../db/schema/attendance';
import { classEnrollments } from '../../db/schema/lessons';
import { ApiError } from '../../http/ApiError';
import type { Lesson } from './lessons';

type ClassMember = Omit<RosterEntry, 'mark'> & { isEnrolled: boolean };

/** The current and former students of a class, by name. `isEnrolled` says who is in it on `date`. */
export async function listClassMembers(db: Database, classId: string, date: string): Promise<ClassMember[]> {
  const { rows } = await db.execute<ClassMember>(sql`
    select student_id as "studentId", full_name as "fullName", student_number as "studentNumber",
      is_enrolled as "isEnrolled"
    from app.list_class_members(${classId}, ${date})
    order by ${collateTurkish(sql`full_name`)}, student_id`);
  return rows;
}

/** A join condition for the enrollments in `classId` that include `date`. */
export function isEnrolledOn(classId: AnyPgColumn, date: AnyPgColumn): SQL | undefined {
  return and(
    eq(classEnrollments.classId, classId),
    lte(classEnrollments.startDate, date),
    gt(classEnrollments.endDate, date),
  );
}

export function listEntries(db: Database, lessonId: string): Promise<AttendanceEntry[]> {
  return db
    .select({ studentId: attendanceEntries.studentId, mark: attendanceEntries.mark })
    .from(attendanceEntries)
    .where(eq(attendanceEntries.lessonId, lessonId));
}

/**
 * The class as it was on the lesson's date; a student without an entry is present. A submission fixes the
 * roster, and a rejection opens it to students who were added to the class since.
 */
export async function listRoster(db: Database, { classId, date, batch }: Lesson): Promise<RosterEntry[]> {
  const entries = batch ? await listEntries(db, batch.id) : [];
  const marks = new Map(entries.map((entry) => [entry.studentId, entry.mark]));
  const isOpen = !batch || batch.status === 'rejected';
  const members = await listClassMembers(db, classId, date);
  return members
    .filter((member) => marks.has(member.studentId) || (isOpen && member.isEnrolled))
    .map((member) => ({ ...member, mark: marks.get(member.studentId) ?? 'present' }));
}

/** The `entries` that differ from `roster`. It answers 400 for a student who is not on the roster. */
export function filterChangedEntries(
  roster: AttendanceEntry[],
  entries: AttendanceEntry[],
): AttendanceEntry[] {
  const marks = new Map(roster.map((entry) => [entry.studentId, entry.mark]));
  const unknownEntry = entries.find((entry) => !marks.has(entry.studentId));
  if (unknownEntry) {
    throw new ApiError('not_on_roster', `student ${unknownEntry.studentId} is not on the lesson's roster`);
  }
  return entries.filter((entry) => entry.mark !== marks.get(entry.studentId));
}
