import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Institution, InstitutionChanges, Term, TermFields } from '@netrota/core/api/institution';
import { FOREIGN_KEY_VIOLATION, mapConstraintErrors } from '../../db/databaseErrors';
import type { Database } from '../../db/pools';
import { institutions, terms } from '../../db/schema/institutions';
import { ApiError } from '../../http/ApiError';
import { getInstitution, listTerms } from './queries';

// A concurrent write can pass assertNoOverlap and then violate the constraint.
const throwTermConflict = mapConstraintErrors({ terms_no_overlap: 'conflict' });

export async function updateInstitution(
  db: Database,
  institutionId: string,
  changes: InstitutionChanges,
): Promise<Institution> {
  if (Object.keys(changes).length > 0)
    await db.update(institutions).set(changes).where(eq(institutions.id, institutionId));
  return getInstitution(db, institutionId);
}

function assertNoOverlap(term: Term, storedTerms: Term[]): void {
  const otherTerm = storedTerms.find(
    ({ id, startDate, endDate }) => id !== term.id && startDate <= term.endDate && term.startDate <= endDate,
  );
  if (otherTerm) {
    throw new ApiError('term_overlap', `the dates overlap term ${otherTerm.id}`, {
      termName: otherTerm.name,
    });
  }
}

/** Returns the term's id. An `id` that exists already is a retry, and changes nothing. */
export async function createTerm(
  db: Database,
  institutionId: string,
  { id = randomUUID(), ...fields }: TermFields & { id?: string },
): Promise<string> {
  const storedTerms = await listTerms(db, institutionId);
  if (storedTerms.some((term) => term.id === id)) return id;
  assertNoOverlap({ ...fields, id }, storedTerms);
  await db
    .insert(terms)
    .values({ ...fields, id, institutionId })
    .catch(throwTermConflict);
  return id;
}

export async function updateTerm(
  db: Database,
  institutionId: string,
  { id, ...fields }: Term,
): Promise<void> {
  const storedTerms = await listTerms(db, institutionId);
  if (!storedTerms.some((term) => term.id === id))
    throw new ApiError('not_found', `term ${id} does not exist`);
  assertNoOverlap({ ...fields, id }, storedTerms);
  await db.update(terms).set(fields).where(eq(terms.id, id)).catch(throwTermConflict);
}

export async function deleteTerm(db: Database, termId: string): Promise<void> {
  await db
    .delete(terms)
    .where(eq(terms.id, termId))
    .catch(mapConstraintErrors({ [FOREIGN_KEY_VIOLATION]: 'term_in_use' }));
}
