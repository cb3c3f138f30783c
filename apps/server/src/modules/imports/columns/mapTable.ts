import type { TableOptions, TableSummary } from '@netrota/core/api/importSchemas';
import { findColumnProblems, type ColumnMapping } from '@netrota/core/domain/columnMapping';
import { IGNORED_FIELD, listImportFields, type ImportTarget } from '@netrota/core/domain/importFields';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { ApiError } from '../../../http/ApiError';
import type { Grid } from '../grid/grid';
import { createTable, type Table } from '../rows/table';
import { foldLabel } from './labels';
import { findStoredMapping, hashHeader, storeMapping } from './storedMappings';

const SAMPLE_ROW_COUNT = 20;

export type ImportOptions<Options> = Options & { dryRun: boolean };

interface Header {
  target: ImportTarget;
  labels: string[];
  /** Returns `null` for a label about which the admin must decide. */
  proposeField: (label: string, columnIndex: number) => string | null;
}

function proposeMapping({ labels, proposeField }: Header): ColumnMapping {
  const foldedLabels = labels.map(foldLabel);
  const fields = labels.map((label, index) => {
    const field = proposeField(label, index);
    // A column that occurs twice would otherwise be counted twice.
    const isRepeated = foldedLabels.indexOf(foldLabel(label)) < index;
    return isRepeated && field !== IGNORED_FIELD ? null : field;
  });
  return { fields, omittedSubjectIds: [] };
}

function assertMappingFits({ target, labels }: Header, { fields }: ColumnMapping): void {
  const allowedFields = listImportFields(target);
  if (
    fields.length !== labels.length ||
    fields.some((field) => field !== null && !allowedFields.includes(field))
  ) {
    throw new ApiError(
      'invalid_input',
      `mapping.fields must hold ${labels.length} fields of a ${target.kind} import`,
    );
  }
}

/**
 * Applies the admin's mapping, or else the remembered or the proposed one. While the mapping has
 * problems, a preview gets a table without rows and an import is refused.
 */
export async function mapTable(
  transaction: UserTransaction,
  grid: Grid,
  header: Header,
  options: ImportOptions<TableOptions>,
): Promise<{ table: Table; summary: TableSummary }> {
  const headerHash = hashHeader(header.target, header.labels);
  const mapping =
    options.mapping ?? (await findStoredMapping(transaction, headerHash)) ?? proposeMapping(header);
  assertMappingFits(header, mapping);
  const problems = findColumnProblems(header.target, mapping);
  if (!options.dryRun && problems.length > 0) {
    throw new ApiError('unresolved_columns', `options.mapping must resolve ${JSON.stringify(problems)}`, {
      problems,
    });
  }
  if (!options.dryRun && options.mapping) await storeMapping(transaction, headerHash, mapping);

  const table = createTable(grid, header.labels, mapping.fields);
  if (table.rows.length === 0) throw new ApiError('empty_file', 'file has no rows below its header');
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const columns = header.labels.map((label, index) => ({
    label,
    sample: sampleRows.map(({ cells }) => cells[index]).find(Boolean) ?? '',
  }));
  return {
    table: problems.length > 0 ? { ...table, rows: [] } : table,
    summary: {
      sheetName: grid.sheetName,
      sheetNames: grid.sheetNames,
      rowCount: table.rows.length,
      columns,
      mapping,
    },
  };
}
