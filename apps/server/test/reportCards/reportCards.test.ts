import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { terms } from '../../src/db/schema/institutions';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const institution = await createTestInstitution(server);
const otherInstitution = await createTestInstitution(server);
const { admin } = institution;
const schoolClass = await institution.createClass();
const [firstTerm, secondTerm] = await listTerms(institution.id);

const TURKISH = { subjectName: 'Türkçe', score: 92 };
const MATH = { subjectName: 'Matematik', score: 84.5 };

function listTerms(institutionId: string) {
  return server.db
    .select()
    .from(terms)
    .where(eq(terms.institutionId, institutionId))
    .orderBy(terms.startDate);
}

function saveGrades(student, grades, term = firstTerm) {
  return admin.put(`/students/${student.id}/report-cards/${term.id}`, { grades });
}

async function createGradedStudent() {
  const student = await institution.createStudent({ classId: schoolClass.id });
  await saveGrades(student, [TURKISH, MATH]);
  return student;
}

async function listCards(student, reader = student) {
  return (await reader.get(`/students/${student.id}/report-cards`)).body.items;
}

describe('saving', () => {
  test('keeps the grades in the entered order', async () => {
    expect(await listCards(await createGradedStudent())).toMatchObject([
      { term: '2026–2027 1. dönem', grades: [TURKISH, MATH] },
    ]);
  });

  test("replaces the grades of the term's card", async () => {
    const student = await createGradedStudent();
    await saveGrades(student, [MATH]);
    expect(await listCards(student)).toMatchObject([{ grades: [MATH] }]);
  });

  test('does not merge the grades of concurrent saves', async () => {
    const student = await createGradedStudent();
    await Promise.all([saveGrades(student, [MATH]), saveGrades(student, [TURKISH])]);
    expect((await listCards(student))[0].grades).toHaveLength(1);
  });

  test.each([
    ['no grade', []],
    ['a score above 100', [{ ...MATH, score: 100.5 }]],
    ['a negative score', [{ ...MATH, score: -1 }]],
    ['a subject in two spellings', [MATH, { subjectName: 'MATEMATİK', score: 70 }]],
  ])('refuses %s', async (_, grades) => {
    expect((await saveGrades(await institution.createStudent(), grades)).body.code).toBe('invalid_input');
  });

  test("refuses another institution's term", async () => {
    const [otherTerm] = await listTerms(otherInstitution.id);
    const response = await saveGrades(await institution.createStudent(), [MATH], otherTerm);
    expect(response.body.code).toBe('invalid_reference');
  });
});

test("the home screen has the latest term's card", async () => {
  const student = await institution.createStudent();
  await saveGrades(student, [MATH], secondTerm);
  await saveGrades(student, [TURKISH], firstTerm);
  const { body } = await student.get(`/students/${student.id}/home`);
  expect(body.reportCards.latest).toMatchObject({ term: '2026–2027 2. dönem', grades: [MATH] });
});

test("deleting a card keeps the other term's card", async () => {
  const student = await createGradedStudent();
  await saveGrades(student, [MATH], secondTerm);
  await admin.delete(`/students/${student.id}/report-cards/${firstTerm.id}`);
  expect(await listCards(student)).toMatchObject([{ term: '2026–2027 2. dönem' }]);
});

describe('access', () => {
  test.each([
    ['a linked parent', (student) => institution.createParent([student])],
    ['a teacher of the class', () => institution.createTeacher([schoolClass])],
  ])('%s reads the card', async (_, createReader) => {
    const student = await createGradedStudent();
    expect(await listCards(student, await createReader(student))).toMatchObject([
      { grades: [TURKISH, MATH] },
    ]);
  });

  test('answers 403 to an unlinked parent', async () => {
    const student = await createGradedStudent();
    const parent = await institution.createParent([]);
    expect((await parent.get(`/students/${student.id}/report-cards`)).status).toBe(403);
  });

  test.each([
    ['a classmate', () => institution.createStudent({ classId: schoolClass.id })],
    ['a teacher of no class', () => institution.createTeacher([])],
    ["another institution's admin", () => otherInstitution.admin],
  ])('the database hides the grades from %s', async (_, createReader) => {
    await createGradedStudent();
    const reader = await createReader();
    expect(await reader.runSql(sql`select * from report_card_grades`)).toEqual([]);
  });

  test('the database refuses a grade that the student adds', async () => {
    const student = await createGradedStudent();
    const insertGrade = student.runSql(sql`
      insert into report_card_grades (institution_id, student_id, term_id, subject_name, score, sort_index)
      values (${institution.id}, ${student.id}, ${firstTerm.id}, 'Fizik', 100, 2)`);
    await expect(insertGrade).rejects.toThrow('row-level security');
  });

  test('the database refuses a card for a user who is not a student', async () => {
    const insertCard = admin.runSql(sql`
      insert into report_cards (institution_id, student_id, term_id)
      values (${institution.id}, ${admin.id}, ${firstTerm.id})`);
    await expect(insertCard).rejects.toThrow('row-level security');
  });
});
