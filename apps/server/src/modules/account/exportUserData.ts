import { and, sql, type SQL } from 'drizzle-orm';
import { camelCase, intersection, pickBy } from 'es-toolkit';
import { selectJsonRows } from '../../db/expressions';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { findOwnDeletionRequest } from './deletionRequests';
import { isPersonalRow, isReferencedRow } from './exportConditions';
import { listReadableForeignKeys, listReadableTables, type ReadableTable } from './readableCatalog';

/** The columns that tell which exam, term or lesson an id means. They describe no person. */
const REFERENCE_COLUMN_NAMES = ['id', 'name', 'title', 'type', 'date', 'hour', 'subject_id'];

/** An index condition, which a policy is not. Built-in topics belong to no institution. */
function isInInstitution(table: ReadableTable, institutionId: string): SQL | undefined {
  if (!table.columnNames.includes('institution_id')) return undefined;
  return sql`(institution_id = ${institutionId} or institution_id is null)`;
}

async function selectRows(db: Database, table: ReadableTable, condition: SQL | undefined): Promise<object[]> {
  if (!condition) return [];
  const columns = table.columnNames.map(
    (name) => sql`${sql.identifier(name)} as ${sql.identifier(camelCase(name))}`,
  );
  const query = sql`select ${sql.join(columns, sql`, `)} from ${sql.identifier(table.name)} where ${condition}`;
  const { rows } = await db.execute<{ items: object[] }>(sql`select ${selectJsonRows(query)} as items`);
  return rows.flatMap((row) => row.items);
}

/**
 * Collects the user's personal rows by table. The tables come from the database catalog, so a new
 * table needs no change here. The user's grants and policies keep secrets and others' rows out.
 */
export async function exportUserData(transaction: UserTransaction): Promise<object> {
  const { db, user, now } = transaction;
  const scope = { userId: user.id, foreignKeys: await listReadableForeignKeys(db) };
  const personalData: Record<string, object[]> = {};
  const references: Record<string, object[]> = {};

  for (const table of await listReadableTables(db)) {
    const key = camelCase(table.name);
    const isPersonal = isPersonalRow(scope, table.name);
    if (isPersonal) {
      personalData[key] = await selectRows(db, table, isPersonal);
    } else if (table.columnNames.includes('id')) {
      const columnNames = intersection(table.columnNames, REFERENCE_COLUMN_NAMES);
      const isReferenced = isReferencedRow(scope, table.name);
      const condition = isReferenced && and(isReferenced, isInInstitution(table, user.institutionId));
      references[key] = await selectRows(db, { ...table, columnNames }, condition);
    }
  }

  const hasRows = (rows: object[]): boolean => rows.length > 0;
  return {
    exportedAt: now,
    deletionRequest: await findOwnDeletionRequest(transaction),
    personalData: pickBy(personalData, hasRows),
    references: pickBy(references, hasRows),
  };
}
