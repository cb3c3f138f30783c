import { and, eq, isNull } from 'drizzle-orm';
import { collateTurkish } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { users } from '../../db/schema/people';

export interface RosterStudent {
  studentId: string;
  fullName: string;
}

/** The class's current, active students in Turkish alphabetical order. */
export function listRosterStudents(db: Database, classId: string): Promise<RosterStudent[]> {
  return db
    .select({ studentId: users.id, fullName: users.fullName })
    .from(users)
    .where(and(eq(users.classId, classId), isNull(users.deactivatedAt)))
    .orderBy(collateTurkish(users.fullName), users.id);
}
