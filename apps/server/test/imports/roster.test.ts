import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createTestInstitution } from '../support/peopleFactories';
import { formatCsv, parseCells, readSample } from '../support/spreadsheets';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const HEADER = 'No;Ad Soyad;Sınıf;Veli;Veli E-posta;Veli Telefon';
const SAMPLE = readSample('roster.csv').toString();

/** Addresses are unique across institutions, so each institution replaces `@example.com` with its own domain. */
async function createRosterInstitution() {
  const institution = await createTestInstitution(server);
  const domain = `@${randomUUID()}.example.com`;
  async function importRoster(content: string, options?: object, query = '') {
    const file = { name: 'roster.csv', content: content.replaceAll('@example.com', domain) };
    return (await institution.admin.uploadFile('POST', `/roster-imports${query}`, file, options)).body;
  }
  async function countRows() {
    const [counts] = await institution.admin.runSql(sql`
      select (select count(*)::int from classes) as classes, (select count(*)::int from parent_children) as links,
        count(*) filter (where role = 'student')::int as students, count(*) filter (where role = 'parent')::int as parents
      from users`);
    return counts;
  }
  return { ...institution, importRoster, countRows };
}

describe('the sample roster', async () => {
  const { admin, importRoster, countRows } = await createRosterInstitution();
  const outcome = await importRoster(SAMPLE);

  test('creates its classes, students, parents and links', async () => {
    expect(await countRows()).toEqual({ classes: 4, students: 18, parents: 17, links: 18 });
  });

  test('creates nothing twice', async () => {
    await importRoster(SAMPLE);
    expect(await countRows()).toEqual({ classes: 4, students: 18, parents: 17, links: 18 });
  });

  test("proposes each class's grade and track", () => {
    expect(outcome.newClasses).toEqual([
      { name: '8-A', gradeLevel: 8, examTrack: 'LGS' },
      { name: '8-B', gradeLevel: 8, examTrack: 'LGS' },
      { name: '12-A', gradeLevel: 12, examTrack: 'YKS' },
      { name: 'Mezun-A', gradeLevel: 13, examTrack: 'YKS' },
    ]);
  });

  test('stores phone numbers in E.164', async () => {
    expect(await admin.runSql(sql`select phone from users where full_name = 'Nur Demir'`)).toEqual([
      { phone: '+905000000002' },
    ]);
  });

  test('stores the study field', async () => {
    expect(await admin.runSql(sql`select study_field from users where student_number = '855'`)).toEqual([
      { study_field: 'SOZ' },
    ]);
  });
});

test('a preview writes nothing', async () => {
  const { importRoster, countRows } = await createRosterInstitution();
  await importRoster(SAMPLE, {}, '?dryRun=true');
  expect(await countRows()).toEqual({ classes: 0, students: 0, parents: 0, links: 0 });
});

test('a student gets the track that the admin chose for the class', async () => {
  const { admin, importRoster } = await createRosterInstitution();
  await importRoster(`${HEADER}\n1;Ali Er;Yıldızlar`, {
    classes: [{ name: 'Yıldızlar', gradeLevel: 11, examTrack: 'YKS' }],
  });
  expect(await admin.runSql(sql`select exam_track from users where role = 'student'`)).toEqual([
    { exam_track: 'YKS' },
  ]);
});

test('class names differ by diacritics but not by separators or case', async () => {
  const { importRoster } = await createRosterInstitution();
  const { newClasses } = await importRoster(`${HEADER}\n1;Ali Er;10-I\n2;Can Su;10-İ\n3;Ece Ak;10/i`);
  expect(newClasses.map(({ name }) => name)).toEqual(['10-I', '10-İ']);
});

test("moves a stored student to the file's class", async () => {
  const { admin, importRoster } = await createRosterInstitution();
  await importRoster(`${HEADER}\n1;Ali Er;8-A`);
  await importRoster(`${HEADER}\n1;Ali Er;9-A`);
  expect(await admin.runSql(sql`select name from users join classes on classes.id = class_id`)).toEqual([
    { name: '9-A' },
  ]);
});

