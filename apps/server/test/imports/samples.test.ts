import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { mapValues } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createExam } from '../support/examFactories';
import { createSampleInstitution, EXPECTED } from '../support/importFactories';
import { formatCsv, formatWorkbook, parseCells, readSample } from '../support/spreadsheets';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, importResults, getResult, getResults } = await createSampleInstitution(server);

const VARIANTS: Record<string, (rows: string[][]) => string | Uint8Array | Promise<Uint8Array>> = {
  'with tabs in UTF-16': (rows) => Buffer.from(`\uFEFF${formatCsv(rows, '\t')}`, 'utf16le'),
  'with semicolons in Windows-1254': (rows) => createSinglebyteEncoder('windows-1254')(formatCsv(rows, ';')),
  'in lower case': (rows) => formatCsv(rows).toLocaleLowerCase('tr'),
  'as a workbook with a title and empty rows': (rows) =>
    formatWorkbook([[], ['Deneme sonuçları'], ...rows.flatMap((cells) => [[], cells])]),
  'with its first three columns last': (rows) =>
    formatCsv(rows.map((cells) => [...cells.slice(3), ...cells.slice(0, 3)])),
};

function getExamType(fileName: string) {
  return fileName.slice(0, 3).toUpperCase();
}

function getExpectedResults(fileName: string) {
  const results = EXPECTED.results[getExamType(fileName)];
  return fileName.includes('topic') ? results : mapValues(results, (result) => ({ ...result, topics: {} }));
}

async function importSample(fileName: string, content: Uint8Array | string = readSample(fileName)) {
  const examId = await createExam(admin, { type: getExamType(fileName), ranksPublished: true });
  return { examId, ...(await importResults(examId, content)) };
}

test.each([
  'lgs-template.csv',
  'lgs-template-turkish-excel.csv',
  'lgs-topic-rows.csv',
  'lgs-net-list.xlsx',
  'tyt-net-list.xlsx',
  'tyt-net-list-windows-1254.csv',
  'ayt-net-list.xlsx',
])('%s gives the expected results', async (fileName) => {
  const { examId, body } = await importSample(fileName);
  expect(body).toMatchObject({ importedCount: 9, errors: [] });
  expect(await getResults(examId)).toEqual(getExpectedResults(fileName));
});

describe.each([
  'lgs-template.csv',
  'lgs-topic-rows.csv',
  'lgs-net-list.xlsx',
  'tyt-net-list.xlsx',
  'ayt-net-list.xlsx',
])('%s', (fileName) => {
  test.each(Object.keys(VARIANTS))('gives the same results when saved %s', async (variantName) => {
    const content = await VARIANTS[variantName](await parseCells(readSample(fileName)));
    const { examId } = await importSample(fileName, content);
    expect(await getResults(examId)).toEqual(getExpectedResults(fileName));
  });
});

test('imports the valid rows and lists the others by line number', async () => {
  const { body } = await importSample('lgs-template-invalid-rows.csv');
  expect(body).toMatchObject({ importedCount: 6, errors: EXPECTED.invalidRows });
});

test("keeps the publisher's score and ranks", async () => {
  const { examId } = await importSample('tyt-net-list-windows-1254.csv');
  expect((await getResult(examId, '729')).body.scores).toEqual([
    {
      scoreType: 'TYT',
      score: 376.2,
      classRank: 3,
      institutionRank: 3,
      districtRank: 27,
      provinceRank: 420,
      generalRank: 6900,
    },
  ]);
});

test("sums the general averages of a subject's columns", async () => {
  const { examId } = await importSample('tyt-net-list.xlsx');
  expect((await getResult(examId, '638')).body.subjects).toContainEqual(
    expect.objectContaining({ subjectId: 'tyt_math', generalAverageNet: 18.58 }),
  );
});
