import { readFileSync } from 'node:fs';
import writeXlsxFile from 'write-excel-file/node';
import { IDENTITY_LABELS } from '../../src/modules/imports/columns/identityLabels';
import { parseGrid } from '../../src/modules/imports/grid/parseGrid';

export function readSample(fileName: string) {
  return readFileSync(new URL(`../../../../dev/samples/${fileName}`, import.meta.url));
}

export function parseFile(content: Uint8Array | string, sheetName?: string) {
  return parseGrid({ bytes: Buffer.from(content), headerLabels: IDENTITY_LABELS, sheetName });
}

/** The file's non-empty rows, padded to one width. */
export async function parseCells(content: Uint8Array | string) {
  const { rows } = await parseFile(content);
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  return rows.map(({ cells }) => Array.from({ length: columnCount }, (_, index) => cells[index] ?? ''));
}

export function formatCsv(rows: string[][], delimiter = ',') {
  const quoteCell = (cell: string) =>
    cell.includes(delimiter) || /["\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return rows.map((cells) => cells.map(quoteCell).join(delimiter)).join('\r\n');
}

export function formatWorkbook(rows: (string | number)[][]) {
  return writeXlsxFile(rows.map((cells) => cells.map((cell) => (cell === '' ? null : cell)))).toBuffer();
}
