import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse, type Options } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit/array';
import { MAX_CELL_LENGTH, MAX_COLUMN_COUNT } from '@netrota/core/domain/importLimits';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './findHeader';
import { createGridRow, type GridRequest, type GridRow } from './grid';

const DELIMITERS = [';', ',', '\t'];
// Excel does not show this line, so it has no row number.
const SEPARATOR_HINT = /^sep=.\r?\n/;

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1254');
}

function parseRows(text: string, options: Options): GridRow[] {
  const rows: GridRow[] = [];
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_COLUMN_COUNT * MAX_CELL_LENGTH,
    // `records` is Excel's row number; `lines` also counts the line breaks inside a cell.
    on_record: (cells, { records }) => {
      const row = createGridRow(cells, records);
      if (row) rows.push(row);
      return null;
    },
  });
  return rows;
}

export function parseCsv({ bytes, headerLabels }: GridRequest): GridRow[] {
  const text = decodeText(bytes).replace(SEPARATOR_HINT, '');
  const scoreDelimiter = (delimiter: string): number => {
    const firstRows = parseRows(text, {
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    });
    return findHeader(firstRows, headerLabels).score;
  };
  return parseRows(text, { delimiter: maxBy(DELIMITERS, scoreDelimiter) });
}
