import { eq } from 'drizzle-orm';
import type { BatchVersion } from '@netrota/core/api/schoolAttendance';
import type { AttendanceEntry, Batch } from '@netrota/core/api/schoolLessons';
import type { BatchStatus } from '@netrota/core/domain/attendance';
import { equalsAny } from '../../db/expressions';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { attendanceBatches } from '../../db/schema/attendance';
import { ApiError } from '../../http/ApiError';
import { notifyAbsences, notifyCorrections, notifyRejection } from './attendanceNotifications';
import { getBatch, lockBatches, saveEntries } from './batchQueries';
import { listEntries, filterChangedEntries } from './roster';

/** Answers 409 unless each batch still has `expectedStatus` and the version that the user saw. */
async function lockUnchangedBatches(
  db: Database,
  expectedVersions: BatchVersion[],
  expectedStatus: BatchStatus,
): Promise<void> {
  const batches = await lockBatches(
    db,
    expectedVersions.map(({ id }) => id),
  );
  for (const { id, version } of expectedVersions) {
    const batch = batches.find((candidate) => candidate.id === id);
    if (!batch) throw new ApiError('not_found', `batch ${id} does not exist`);
    if (batch.status !== expectedStatus || batch.version !== version) {
      throw new ApiError(
        'batch_changed',
        `batch ${id} must be ${expectedStatus} at version ${version}, but is ${batch.status} at version ${batch.version}`,
      );
    }
  }
}

export async function approveBatches(transaction: UserTransaction, batches: BatchVersion[]): Promise<void> {
  const { db } = transaction;
  const batchIds = batches.map(({ id }) => id);
  await lockUnchangedBatches(db, batches, 'submitted');
  await db
    .update(attendanceBatches)
    .set({ status: 'approved' })
    .where(equalsAny(attendanceBatches.lessonId, batchIds));
  await notifyAbsences(transaction, batchIds);
}

export async function approveBatch(transaction: UserTransaction, batch: BatchVersion): Promise<Batch> {
  await approveBatches(transaction, [batch]);
  return getBatch(transaction.db, batch.id);
}

export async function rejectBatch(
  transaction: UserTransaction,
  batch: BatchVersion,
  reason: string,
): Promise<Batch> {
  const { db } = transaction;
  await lockUnchangedBatches(db, [batch], 'submitted');
  await db
    .update(attendanceBatches)
    .set({ status: 'rejected', rejectionReason: reason })
    .where(eq(attendanceBatches.lessonId, batch.id));
  await notifyRejection(transaction, batch.id);
  return getBatch(db, batch.id);
}

export async function correctBatch(
  transaction: UserTransaction,
  batch: BatchVersion,
  entries: AttendanceEntry[],
): Promise<Batch> {
  const { db } = transaction;
  await lockUnchangedBatches(db, [batch], 'approved');
  const changedEntries = filterChangedEntries(await listEntries(db, batch.id), entries);
  if (changedEntries.length > 0) {
    await saveEntries(transaction, batch.id, changedEntries);
    await db
      .update(attendanceBatches)
      .set({ version: batch.version + 1 })
      .where(eq(attendanceBatches.lessonId, batch.id));
    await notifyCorrections(
      transaction,
      batch.id,
      changedEntries.map((entry) => entry.studentId),
    );
  }
  return getBatch(db, batch.id);
}
