import { randomUUID } from 'node:crypto';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import { createDefaultTerms } from '@netrota/core/domain/terms';
import type { Database } from '../../db/pools';
import { institutions, terms } from '../../db/schema/institutions';

/** Creates an institution with the current school year's terms, and returns its id. */
export async function createInstitution(
  db: Database,
  institution: typeof institutions.$inferInsert,
  now: Date,
): Promise<string> {
  const institutionId = institution.id ?? randomUUID();
  await db.insert(institutions).values({ ...institution, id: institutionId });
  await db
    .insert(terms)
    .values(createDefaultTerms(getTurkeyDate(now)).map((term) => ({ ...term, institutionId })));
  return institutionId;
}
