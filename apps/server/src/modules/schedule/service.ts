import { randomUUID } from 'node:crypto';
import { and, eq, gt, lt, ne, or } from 'drizzle-orm';
import { slotSchema, type NewSlot, type Slot, type SlotChanges } from '@netrota/core/api/schedule';
import { acquireAdvisoryLock } from '../../db/acquireAdvisoryLock';
import type { UserTransaction } from '../../db/runUserTransaction';
import { scheduleSlots } from '../../db/schema/schedule';
import { ApiError } from '../../http/ApiError';
import { listSlots, type StoredSlot } from './queries';
import { storePastLessons } from './storeLessons';

type SlotValues = Omit<Slot, 'className' | 'teacherName'>;

/** Serializes an institution's schedule edits, so that a clash is found by the check that can name it. */
async function lockSchedule({ db, user }: UserTransaction): Promise<void> {
  await acquireAdvisoryLock(db, `schedule:${user.institutionId}`);
}

async function getSlot(transaction: UserTransaction, slotId: string): Promise<StoredSlot> {
  const [slot] = await listSlots(transaction, eq(scheduleSlots.id, slotId));
  if (!slot) throw new ApiError('not_found', `slot ${slotId} does not exist`);
  return slot;
}

async function assertNoClash(transaction: UserTransaction, slot: SlotValues): Promise<void> {
  const { id, classId, teacherId, weekday, hour, startTime, endTime } = scheduleSlots;
  const hasSameParticipant = or(
    eq(classId, slot.classId),
    slot.teacherId ? eq(teacherId, slot.teacherId) : undefined,
  );
  const isSimultaneous = or(eq(hour, slot.hour), and(lt(startTime, slot.end), gt(endTime, slot.start)));
  const [otherSlot] = await listSlots(
    transaction,
    and(ne(id, slot.id), eq(weekday, slot.weekday), hasSameParticipant, isSimultaneous),
  );
  if (!otherSlot) return;
  throw new ApiError(
    otherSlot.classId === slot.classId ? 'class_clash' : 'teacher_clash',
    `hour ${slot.hour} of weekday ${slot.weekday} clashes with slot ${otherSlot.id}`,
    slotSchema.parse(otherSlot),
  );
}

/** Returns the slot's id. An `id` that exists already is a retry, and changes nothing. */
export async function createSlot(
  transaction: UserTransaction,
  { id = randomUUID(), ...slot }: NewSlot,
): Promise<string> {
  const { db, user, now } = transaction;
  await lockSchedule(transaction);
  await assertNoClash(transaction, { ...slot, id });
  const { start: startTime, end: endTime, ...fields } = slot;
  await db
    .insert(scheduleSlots)
    .values({ ...fields, id, startTime, endTime, institutionId: user.institutionId, effectiveAt: now })
    .onConflictDoNothing();
  return (await getSlot(transaction, id)).id;
}

async function changeSlot(
  transaction: UserTransaction,
  slot: StoredSlot,
  changes: Partial<SlotValues>,
): Promise<void> {
  await assertNoClash(transaction, { ...slot, ...changes });
  await storePastLessons(transaction, slot);
  const { teacherId, subjectId, start: startTime, end: endTime } = changes;
  await transaction.db
    .update(scheduleSlots)
    .set({ teacherId, subjectId, startTime, endTime, effectiveAt: transaction.now })
    .where(eq(scheduleSlots.id, slot.id));
}

export async function updateSlot(
  transaction: UserTransaction,
  slotId: string,
  { appliesTimesToWeek, ...changes }: SlotChanges,
): Promise<void> {
  await lockSchedule(transaction);
  const slot = await getSlot(transaction, slotId);
  await changeSlot(transaction, slot, changes);
  if (!appliesTimesToWeek) return;

  const { id, classId, hour } = scheduleSlots;
  const otherSlots = await listSlots(
    transaction,
    and(eq(classId, slot.classId), eq(hour, slot.hour), ne(id, slotId)),
  );
  for (const otherSlot of otherSlots) {
    await changeSlot(transaction, otherSlot, { start: changes.start, end: changes.end });
  }
}

export async function deleteSlot(transaction: UserTransaction, slotId: string): Promise<void> {
  await lockSchedule(transaction);
  await storePastLessons(transaction, await getSlot(transaction, slotId));
  await transaction.db.delete(scheduleSlots).where(eq(scheduleSlots.id, slotId));
}
