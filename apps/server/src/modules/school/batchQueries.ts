import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Page } from '@netrota/core/api/schemas';
import type { BatchQuery, BatchSummary } from '@netrota/core/api/schoolAttendance';
import type { AttendanceEntry, Batch } from '@netrota/core/api/schoolLessons';
import { foldText } from '@netrota/core/domain/text';
import { collateTurkish, equalsAny, selectJsonRows } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import { fetchPage } from '../../db/pagination';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { attendanceBatches, attendanceEntries } from '../../db/schema/attendance';
import { institutions } from '../../db/schema/institutions';
import { lessons } from '../../db/schema/lessons';
import { classes } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';
import { selectTeacherName } from '../schedule/queries';
import { batchColumns, lessonColumns } from './storedLessons';

const fromLessonAbsences = sql`from attendance_entries where lesson_id = ${lessons.id} and mark <> 'present'`;

// Names are scalar subqueries, because the planner runs a join as a scan of every user for each batch.
const absences = selectJsonRows<BatchSummary['absences'][number]>(sql`
  select student_id as "studentId", mark,
    ${collateTurkish(sql`(select full_name from users where id = student_id)`)} as "fullName"
  ${fromLessonAbsences} order by "fullName"`);

function hasAbsentStudent(search: string): SQL {
  return sql`exists (
    select ${fromLessonAbsences}
      and strpos((select search_name from users where id = student_id), ${foldText(search)}) > 0)`;
}

/** `teacherId` is the user who submitted the batch, who can differ from the lesson's teacher. */
export function listBatches(
  { db, user }: UserTransaction,
  { status, classId, search, ...page }: BatchQuery,
): Promise<Page<BatchSummary>> {
  const query = db
    .select({
      ...lessonColumns,
      teacherId: attendanceBatches.teacherId,
      teacherName: selectTeacherName(attendanceBatches.teacherId),
      batch: batchColumns,
      studentCount: db.$count(attendanceEntries, eq(attendanceEntries.lessonId, lessons.id)),
      absences,
    })
    .from(attendanceBatches)
    .innerJoin(
      lessons,
      and(eq(lessons.id, attendanceBatches.lessonId), eq(lessons.institutionId, user.institutionId)),
    )
    .innerJoin(classes, eq(classes.id, lessons.classId))
    .where(
      and(
        eq(attendanceBatches.institutionId, user.institutionId),
        eq(attendanceBatches.status, status),
        classId ? eq(lessons.classId, classId) : undefined,
        search ? hasAbsentStudent(search) : undefined,
      ),
    )
    .orderBy(desc(lessons.date), lessons.hour, collateTurkish(classes.name));
  return fetchPage(query, page);
}

export async function getBatch(db: Database, batchId: string): Promise<Batch> {
  const [batch] = await db
    .select(batchColumns)
    .from(attendanceBatches)
    .where(eq(attendanceBatches.lessonId, batchId));
  if (!batch) throw new ApiError('not_found', `batch ${batchId} does not exist`);
  return batch;
}

/** Locks in id order, so that two approvals of overlapping batches cannot deadlock. */
export function lockBatches(db: Database, batchIds: string[]): Promise<Batch[]> {
  return db
    .select(batchColumns)
    .from(attendanceBatches)
    .where(equalsAny(attendanceBatches.lessonId, batchIds))
    .orderBy(attendanceBatches.lessonId)
    .for('no key update');
}

export function saveEntries(
  { db, user }: UserTransaction,
  lessonId: string,
  entries: AttendanceEntry[],
): Promise<void> {
  const rows = entries.map(({ studentId, mark }) => ({
    institutionId: user.institutionId,
    lessonId,
    studentId,
    mark,
  }));
  return insertRows(
    db,
    attendanceEntries,
    rows,
    sql`on conflict (lesson_id, student_id) do update set mark = excluded.mark`,
  );
}

export async function isApprovalRequired({ db, user }: UserTransaction): Promise<boolean> {
  const [institution] = await db.select().from(institutions).where(eq(institutions.id, user.institutionId));
  return institution?.attendanceApprovalRequired ?? true;
}
