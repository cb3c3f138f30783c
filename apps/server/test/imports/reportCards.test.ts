import { expect, test } from 'vitest';
import { createTestInstitution } from '../support/peopleFactories';
import { readSample } from '../support/spreadsheets';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createGradeInstitution() {
  const { admin, createStudent } = await createTestInstitution(server);
  const student = await createStudent({ studentNumber: '228', fullName: 'Çağla Demir' });
  const termId = (await admin.get('/institution')).body.terms[0].id;
  return {
    admin,
    termId,
    importGrades: (content: string | Uint8Array, targetTermId = termId) =>
      admin.uploadFile('POST', `/terms/${targetTermId}/report-card-imports`, { name: 'grades', content }),
    getGrades: async () => (await student.get(`/students/${student.id}/report-cards`)).body.items[0]?.grades,
  };
}

test('imports one grade per subject column', async () => {
  const { importGrades, getGrades } = await createGradeInstitution();
  await importGrades(readSample('report-cards.csv'));
  expect(await getGrades()).toEqual([
    { subjectName: 'Türkçe', score: 70 },
    { subjectName: 'Matematik', score: 66 },
    { subjectName: 'Fen Bilimleri', score: 71.5 },
    { subjectName: 'Görsel Sanatlar', score: 100 },
  ]);
});

test("importing again replaces only the file's subjects", async () => {
  const { importGrades, getGrades } = await createGradeInstitution();
  await importGrades('No,Türkçe,Müzik\n228,70,90');
  await importGrades('No,TÜRKÇE\n228,75');
  expect(await getGrades()).toEqual([
    { subjectName: 'TÜRKÇE', score: 75 },
    { subjectName: 'Müzik', score: 90 },
  ]);
});

test.each([
  ['101', 'invalid_value'],
  ['8O', 'invalid_number'],
])('lists the grade %s as %s', async (grade, code) => {
  const { importGrades } = await createGradeInstitution();
  expect((await importGrades(`No,Türkçe\n228,${grade}`)).body.errors).toMatchObject([
    { lineNumber: 2, code },
  ]);
});

test('ignores a column of text', async () => {
  const { importGrades, getGrades } = await createGradeInstitution();
  await importGrades('No,Türkçe,Belge\n228,70,Takdir');
  expect(await getGrades()).toEqual([{ subjectName: 'Türkçe', score: 70 }]);
});

test('the unfilled template has no errors', async () => {
  const { admin, importGrades } = await createGradeInstitution();
  const { body } = await importGrades((await admin.get('/report-card-template')).body);
  expect(body).toMatchObject({ emptyCount: 1, errors: [] });
});

test("refuses another institution's term", async () => {
  const { importGrades } = await createGradeInstitution();
  const { termId } = await createGradeInstitution();
  expect((await importGrades('No,Türkçe\n228,70', termId)).status).toBe(404);
});
