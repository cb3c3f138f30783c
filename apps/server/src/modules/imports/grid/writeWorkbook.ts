import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import { LIGHT_COLORS } from '@netrota/core/domain/lightColors';
import type { Download } from '../../../http/registerDownloadRoute';

const MIN_COLUMN_WIDTH = 13;
const HEADER_STYLE = {
  fontWeight: 'bold',
  backgroundColor: LIGHT_COLORS.highlightFill,
  alignVertical: 'center',
  wrap: true,
  height: 48,
} as const;

export interface WorkbookColumn<Row> {
  label: string;
  format?: 'text' | 'net';
  width?: number;
  /** Omitted for a column that the user fills in. */
  getValue?: (row: Row) => string | number | null | undefined;
}

export interface Workbook<Row> {
  name: string;
  columns: WorkbookColumn<Row>[];
  rows: Row[];
}

const NUMBER_FORMATS = { text: '@', net: '0.00' };

/** A string is stored as text and never as a formula. Excel shows a number with the reader's own decimal sign. */
function createCell<Row>({ format, getValue }: WorkbookColumn<Row>, row: Row): Cell {
  const value = getValue?.(row);
  const style = { format: format && NUMBER_FORMATS[format] };
  if (typeof value === 'string') return { ...style, type: String, value };
  return typeof value === 'number' ? { ...style, type: Number, value } : null;
}

export async function writeWorkbook<Row>({ name, columns, rows }: Workbook<Row>): Promise<Download> {
  const header = columns.map(({ label }) => ({ ...HEADER_STYLE, value: label }));
  const content = await writeXlsxFile(
    [header, ...rows.map((row) => columns.map((column) => createCell(column, row)))],
    {
      sheet: 'Netrota',
      stickyRowsCount: 1,
      columns: columns.map(({ width = MIN_COLUMN_WIDTH }) => ({ width })),
    },
  ).toBuffer();
  return { fileName: `${name}.xlsx`, content };
}
