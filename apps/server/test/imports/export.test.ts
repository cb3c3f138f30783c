import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createExam, createSubjectCounts, saveResult } from '../support/examFactories';
import { createSampleInstitution } from '../support/importFactories';
import { parseCells, readSample } from '../support/spreadsheets';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, createUser, createStudent, createTeacher, classesByName, studentsByNumber, importResults } =
  await createSampleInstitution(server);

async function createImportedExam(type: string, content = readSample(`${type.toLowerCase()}-net-list.xlsx`)) {
  const examId = await createExam(admin, { type });
  await importResults(examId, content);
  return examId;
}

async function exportSingleResult(student: { id: string }) {
  const examId = await createExam(admin, {
    type: 'TYT',
    sections: [{ subjectId: 'tyt_math', questionCount: 40 }],
  });
  await saveResult(admin, examId, student, { subjects: [createSubjectCounts('tyt_math', 1, 5)] });
  return (await admin.get(`/exams/${examId}/result-export`)).body;
}

test.each([
  ['LGS', 'tr'],
  ['TYT', 'en'],
  ['AYT', 'tr'],
  ['AYT', 'en'],
])('an export of %s in %s imports again unchanged', async (type, locale) => {
  const user = await createUser({ role: 'admin', fullName: 'Oya Su', locale });
  const { body: firstExport } = await user.get(`/exams/${await createImportedExam(type)}/result-export`);
  const { body: secondExport } = await user.get(
    `/exams/${await createImportedExam(type, firstExport)}/result-export`,
  );
  expect(await parseCells(secondExport)).toEqual(await parseCells(firstExport));
});

test('exports counts and nets as numbers', async () => {
  expect(await readSheet(await exportSingleResult(studentsByNumber['638']))).toEqual([
    [
      'Öğrenci no',
      'Ad soyad',
      'Sınıf',
      'Matematik Doğru',
      'Matematik Yanlış',
      'Matematik Boş',
      'Matematik Net',
      'Toplam Net',
    ],
    ['638', 'Ünal Şahin', '12-A', 1, 5, 34, -0.25, -0.25],
  ]);
});

test('a name that starts with an equals sign is not a formula', async () => {
  const workbook = await exportSingleResult(await createStudent({ fullName: '=1+1', examTrack: 'YKS' }));
  expect(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'])).toMatch(/<c r="B2"[^>]* t="s"[^>]*><v>/);
});

test("a teacher exports only their own classes' students", async () => {
  const teacher = await createTeacher([classesByName['8-B']]);
  const { body } = await teacher.get(`/exams/${await createImportedExam('LGS')}/result-export`);
  const [, ...rows] = await parseCells(body);
  expect(rows.map(([, fullName]) => fullName)).toEqual([
    'Barış Öztürk',
    'Işıl Arslan',
    'İlker Ateş',
    'İpek Özgür',
  ]);
});

test('a student cannot export', async () => {
  expect((await studentsByNumber['164'].get(`/exams/${await createExam(admin)}/result-export`)).status).toBe(
    403,
  );
});

test("the unfilled template lists the track's students and has no errors", async () => {
  const examId = await createExam(admin);
  const { body } = await importResults(examId, (await admin.get(`/exams/${examId}/result-template`)).body);
  expect(body).toMatchObject({ emptyCount: 9, errors: [] });
});
