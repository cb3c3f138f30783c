import { expect, test } from 'vitest';
import { decodeText } from '../../src/modules/imports/grid/parseCsv';
import {
  createKeySection,
  createMathSection,
  createOpticalInstitution,
  formatLine,
  formatMathLine,
} from '../support/answerKeyFactories';
import { EXPECTED } from '../support/importFactories';
import { readSample } from '../support/spreadsheets';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, createKeyedExam } = await createOpticalInstitution(server);
const SAMPLE_FILE = readSample('lgs-optical-7108.txt');
const SAMPLE_LINES = decodeText(SAMPLE_FILE).trimEnd().split('\r\n');
const sampleExam = await createKeyedExam([]);
await sampleExam.importKey(readSample('lgs-answer-key.xlsx'));
const SAMPLE_KEY = await sampleExam.getKey();

test('the sample key and optical file give the expected subjects and topics', async () => {
  expect((await sampleExam.importSheets(SAMPLE_FILE)).body).toMatchObject({ importedCount: 9, errors: [] });
  expect(await sampleExam.getResults()).toEqual(EXPECTED.results.LGS);
});

test.each([
  ['UTF-8 with a byte order mark', `\ufeff${SAMPLE_LINES.join('\n')}`],
  ['decomposed letters', SAMPLE_LINES.join('\n').normalize('NFD')],
  ['UTF-16', Buffer.from(`\ufeff${SAMPLE_LINES.join('\r\n')}`, 'utf16le')],
  ['empty lines and an end-of-file character', `\n${SAMPLE_LINES.join('\r\r')}\r\n\x1a`],
])('reads the sample saved with %s', async (_, content) => {
  const exam = await createKeyedExam(SAMPLE_KEY);
  await exam.importSheets(content);
  expect(await exam.getResults()).toEqual(EXPECTED.results.LGS);
});

test('a preview stores nothing', async () => {
  const exam = await createKeyedExam(SAMPLE_KEY);
  expect((await exam.importSheets(SAMPLE_FILE, '?opticalLayout=7108&dryRun=true')).body.rows).toHaveLength(9);
  expect(await exam.getResults()).toEqual({});
});

test.each([' ', '*'])(
  'lists a sheet whose booklet is "%s", with the net under each booklet',
  async (letter) => {
    const exam = await createKeyedExam([createMathSection()]);
    expect((await exam.importSheets(formatMathLine('164', letter, 'DCBA'))).body).toMatchObject({
      importedCount: 0,
      errors: [{ lineNumber: 1, code: 'missing_booklet', details: { netA: -1.33, netB: 4 } }],
    });
  },
);

test('scores a sheet without a booklet letter by the booklet that the admin chose', async () => {
  const exam = await createKeyedExam([createMathSection()]);
  await exam.importSheets(formatMathLine('164', ' ', 'DCBA'), undefined, {
    booklets: [{ lineNumber: 1, booklet: 'B' }],
  });
  expect(await exam.getSubjects('164')).toMatchObject([{ correct: 4 }]);
});

test('needs no booklet letter when the key has one booklet', async () => {
  const exam = await createKeyedExam([createKeySection('lgs_math', 'ABCD')]);
  await exam.importSheets(formatMathLine('164', ' ', 'ABCD'));
  expect(await exam.getSubjects('164')).toMatchObject([{ correct: 4 }]);
});

test.each(['B', 'C'])('lists a sheet of booklet %s when the key lacks that booklet', async (letter) => {
  const exam = await createKeyedExam([createKeySection('lgs_math', 'ABCD')]);
  expect((await exam.importSheets(formatMathLine('164', letter, 'ABCD'))).body.errors).toMatchObject([
    { code: 'unknown_booklet' },
  ]);
});

test('counts a double mark as wrong', async () => {
  const exam = await createKeyedExam([createMathSection()]);
  await exam.importSheets(formatMathLine('164', 'A', 'A*CD'));
  expect(await exam.getSubjects('164')).toMatchObject([{ correct: 3, wrong: 1, blank: 0 }]);
});

test('counts the questions beyond a short line as blank', async () => {
  const exam = await createKeyedExam([createMathSection()]);
  await exam.importSheets(formatMathLine('164', 'A', 'AB'));
  expect(await exam.getSubjects('164')).toMatchObject([{ correct: 2, wrong: 0, blank: 2 }]);
});

test('stores no numeric session for a line that ends before it', async () => {
  const exam = await createKeyedExam(SAMPLE_KEY);
  await exam.importSheets(`${SAMPLE_LINES[0].slice(0, 121)}\n${SAMPLE_LINES[1]}`);
  expect((await exam.getSubjects('164')).map((row) => row.subjectId)).toEqual([
    'lgs_turkish',
    'lgs_history',
    'lgs_religion',
    'lgs_english',
  ]);
});

