import { dropRightWhile } from 'es-toolkit/array';
import { MAX_CELL_LENGTH, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@netrota/core/domain/importLimits';
import { ApiError } from '../../../http/ApiError';

export interface GridRow {
  /** The row's number in Excel. */
  lineNumber: number;
  cells: string[];
}

/** The non-empty rows of a CSV file or of one worksheet, as text. */
export interface Grid {
  rows: GridRow[];
  /** The index in `rows` of the header, or of its last row if it has several. */
  headerIndex: number;
  sheetName: string | null;
  sheetNames: string[];
}

export interface GridRequest {
  bytes: Uint8Array;
  /** Labels that the importer knows. They select the delimiter, the sheet and the header row. */
  headerLabels: readonly string[];
  sheetName?: string;
}

function normalizeCell(text: string): string {
  if (text.includes('\0')) throw new ApiError('unreadable_file', 'file contains a NUL character');
  return text
    .normalize('NFKC')
    .replace(/\p{Format}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_CELL_LENGTH);
}

/** Enforces the row and column limits. An empty row gives `null`. */
export function createGridRow(texts: string[], lineNumber: number): GridRow | null {
  const cells = dropRightWhile(texts.map(normalizeCell), (cell) => cell === '');
  if (cells.length === 0) return null;
  if (lineNumber > MAX_ROW_COUNT || cells.length > MAX_COLUMN_COUNT) throw createGridSizeError();
  return { lineNumber, cells };
}

export function createGridSizeError(): ApiError {
  return new ApiError(
    'spreadsheet_too_large',
    `file must have at most ${MAX_ROW_COUNT} rows and ${MAX_COLUMN_COUNT} columns`,
  );
}
