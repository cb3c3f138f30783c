import { addDaysToDate, createTurkeyInstant } from '@netrota/core/domain/dates';
import { deletionRequests } from '../../apps/server/src/db/schema/deletionRequests';
import type { SeedContext } from './seedContext';

/** An open deletion request from a graduate, and a completed one. */
export async function seedAccount({ db, institutionId, classes, today }: SeedContext): Promise<void> {
  const createPastInstant = (dayCount: number): Date =>
    createTurkeyInstant(addDaysToDate(today, -dayCount), '14:20');
  const activatedStudents = classes
    .flatMap(({ students }) => students)
    .filter((student) => student.activatedAt);
  await db.insert(deletionRequests).values([
    { institutionId, userId: activatedStudents.at(-1)?.id, createdAt: createPastInstant(2) },
    { institutionId, createdAt: createPastInstant(41), completedAt: createPastInstant(38) },
  ]);
}