test('recognizes people without number, e-mail or phone when imported again', async () => {
  const { importRoster } = await createRosterInstitution();
  await importRoster(`${HEADER}\n;Ali Er;8-A;Nur Er`);
  expect((await importRoster(`${HEADER}\n;Ali Er;8-A;Nur Er`)).rows).toMatchObject([{ status: 'unchanged' }]);
});

test.each([
  ['one e-mail address', 1, 'Nur Er;nur@example.com;', 'N. Er;NUR@example.com;'],
  ['one phone number and name', 1, 'Nur Er;;05320000001', 'NUR ER;;+90 532 000 00 01'],
  ['one phone number but two names', 2, 'Nur Er;;05320000001', 'Oya Su;;05320000001'],
  [
    'one phone number and name but two addresses',
    2,
    'Nur Er;a@example.com;05320000001',
    'Nur Er;b@example.com;05320000001',
  ],
  ['only one name', 2, 'Nur Er;;', 'Nur Er;;'],
])('two rows with %s give %i parent accounts', async (_, expectedCount, firstParent, secondParent) => {
  const { importRoster } = await createRosterInstitution();
  const outcome = await importRoster(`${HEADER}\n1;Ali Er;8-A;${firstParent}\n2;Can Er;8-A;${secondParent}`);
  expect(outcome.newParentCount).toBe(expectedCount);
});

test('a second row for a student adds a parent', async () => {
  const { importRoster } = await createRosterInstitution();
  const { rows } = await importRoster(`${HEADER}\n1;Ali Er;8-A;Nur Er\n1;Ali Er;8-A;Cem Er`);
  expect(rows).toMatchObject([{ parentNames: ['Nur Er', 'Cem Er'] }]);
});

test.each([
  ['an invalid phone number', 'invalid_value', '2;Can Su;9-A;Oya Su;;123'],
  ['an invalid e-mail address', 'invalid_value', '2;Can Su;9-A;Oya Su;oya@;'],
  ['no name', 'missing_value', '2;;9-A'],
  ["another student's number", 'name_mismatch', '1;Can Er;9-A;Oya Er'],
  ['a second class for the student', 'duplicate_student', '1;Ali Er;9-A'],
])('a row with %s is listed as %s and creates nothing', async (_, code, row) => {
  const { importRoster, countRows } = await createRosterInstitution();
  expect((await importRoster(`${HEADER}\n1;Ali Er;8-A\n${row}`)).errors).toMatchObject([
    { lineNumber: 3, code },
  ]);
  expect(await countRows()).toEqual({ classes: 1, students: 1, parents: 0, links: 0 });
});

test("lists an address of another institution's user as taken", async () => {
  await (await createTestInstitution(server)).createParent([], { email: 'taken@example.org' });
  const { importRoster } = await createRosterInstitution();
  const outcome = await importRoster(`${HEADER}\n1;Ali Er;8-A;Nur Er;taken@example.org\n2;Can Su;8-A`);
  expect(outcome).toMatchObject({ importedCount: 1, errors: [{ lineNumber: 2, code: 'email_taken' }] });
});

test('only an admin can ask the database which addresses are taken', async () => {
  const { admin, createTeacher } = await createTestInstitution(server);
  const teacher = await createTeacher([]);
  expect(await teacher.runSql(sql`select app.find_taken_emails(array[${admin.email}])`)).toEqual([]);
});

test.each(['tr', 'en'])('every column of the %s template is recognized', async (locale) => {
  const { createUser, importRoster } = await createRosterInstitution();
  const admin = await createUser({ role: 'admin', fullName: 'Oya Su', locale });
  const [header] = await parseCells((await admin.get('/roster-template')).body);
  expect((await importRoster(formatCsv([header, ['1', 'Ali Er']]))).table.mapping.fields).not.toContain(
    'ignored',
  );
});
