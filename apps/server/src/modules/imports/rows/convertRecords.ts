import { setImmediate } from 'node:timers/promises';
import type { RowError } from '@netrota/core/api/importSchemas';
import type { GridRow } from '../grid/grid';
import { readIdentity, type SourceRecord } from './identity';
import { createRowError, InvalidRowError } from './rowErrors';
import type { Table } from './table';

// Other requests run between two batches.
const RECORDS_PER_BATCH = 250;

export interface RecordSet<Item> {
  records: Item[];
  errors: RowError[];
}

/** Maps `inputs`, and lists those for which `convertRecord` throws an `InvalidRowError`. */
export async function convertRecords<Input extends SourceRecord, Output>(
  inputs: Input[],
  convertRecord: (input: Input) => Output,
): Promise<RecordSet<Output>> {
  const records: Output[] = [];
  const errors: RowError[] = [];
  for (const [index, input] of inputs.entries()) {
    if (index % RECORDS_PER_BATCH === 0) await setImmediate();
    try {
      records.push(convertRecord(input));
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      errors.push(createRowError(input, error.code, error.details));
    }
  }
  return { records, errors };
}

/** Reads one record per row: its line number, its identity and what `readValues` returns. */
export function readRecords<Values>(
  table: Table,
  readValues: (row: GridRow & SourceRecord) => Values,
): Promise<RecordSet<SourceRecord & Values>> {
  const rows = table.rows.map((row) => ({ identity: readIdentity(table, row), ...row }));
  return convertRecords(rows, (row) => {
    if (row.cells.length > table.maxCellCount) throw new InvalidRowError('too_many_cells');
    return { lineNumber: row.lineNumber, identity: row.identity, ...readValues(row) };
  });
}
