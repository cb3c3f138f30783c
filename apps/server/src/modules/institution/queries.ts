import { eq } from 'drizzle-orm';
import type { Institution, Term } from '@netrota/core/api/institution';
import type { Database } from '../../db/pools';
import { institutions, terms } from '../../db/schema/institutions';
import { ApiError } from '../../http/ApiError';

export function listTerms(db: Database, institutionId: string): Promise<Term[]> {
  return db.select().from(terms).where(eq(terms.institutionId, institutionId)).orderBy(terms.startDate);
}

export async function getInstitution(db: Database, institutionId: string): Promise<Institution> {
  const [institution] = await db.select().from(institutions).where(eq(institutions.id, institutionId));
  if (!institution) throw new ApiError('not_found', `institution ${institutionId} does not exist`);
  return { ...institution, terms: await listTerms(db, institutionId) };
}
