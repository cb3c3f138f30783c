import { mapValues } from 'es-toolkit/object';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { MAX_UNPACKED_BYTES } from '@netrota/core/domain/importLimits';
import { ApiError } from '../../../http/ApiError';
import { createGridRow, createGridSizeError, type GridRow } from './grid';

const EMPTY_CELL = /<c r="[^<>]*\/>/g;
const EMPTY_ROW = /<row r="[^<>]*(\/>|><\/row>)/g;
// A column from AAA or a row from 1,000,000 on. The reader would allocate every cell before it.
const OUT_OF_RANGE_CELL = /<c r="([A-Z]{3}|[A-Z]+\d{7})/;

function unzipXmlEntries(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new ApiError(
          'spreadsheet_too_large',
          `file must unpack to at most ${MAX_UNPACKED_BYTES} bytes`,
        );
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

/** A sheet that is formatted down to its last row has a million elements without a value. */
function removeEmptyRows(entry: Uint8Array): Uint8Array {
  const xml = strFromU8(entry).replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
  if (OUT_OF_RANGE_CELL.test(xml)) throw createGridSizeError();
  return strToU8(xml);
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean'
    ? String(value)
    : '';
}

/** Returns the sheets that have a value. */
export async function parseWorkbook(bytes: Uint8Array): Promise<{ name: string; rows: GridRow[] }[]> {
  const archive = zipSync(mapValues(unzipXmlEntries(bytes), removeEmptyRows), { level: 0 });
  const sheets = await readWorkbook(Buffer.from(archive.buffer));
  return sheets
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, index) => createGridRow(values.map(formatCell), index + 1) ?? []),
    }))
    .filter(({ rows }) => rows.length > 0);
}
