import { createHash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { ColumnMapping } from '@netrota/core/domain/columnMapping';
import { listImportFields, type ImportTarget } from '@netrota/core/domain/importFields';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { columnMappings } from '../../../db/schema/imports';
import { foldLabel } from './labels';

/** The hash covers the target's fields, so a mapping never applies to an exam with other sections. */
export function hashHeader(target: ImportTarget, labels: string[]): string {
  return createHash('sha256')
    .update(JSON.stringify([listImportFields(target), labels.map(foldLabel)]))
    .digest('hex');
}

export async function findStoredMapping(
  { db, user }: UserTransaction,
  headerHash: string,
): Promise<ColumnMapping | undefined> {
  const [row] = await db
    .select({ mapping: columnMappings.mapping })
    .from(columnMappings)
    .where(
      and(eq(columnMappings.institutionId, user.institutionId), eq(columnMappings.headerHash, headerHash)),
    );
  return row?.mapping;
}

export async function storeMapping(
  { db, user }: UserTransaction,
  headerHash: string,
  mapping: ColumnMapping,
): Promise<void> {
  await db
    .insert(columnMappings)
    .values({ institutionId: user.institutionId, headerHash, mapping })
    .onConflictDoUpdate({
      target: [columnMappings.institutionId, columnMappings.headerHash],
      set: { mapping },
    });
}
