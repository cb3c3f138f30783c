import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { TestUser } from '../support/peopleFactories';
import { createQuizFixture, QUESTION_FIELDS } from '../support/quizFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function listStems(teacher: TestUser, query = {}) {
  const response = await teacher.get(`/questions?${new URLSearchParams(query)}`);
  return response.body.items.map((question) => question.stem);
}

test("lists a colleague's question with its topic and author", async () => {
  const { institution, createQuestion } = await createQuizFixture(server);
  await createQuestion();
  const colleague = await institution.createTeacher([]);
  expect((await colleague.get('/questions')).body.items).toMatchObject([
    { ...QUESTION_FIELDS, topicName: 'Kareköklü İfadeler', authorName: 'Murat Erdem' },
  ]);
});

test('lists no question of another institution', async () => {
  await (await createQuizFixture(server)).createQuestion();
  const { teacher } = await createQuizFixture(server);
  expect(await listStems(teacher)).toEqual([]);
});

test.each([
  { query: {}, expectedStems: ['IŞIK ve basınç', 'Üs', 'Kök'] },
  { query: { subjectId: 'lgs_math' }, expectedStems: ['Üs', 'Kök'] },
  { query: { topicId: 'lgs_math_exponents' }, expectedStems: ['Üs'] },
  { query: { search: 'BASINÇ ışık' }, expectedStems: ['IŞIK ve basınç'] },
  { query: { search: 'yedi' }, expectedStems: ['Kök'] },
  { query: { limit: 2, cursor: 2 }, expectedStems: ['Kök'] },
])('filters the bank by $query', async ({ query, expectedStems }) => {
  const { teacher, createQuestion } = await createQuizFixture(server);
  await createQuestion({ stem: 'Kök', options: ['Altı', 'Yedi'] });
  await createQuestion({ stem: 'Üs', topicId: 'lgs_math_exponents' });
  await createQuestion({ stem: 'IŞIK ve basınç', subjectId: 'lgs_science', topicId: 'lgs_science_pressure' });
  expect(await listStems(teacher, query)).toEqual(expectedStems);
});

test.each([
  ['one option', { options: ['a'], correctIndex: 0 }],
  ['six options', { options: ['a', 'b', 'c', 'd', 'e', 'f'] }],
  ['an empty option', { options: ['a', ' '] }],
  ['a repeated option', { options: ['a', 'a'] }],
  ['a correctIndex beyond the options', { correctIndex: 3 }],
  ['an empty stem', { stem: ' ' }],
  ['an unknown topic', { topicId: 'unknown' }],
  ["another subject's topic", { topicId: 'lgs_science_pressure' }],
])('rejects a question with %s', async (_, fields) => {
  const { teacher } = await createQuizFixture(server);
  expect((await teacher.post('/questions', { ...QUESTION_FIELDS, ...fields })).status).toBe(400);
});

test('a retried create stores one question', async () => {
  const { teacher, createQuestion } = await createQuizFixture(server);
  const id = randomUUID();
  await createQuestion({ id, stem: 'First' });
  await createQuestion({ id, stem: 'Corrected' });
  expect(await listStems(teacher)).toEqual(['Corrected']);
});

test('an edited question is found by its new text', async () => {
  const { teacher, createQuestion } = await createQuizFixture(server);
  await teacher.put(`/questions/${await createQuestion()}`, { ...QUESTION_FIELDS, stem: 'Edited' });
  expect(await listStems(teacher, { search: 'edited' })).toEqual(['Edited']);
});

test('the author deletes a question', async () => {
  const { teacher, createQuestion } = await createQuizFixture(server);
  await teacher.delete(`/questions/${await createQuestion()}`);
  expect(await listStems(teacher)).toEqual([]);
});

test.each(['PUT', 'DELETE'] as const)("answers 403 to %s on a colleague's question", async (method) => {
  const { institution, createQuestion } = await createQuizFixture(server);
  const colleague = await institution.createTeacher([]);
  const response = await colleague.sendRequest(
    method,
    `/questions/${await createQuestion()}`,
    QUESTION_FIELDS,
  );
  expect(response.status).toBe(403);
});

test("answers 403 to a create with the id of a colleague's question", async () => {
  const { institution, createQuestion } = await createQuizFixture(server);
  const colleague = await institution.createTeacher([]);
  const response = await colleague.post('/questions', { ...QUESTION_FIELDS, id: await createQuestion() });
  expect(response.status).toBe(403);
});
