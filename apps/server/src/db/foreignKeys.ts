import { foreignKey, type AnyPgColumn, type ForeignKeyBuilder } from 'drizzle-orm/pg-core';

/**
 * A foreign key that includes `institution_id`. Foreign key checks ignore row-level security, so a
 * key on `id` alone would accept a row of another institution.
 */
export function referenceInInstitution(
  name: string,
  columns: [institutionId: AnyPgColumn, id: AnyPgColumn],
  target: { institutionId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [target.institutionId, target.id] });
}
