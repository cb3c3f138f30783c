import type { ExamTrack } from '@netrota/core/domain/curriculum';
import type { Database } from '../../apps/server/src/db/pools';
import type { UserRow } from '../../apps/server/src/modules/users/insertUsers';
import type { TestLoginName } from '../testLogins';

export interface SeededClass {
  id: string;
  name: string;
  examTrack: ExamTrack;
  students: UserRow[];
}

export interface SeededPeople {
  logins: Record<Exclude<TestLoginName, 'emptyAdmin'>, UserRow>;
  /** `math` is `logins.teacher`. */
  teachers: Record<'math' | 'turkish' | 'science' | 'history', UserRow>;
  classes: SeededClass[];
}

export interface SeedContext extends SeededPeople {
  /** A transaction of the database owner, with the admin's claims set for definer functions. */
  db: Database;
  institutionId: string;
  now: Date;
  today: string;
  /** A seeded generator of numbers in [0, 1), so that every seed is the same. */
  generateRandom: () => number;
}
