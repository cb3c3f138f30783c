import { or, sql, type SQL } from 'drizzle-orm';
import type { ForeignKey } from './readableCatalog';

export interface ExportScope {
  userId: string;
  foreignKeys: ForeignKey[];
}

function joinIdentifiers(names: string[]): SQL {
  return sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
}

/** The values of `columnNames` occur in `source.columnNames` of a row that satisfies `source.condition`. */
function matchesAnyRow(
  columnNames: string[],
  source: { tableName: string; columnNames: string[]; condition: SQL },
): SQL {
  return sql`(${joinIdentifiers(columnNames)}) in (
    select ${joinIdentifiers(source.columnNames)} from ${sql.identifier(source.tableName)} where ${source.condition})`;
}

/**
 * The row belongs to the user: it has a cascading foreign key to the user or, in a table without
 * such a key, to a row that belongs to the user. Returns `undefined` for a table without personal rows.
 */
export function isPersonalRow(scope: ExportScope, tableName: string): SQL | undefined {
  if (tableName === 'users') return sql`id = ${scope.userId}`;
  const cascadingKeys = scope.foreignKeys.filter((key) => key.isCascading && key.tableName === tableName);

  const userColumnNames = cascadingKeys
    .filter((key) => key.parentTableName === 'users')
    .flatMap((key) => key.columnNames.filter((_, index) => key.parentColumnNames[index] === 'id'));
  if (userColumnNames.length > 0) {
    return or(...userColumnNames.map((name) => sql`${sql.identifier(name)} = ${scope.userId}`));
  }

  const parentConditions = cascadingKeys.map(({ columnNames, parentTableName, parentColumnNames }) => {
    const condition = isPersonalRow(scope, parentTableName);
    return (
      condition &&
      matchesAnyRow(columnNames, { tableName: parentTableName, columnNames: parentColumnNames, condition })
    );
  });
  return or(...parentConditions);
}

/**
 * One of the user's personal rows refers to the row, or to a cascading child of it, as an attendance
 * mark refers to a lesson's batch. Returns `undefined` if none can.
 */
export function isReferencedRow(scope: ExportScope, referencedTableName: string): SQL | undefined {
  const childConditions = scope.foreignKeys
    .filter((key) => key.parentTableName === referencedTableName)
    .map(({ tableName, columnNames, parentColumnNames, isCascading }) => {
      const condition =
        isPersonalRow(scope, tableName) ?? (isCascading ? isReferencedRow(scope, tableName) : undefined);
      return condition && matchesAnyRow(parentColumnNames, { tableName, columnNames, condition });
    });
  return or(...childConditions);
}
