import { randomUUID } from 'node:crypto';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, eq, gte, lt } from 'drizzle-orm';
import { DAILY_QUESTION_LIMIT, REPLY_TIMEOUT_MS } from '@netrota/core/domain/coach';
import { createTurkeyInstant, getTurkeyDate } from '@netrota/core/domain/dates';
import { acquireAdvisoryLock } from '../../db/acquireAdvisoryLock';
import type { UserTransaction } from '../../db/runUserTransaction';
import { coachMessages, coachReservations } from '../../db/schema/coach';

// An older reservation belongs to a server process that ended before it could release it.
const RESERVATION_LIFETIME_MS = 2 * REPLY_TIMEOUT_MS;

export type Reservation = typeof coachReservations.$inferSelect;

/** Serializes the changes to a student's quota across sockets and server processes. */
async function lockQuota({ db, user }: UserTransaction): Promise<void> {
  await acquireAdvisoryLock(db, `coach:${user.id}`);
}

/** The questions that were asked since midnight in Turkey and got a reply. */
export async function countAnsweredQuestions({ db, user, now }: UserTransaction): Promise<number> {
  const dayStart = createTurkeyInstant(getTurkeyDate(now));
  return db.$count(
    coachMessages,
    and(
      eq(coachMessages.studentId, user.id),
      eq(coachMessages.role, 'user'),
      gte(coachMessages.createdAt, dayStart),
    ),
  );
}

/** Reserves one of today's questions, or returns `null` if none is left. */
export async function reserveQuestion(transaction: UserTransaction): Promise<Reservation | null> {
  const { db, user, now } = transaction;
  const isOwn = eq(coachReservations.studentId, user.id);
  await lockQuota(transaction);
  await db
    .delete(coachReservations)
    .where(and(isOwn, lt(coachReservations.createdAt, subMilliseconds(now, RESERVATION_LIFETIME_MS))));

  const usedCount = (await db.$count(coachReservations, isOwn)) + (await countAnsweredQuestions(transaction));
  if (usedCount >= DAILY_QUESTION_LIMIT) return null;
  const reservation = {
    id: randomUUID(),
    institutionId: user.institutionId,
    studentId: user.id,
    createdAt: now,
  };
  await db.insert(coachReservations).values(reservation);
  return reservation;
}

/** Ends a reservation. With a `reply`, the exchange is stored and counts toward the day on which it was asked. */
export async function settleReservation(
  transaction: UserTransaction,
  { id, ...messageFields }: Reservation,
  { question, reply }: { question: string; reply: string | null },
): Promise<void> {
  const { db } = transaction;
  await lockQuota(transaction);
  await db.delete(coachReservations).where(eq(coachReservations.id, id));
  if (!reply) return;
  await db.insert(coachMessages).values([
    { ...messageFields, role: 'user', text: question },
    { ...messageFields, role: 'assistant', text: reply },
  ]);
}
