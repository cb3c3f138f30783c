import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestInstitution, type TestInstitution, type TestUser } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const NEXT_TERM = { name: 'Güz', startDate: '2027-09-01', endDate: '2028-01-31' };

const server = await startTestServer();
let institution: TestInstitution;
let admin: TestUser;

beforeEach(async () => {
  institution = await createTestInstitution(server);
  admin = institution.admin;
});

async function listTerms() {
  return (await admin.get('/institution')).body.terms;
}

describe('settings', () => {
  test('starts with messaging off and attendance approval on', async () => {
    const student = await institution.createStudent();
    expect((await student.get('/institution')).body).toMatchObject({
      messagingAllowed: false,
      whatsappAllowed: false,
      attendanceApprovalRequired: true,
    });
  });

  test('changes only the fields of the request', async () => {
    const response = await admin.patch('/institution', { name: 'Çınar', messagingAllowed: true });
    expect(response.body).toMatchObject({ name: 'Çınar', messagingAllowed: true, whatsappAllowed: false });
  });

  test('accepts a request without changes', async () => {
    expect((await admin.patch('/institution', {})).status).toBe(200);
  });

  test('the database lets no teacher change a switch', async () => {
    const teacher = await institution.createTeacher([]);
    expect(await teacher.runSql(sql`update institutions set messaging_allowed = true returning id`)).toEqual(
      [],
    );
  });
});

describe('terms', () => {
  test('adds one term for a retried request', async () => {
    const term = { ...NEXT_TERM, id: randomUUID() };
    await admin.post('/terms', term);
    await admin.post('/terms', term);
    expect((await listTerms()).slice(2)).toEqual([term]);
  });

  test("changes a term's dates", async () => {
    const [firstTerm] = await listTerms();
    await admin.put(`/terms/${firstTerm.id}`, { ...firstTerm, endDate: '2027-01-22' });
    expect((await listTerms())[0].endDate).toBe('2027-01-22');
  });

  test('names the term that new dates overlap', async () => {
    const response = await admin.post('/terms', { ...NEXT_TERM, startDate: '2027-08-31' });
    expect(response.body).toMatchObject({
      code: 'term_overlap',
      details: { termName: '2026–2027 2. dönem' },
    });
  });

  test('the database refuses overlapping terms', async () => {
    await expect(admin.runSql(sql`update terms set end_date = '2027-08-31'`)).rejects.toThrow(
      'terms_no_overlap',
    );
  });

  test('refuses a term that ends before it starts', async () => {
    expect((await admin.post('/terms', { ...NEXT_TERM, startDate: '2028-02-01' })).status).toBe(400);
  });

  test('deletes an unused term', async () => {
    const [firstTerm, secondTerm] = await listTerms();
    await admin.delete(`/terms/${secondTerm.id}`);
    expect(await listTerms()).toEqual([firstTerm]);
  });
});

describe('set-up checklist', () => {
  test('a new institution has done no step', async () => {
    expect((await admin.get('/admin/home')).body.institution).toEqual({
      firstClass: null,
      hasStudents: false,
      hasSchedule: false,
      hasExams: false,
    });
  });

  test('reports the steps that are done', async () => {
    await institution.createClass();
    await institution.createStudent();
    await admin.post('/exams', { title: 'Deneme 1', type: 'LGS', publisher: '', date: '2027-01-03' });
    expect((await admin.get('/admin/home')).body.institution).toMatchObject({
      firstClass: { name: '8-A' },
      hasStudents: true,
      hasSchedule: false,
      hasExams: true,
    });
  });
});
