import { maxBy } from 'es-toolkit/array';
import { ApiError } from '../../../http/ApiError';
import { findHeader } from './findHeader';
import type { Grid, GridRequest } from './grid';
import { parseCsv } from './parseCsv';
import { parseWorkbook } from './parseWorkbook';

const SIGNATURE_LENGTH = 64;
const ZIP_SIGNATURE = 'PK\x03\x04';
const BINARY_WORKBOOK_SIGNATURE = '\xD0\xCF\x11\xE0';
// School software saves HTML and XML tables under the .xls extension.
const MARKUP_SIGNATURE = /^(\xEF\xBB\xBF)?\s*<[?!a-z]/i;

async function parseSheet(request: GridRequest): Promise<Omit<Grid, 'headerIndex'>> {
  const signature = Buffer.from(request.bytes.subarray(0, SIGNATURE_LENGTH)).toString('latin1');
  if (signature.startsWith('%PDF')) throw new ApiError('pdf_file', 'file is a PDF; expected .xlsx or .csv');
  if (signature.startsWith(BINARY_WORKBOOK_SIGNATURE) || MARKUP_SIGNATURE.test(signature)) {
    throw new ApiError('legacy_workbook', 'file is an .xls or encrypted workbook; save it as .xlsx');
  }
  if (!signature.startsWith(ZIP_SIGNATURE))
    return { rows: parseCsv(request), sheetName: null, sheetNames: [] };

  const sheets = await parseWorkbook(request.bytes);
  const sheet =
    sheets.find(({ name }) => name === request.sheetName) ??
    maxBy(sheets, ({ rows }) => findHeader(rows, request.headerLabels).score);
  return {
    rows: sheet?.rows ?? [],
    sheetName: sheet?.name ?? null,
    sheetNames: sheets.map(({ name }) => name),
  };
}

/** Parses a CSV or XLSX file in the current process. It rejects only with an `ApiError`. */
export async function parseGrid(request: GridRequest): Promise<Grid> {
  const sheet = await parseSheet(request).catch((error: unknown) => {
    throw error instanceof ApiError
      ? error
      : new ApiError('unreadable_file', 'file is not valid CSV or XLSX');
  });
  if (sheet.rows.length === 0) throw new ApiError('empty_file', 'file has no rows');
  return { ...sheet, headerIndex: findHeader(sheet.rows, request.headerLabels).index };
}
