import { expect, test } from 'vitest';
import {
  createCompleteSubjects,
  createExam,
  createSubjectCounts,
  saveResult,
} from '../support/examFactories';
import { readPdfPages } from '../support/readPdfPages';
import { createTestSchool } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** A school whose student has one exam for each of `mathNets`, with 5 more net in the other subjects. */
async function createSchoolWithResults(mathNets: number[]) {
  const school = await createTestSchool(server);
  const { admin, student } = school;
  for (const mathNet of mathNets) {
    await saveResult(admin, await createExam(admin), student, { subjects: createCompleteSubjects(mathNet) });
  }
  const getPdf = (scope = '') => admin.get(`/students/${student.id}/progress/pdf?examType=LGS&${scope}`);
  const readText = async (scope?: string) => (await readPdfPages(await getPdf(scope))).join(' ');
  return { ...school, getPdf, readText };
}

test.each([
  ['the average net', 'Ortalama net 17,00'],
  ['the trend', '+4,00 deneme başına'],
  ["a subject's last net, average, trend and success rate", 'Matematik 14,00 12,00 +4,00 %60'],
  ['a study priority with its net loss', 'Türkçe Ders geneli 19,00'],
])('shows %s', async (_, expectedText) => {
  const { readText } = await createSchoolWithResults([10, 14]);
  expect(await readText()).toContain(expectedText);
});

test('covers only the exams in the scope', async () => {
  const { readText } = await createSchoolWithResults([10, 14]);
  expect(await readText('lastExamCount=1')).toContain('Ortalama net 19,00');
});

test('fits 50 exams on one page', async () => {
  const { getPdf } = await createSchoolWithResults(Array(50).fill(10));
  expect(await readPdfPages(await getPdf())).toEqual([expect.stringContaining('LGS · 50 deneme')]);
});

test('charts a subject when every result is partial', async () => {
  const { admin, student, readText } = await createSchoolWithResults([]);
  await saveResult(admin, await createExam(admin), student, {
    subjects: [createSubjectCounts('lgs_math', 7)],
  });
  expect(await readText()).toContain('Ortalama net · Matematik 7,00');
});

test("leaves a class average over fewer than 5 results out of an admin's copy", async () => {
  const { readText } = await createSchoolWithResults([10, 14]);
  expect(await readText()).not.toContain('Sınıf ortalaması');
});

test('lists an approved absence', async () => {
  const { createApprovedMark, readText } = await createSchoolWithResults([10]);
  await createApprovedMark('absent');
  expect(await readText()).toContain('8 Oca · Matematik Yok');
});

test("leaves an unapproved absence out of an admin's copy", async () => {
  const { submitMark, readText } = await createSchoolWithResults([10]);
  await submitMark('absent');
  expect(await readText()).toContain('Devamsızlık kaydı yok.');
});

test("gives a student without results a page in the class's file", async () => {
  const { teacher, schoolClass } = await createSchoolWithResults([10]);
  expect(
    await readPdfPages(await teacher.get(`/classes/${schoolClass.id}/progress/pdf?examType=LGS`)),
  ).toEqual([expect.stringMatching(/Berk Çelik.*deneme sonucu yok/), expect.stringContaining('Elif Yılmaz')]);
});

test('refuses a scope without results', async () => {
  const { getPdf } = await createSchoolWithResults([]);
  expect(await getPdf()).toMatchObject({ status: 409, body: { code: 'report_has_no_results' } });
});
