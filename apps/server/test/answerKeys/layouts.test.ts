import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createKeySection, createOpticalInstitution } from '../support/answerKeyFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, createKeyedExam } = await createOpticalInstitution(server);
const FIELDS = {
  studentNumber: { offset: 0, length: 3 },
  fullName: null,
  bookletOffset: null,
  sections: [
    { subjectId: 'tyt_religion', offset: 4 },
    { subjectId: 'tyt_math', offset: 10 },
  ],
};
const MATH_SECTION = createKeySection('tyt_math', 'EE');
const TWO_BLOCK_KEY = [
  { ...createKeySection('tyt_religion', 'AAABBB'), hasAlternativeBlock: true },
  MATH_SECTION,
];

function saveLayout({ id = randomUUID(), name = id, ...fields }: Record<string, unknown> = {}, user = admin) {
  return user.put(`/optical-layouts/${id}`, { name, examType: 'TYT', fields: { ...FIELDS, ...fields } });
}

async function importLine(line: string, key = TWO_BLOCK_KEY, fields = {}) {
  const id = randomUUID();
  await saveLayout({ id, ...fields });
  const exam = await createKeyedExam(key, { type: 'TYT' });
  const { body } = await exam.importSheets(line, `?opticalLayout=${id}`);
  return { body, subjects: await exam.getSubjects('638') };
}

describe('the alternative philosophy block', () => {
  test.each([
    ['religion', '638 AAC   EE', { correct: 2, wrong: 1, blank: 0 }],
    ['philosophy', '638    BB EE', { correct: 2, wrong: 0, blank: 1 }],
    ['philosophy, with a stray mark in religion', '638 C  BBBEE', { correct: 3, wrong: 0, blank: 0 }],
    ['both blocks fully', '638 AAACCCEE', { correct: 3, wrong: 0, blank: 0 }],
    ['neither block', '638       EE', { correct: 0, wrong: 0, blank: 3 }],
  ])('scores one block of a student who answered %s', async (_, line, expected) => {
    expect((await importLine(line)).subjects).toMatchObject([
      expected,
      { subjectId: 'tyt_math', correct: 2 },
    ]);
  });

  test('lists a student who answered it when the key lacks it', async () => {
    const { body } = await importLine('638    BB EE', [
      createKeySection('tyt_religion', 'AAA'),
      MATH_SECTION,
    ]);
    expect(body.errors).toMatchObject([{ code: 'unknown_alternative_block' }]);
  });

  test('refuses a layout that leaves no room for it', async () => {
    const sections = [FIELDS.sections[0], { subjectId: 'tyt_math', offset: 7 }];
    expect((await importLine('638 AAAEE', TWO_BLOCK_KEY, { sections })).body.code).toBe(
      'optical_layout_mismatch',
    );
  });
});

test('a repeated save replaces the layout', async () => {
  const { admin: otherAdmin } = await createTestInstitution(server);
  const id = randomUUID();
  await saveLayout({ id, name: 'First' }, otherAdmin);
  await saveLayout({ id, name: 'Second' }, otherAdmin);
  expect((await otherAdmin.get('/optical-layouts')).body.items).toMatchObject([
    { name: 'Second', fields: FIELDS },
    { id: '7108' },
  ]);
});

test('deletes a layout', async () => {
  const { admin: otherAdmin } = await createTestInstitution(server);
  const id = randomUUID();
  await saveLayout({ id }, otherAdmin);
  await otherAdmin.delete(`/optical-layouts/${id}`);
  expect((await otherAdmin.get('/optical-layouts')).body.items).toMatchObject([{ id: '7108' }]);
});

test('refuses a second layout with the same name', async () => {
  await saveLayout({ name: 'Sekonic' });
  expect((await saveLayout({ name: 'Sekonic' })).body.code).toBe('layout_name_taken');
});

test.each([
  ['no identity', { studentNumber: null }],
  ['no section', { sections: [] }],
  ['a number field as long as a national id', { studentNumber: { offset: 0, length: 11 } }],
])('refuses a layout with %s', async (_, fields) => {
  expect((await saveLayout(fields)).status).toBe(400);
});

test("refuses an import with another institution's layout", async () => {
  const { admin: otherAdmin } = await createTestInstitution(server);
  const id = randomUUID();
  await saveLayout({ id }, otherAdmin);
  const exam = await createKeyedExam(TWO_BLOCK_KEY, { type: 'TYT' });
  expect((await exam.importSheets('638 AAA   EE', `?opticalLayout=${id}`)).body.code).toBe(
    'invalid_reference',
  );
});

test('discards a national id that lies in the name field', async () => {
  const { body } = await importLine('999 AAA   EE 10000000146 ALİ VELİ', TWO_BLOCK_KEY, {
    fullName: { offset: 12, length: 30 },
  });
  expect(body.errors).toMatchObject([{ studentLabel: '999 · ALİ VELİ' }]);
});
