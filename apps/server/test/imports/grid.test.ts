import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { ApiError } from '../../src/http/ApiError';
import { parseDecimal, parseInteger } from '../../src/modules/imports/rows/numbers';
import { formatCsv, formatWorkbook, parseFile, readSample } from '../support/spreadsheets';

const PROPERTY_OPTIONS = { seed: 7108, numRuns: 60 };
const HEADER = ['Öğrenci No', 'Ad Soyad', 'Sınıf'];
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const cellArbitrary = fc.string({ unit: fc.constantFrom(...'aZ09ğİış,;"\'<&=.'), minLength: 1 });
const rowsArbitrary = fc.array(fc.tuple(cellArbitrary, cellArbitrary, cellArbitrary), { maxLength: 8 });

function appendSheetRows(rowsXml: string) {
  const entries = unzipSync(readSample('lgs-net-list.xlsx'));
  const xml = strFromU8(entries[SHEET_PATH]).replace('</sheetData>', `${rowsXml}</sheetData>`);
  return zipSync({ ...entries, [SHEET_PATH]: strToU8(xml) }, { level: 0 });
}

async function listLineNumbers(content: string | Uint8Array) {
  return (await parseFile(content)).rows.map(({ lineNumber }) => lineNumber);
}

describe('properties', () => {
  test('CSV gives back its cells with any delimiter', () =>
    fc.assert(
      fc.asyncProperty(rowsArbitrary, fc.constantFrom(',', ';', '\t'), async (rows, delimiter) => {
        const grid = await parseFile(formatCsv([HEADER, ...rows], delimiter));
        expect(grid.rows.map(({ cells }) => cells)).toEqual([HEADER, ...rows]);
      }),
      PROPERTY_OPTIONS,
    ));

  test('a workbook gives back its cells', () =>
    fc.assert(
      fc.asyncProperty(rowsArbitrary, async (rows) => {
        const grid = await parseFile(await formatWorkbook([HEADER, ...rows]));
        expect(grid.rows.map(({ cells }) => cells)).toEqual([HEADER, ...rows]);
      }),
      PROPERTY_OPTIONS,
    ));

  test('a workbook with a changed byte is read or refused with an API error', () => {
    const workbook = readSample('lgs-net-list.xlsx');
    return fc.assert(
      fc.asyncProperty(fc.nat(workbook.length - 1), fc.nat(255), async (index, value) => {
        await parseFile(workbook.with(index, value)).catch((error) => expect(error).toBeInstanceOf(ApiError));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an integer is read in Turkish and English notation', () =>
    fc.assert(
      fc.property(fc.nat(999_999_999), fc.constantFrom('tr', 'en'), (value, locale) => {
        expect(parseInteger({ column: 'Genel', value: value.toLocaleString(locale) })).toBe(value);
      }),
      PROPERTY_OPTIONS,
    ));

  test('a score is read in Turkish and English notation', () =>
    fc.assert(
      fc.property(fc.nat(560_000), fc.constantFrom('tr', 'en'), (thousandths, locale) => {
        const score = thousandths / 1000;
        expect(parseDecimal({ column: 'Puan', value: score.toLocaleString(locale) })).toBe(score);
      }),
      PROPERTY_OPTIONS,
    ));
});

test.each(['1O', '12,5', '-3', '1e2', '99999999999'])('%s is not a count', (value) => {
  expect(() => parseInteger({ column: 'Türkçe D', value })).toThrow('invalid_number');
});

describe('line numbers', () => {
  test('count empty rows', async () => {
    expect(await listLineNumbers('\nNo;Ad\n;\n164;Deniz')).toEqual([2, 4]);
  });

  test('count a cell with a line break once', async () => {
    expect(await listLineNumbers('No;Ad\n164;"Deniz\nİnce"\n201;Tuğçe')).toEqual([1, 2, 3]);
  });

  test("skip Excel's separator hint", async () => {
    expect(await listLineNumbers('sep=;\nNo;Ad\n164;Deniz')).toEqual([1, 2]);
  });

  test('count the empty rows of a workbook', async () => {
    expect(await listLineNumbers(await formatWorkbook([[], HEADER, [], [164, 'Deniz']]))).toEqual([2, 4]);
  });
});

test('reads a sheet whose last row is formatted but empty', async () => {
  const lineNumbers = await listLineNumbers(
    appendSheetRows('<row r="1048576"><c r="XFD1048576" s="0"/></row>'),
  );
  expect(lineNumbers.at(-1)).toBe(14);
});

test.each([
  ['a PDF', 'pdf_file', () => '%PDF-1.7'],
  ['a binary .xls file', 'legacy_workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['an HTML table', 'legacy_workbook', () => '<html><table></table></html>'],
  ['an empty file', 'empty_file', () => ''],
  ['an unclosed quote', 'unreadable_file', () => 'No,Ad\n164,"Deniz\n201,Tuğçe'],
  [
    'an archive that is not a workbook',
    'unreadable_file',
    () => zipSync({ 'word/document.xml': strToU8('<a/>') }),
  ],
  ['100,001 rows', 'spreadsheet_too_large', () => `No\n${'1\n'.repeat(100_000)}`],
  ['301 columns', 'spreadsheet_too_large', () => `No${',x'.repeat(300)}`],
  [
    "a value in the sheet's last cell",
    'spreadsheet_too_large',
    () => appendSheetRows('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
  [
    'more than 100 MB unpacked',
    'spreadsheet_too_large',
    () => zipSync({ [SHEET_PATH]: new Uint8Array(100 * 1024 * 1024 + 1) }, { level: 0 }),
  ],
])('refuses %s with %s', async (_, code, createContent) => {
  await expect(parseFile(createContent())).rejects.toMatchObject({ code });
});
