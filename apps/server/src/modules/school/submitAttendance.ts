import { and, eq, ne, sql } from 'drizzle-orm';
import { unionBy } from 'es-toolkit';
import type { AttendanceEntry, Batch, LessonKey } from '@netrota/core/api/schoolLessons';
import type { UserTransaction } from '../../db/runUserTransaction';
import { attendanceBatches } from '../../db/schema/attendance';
import { ApiError } from '../../http/ApiError';
import { approveBatch } from './approvals';
import { isApprovalRequired, saveEntries } from './batchQueries';
import { getOrStoreLesson } from './lessons';
import { listRoster, filterChangedEntries } from './roster';
import { batchColumns } from './storedLessons';

/** Creates or resubmits the batch. Its row stays locked, so an approval waits and then finds a new version. */
async function submitBatch({ db, user }: UserTransaction, lessonId: string): Promise<Batch> {
  const submission = { teacherId: user.id, status: 'submitted', rejectionReason: null } as const;
  const [newBatch] = await db
    .insert(attendanceBatches)
    .values({ ...submission, lessonId, institutionId: user.institutionId })
    .onConflictDoNothing()
    .returning(batchColumns);
  if (newBatch) return newBatch;

  const [batch] = await db
    .update(attendanceBatches)
    .set({ ...submission, version: sql`${attendanceBatches.version} + 1` })
    .where(and(eq(attendanceBatches.lessonId, lessonId), ne(attendanceBatches.status, 'approved')))
    .returning(batchColumns);
  if (!batch)
    throw new ApiError('batch_approved', `batch ${lessonId} is approved; only an admin can correct it`);
  return batch;
}

/** Repeating a submission changes nothing, so a retry does not invalidate the version that the admin sees. */
export async function submitAttendance(
  transaction: UserTransaction,
  key: LessonKey,
  entries: AttendanceEntry[],
): Promise<Batch> {
  const lesson = await getOrStoreLesson(transaction, key);
  const roster = await listRoster(transaction.db, lesson);
  const defaultEntries = roster.map(({ studentId }): AttendanceEntry => ({ studentId, mark: 'present' }));
  const allEntries = unionBy(entries, defaultEntries, (entry) => entry.studentId);
  const hasChanges = filterChangedEntries(roster, allEntries).length > 0;
  if (lesson.batch?.status === 'approved' && !hasChanges) return lesson.batch;

  const needsApproval = await isApprovalRequired(transaction);
  if (lesson.batch?.status === 'submitted' && !hasChanges && needsApproval) return lesson.batch;

  const batch = await submitBatch(transaction, lesson.id);
  await saveEntries(transaction, lesson.id, allEntries);
  return needsApproval ? batch : approveBatch(transaction, batch);
}
