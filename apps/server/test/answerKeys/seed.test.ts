import { expect, test } from 'vitest';
import { startSeededServer } from '../support/seededServer';

const server = await startSeededServer();
const admin = await server.signInTestLogin('admin');
const student = await server.signInTestLogin('student');
const [exam] = (await admin.get('/exams?examType=LGS')).body.items;

test('the seeded student has marks in every section of the newest LGS exam', async () => {
  expect(
    (await student.get(`/students/${student.id}/results/${exam.id}/answers`)).body.sections,
  ).toHaveLength(6);
});

test('the seeded marks score exactly the seeded results', async () => {
  const keyPath = `/exams/${exam.id}/answer-key`;
  const { body: key } = await admin.get(keyPath);
  expect((await admin.put(`${keyPath}?dryRun=true`, key)).body.changes).toEqual([]);
});