test('joins two sessions that were scanned into separate files', async () => {
  const exam = await createKeyedExam(SAMPLE_KEY);
  await exam.importSheets(SAMPLE_LINES.map((line) => line.slice(0, 121)).join('\n'));
  await exam.importSheets(
    SAMPLE_LINES.map((line) => line.slice(0, 51).padEnd(131) + line.slice(131)).join('\n'),
  );
  expect(await exam.getResults()).toEqual(EXPECTED.results.LGS);
});

test('sets aside a sheet without any mark, even if a question is correct for all', async () => {
  const exam = await createKeyedExam([createMathSection({ 1: { cancellation: 'correctForAll' } })]);
  const { body } = await exam.importSheets(
    `${formatMathLine('164', 'A', 'ABCD')}\n${formatMathLine('999', ' ', '')}`,
  );
  expect(body).toMatchObject({ importedCount: 1, emptyCount: 1, errors: [] });
});

test('lists a line with an unknown mark, and imports the others', async () => {
  const exam = await createKeyedExam([createMathSection()]);
  const { body } = await exam.importSheets(
    `${formatMathLine('164', 'A', 'ABCD')}\n${formatMathLine('201', 'A', 'AEBC')}`,
  );
  expect(body).toMatchObject({
    importedCount: 1,
    errors: [{ lineNumber: 2, code: 'invalid_value', details: { value: 'E' } }],
  });
});

test('matches by name when a digit of the number is double-marked', async () => {
  const exam = await createKeyedExam([createMathSection()]);
  await exam.importSheets(formatLine({ 10: '001*4', 15: 'DENİZ İNCE', 50: 'A', 131: 'ABCD' }));
  expect(await exam.getSubjects('164')).toMatchObject([{ correct: 4 }]);
});

test.each([
  ['shifted right by one column', (line: string) => ` ${line}`],
  ['shifted left by one column', (line: string) => line.slice(1)],
  ['with only the marks shifted right', (line: string) => `${line.slice(0, 51)} ${line.slice(51)}`],
  ['with only the marks shifted left', (line: string) => line.slice(0, 45) + line.slice(46)],
  [
    'without gaps between the sections',
    (line: string) => line.slice(0, 51) + line.slice(51).replace(/ {10}/g, ''),
  ],
  ['that end before the marks', (line: string) => line.slice(0, 40)],
  ['that end inside the first section', (line: string) => line.slice(0, 60)],
])('refuses a file of lines %s', async (_, changeLine) => {
  const exam = await createKeyedExam(SAMPLE_KEY);
  expect(await exam.importSheets(SAMPLE_LINES.map(changeLine).join('\n'))).toMatchObject({
    status: 400,
    body: { code: 'optical_layout_mismatch' },
  });
});

test.each([
  ['lgs-template.csv', 'optical_layout_mismatch'],
  ['lgs-net-list.xlsx', 'unreadable_file'],
])('refuses %s as an optical file', async (fileName, code) => {
  expect((await sampleExam.importSheets(readSample(fileName))).body.code).toBe(code);
});

test('refuses an optical file for an exam without a key', async () => {
  const exam = await createKeyedExam([]);
  expect(await exam.importSheets(SAMPLE_FILE)).toMatchObject({
    status: 409,
    body: { code: 'answer_key_missing' },
  });
});

test('refuses an optical file after a section was resized under its key', async () => {
  const exam = await createKeyedExam([createMathSection()]);
  await admin.patch(`/exams/${exam.id}`, { sections: [{ subjectId: 'lgs_math', questionCount: 5 }] });
  expect((await exam.importSheets(formatMathLine('164', 'A', 'ABCD'))).body.code).toBe('answer_key_missing');
});

test('refuses to import a fixed-width file without a layout', async () => {
  expect((await sampleExam.importSheets(SAMPLE_FILE, '')).body.code).toBe('optical_layout_required');
});

test('reads a tab-separated file with a text extension as a spreadsheet', async () => {
  const exam = await createKeyedExam([createMathSection()]);
  expect((await exam.importSheets('No\tMat D\tMat Y\n164\t3\t1\n', '')).body.importedCount).toBe(1);
});

test.each([
  ['12345678901 00164', '########### 00164'],
  ['1000000014600164', '###########00164'],
])('masks the national id in the sample line "%s"', async (line, expected) => {
  expect((await sampleExam.importSheets(line, '?dryRun=true')).body.opticalFile).toEqual({
    lineCount: 1,
    sampleLines: [expected],
  });
});
