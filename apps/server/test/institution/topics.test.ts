import { beforeEach, expect, test } from 'vitest';
import { BUILT_IN_TOPICS } from '@netrota/core/domain/curriculum';
import { createTestInstitution, type TestInstitution, type TestUser } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const NEW_TOPIC = { subjectId: 'lgs_math', name: 'Zekâ Soruları' };
const [BUILT_IN_TOPIC] = BUILT_IN_TOPICS;

const server = await startTestServer();
let institution: TestInstitution;
let admin: TestUser;
let topicId: string;

beforeEach(async () => {
  institution = await createTestInstitution(server);
  admin = institution.admin;
  topicId = (await admin.post('/topics', NEW_TOPIC)).body.id;
});

async function listTopicNames(user = admin) {
  return (await user.get('/topics')).body.items.map((topic) => topic.topicName);
}

test("shows an own topic to the institution's students", async () => {
  expect(await listTopicNames(await institution.createStudent())).toEqual(['Zekâ Soruları']);
});

test('hides an own topic from another institution', async () => {
  expect(await listTopicNames((await createTestInstitution(server)).admin)).toEqual([]);
});

test('answers a retry with the same topic', async () => {
  expect((await admin.post('/topics', { ...NEW_TOPIC, id: topicId })).body).toEqual({ id: topicId });
});

test('refuses a name that differs only by case and diacritics', async () => {
  expect((await admin.post('/topics', { ...NEW_TOPIC, name: 'ZEKA SORULARI' })).body.code).toBe(
    'topic_name_taken',
  );
});

test('refuses the name of a built-in topic', async () => {
  const response = await admin.post('/topics', {
    subjectId: BUILT_IN_TOPIC.subjectId,
    name: BUILT_IN_TOPIC.names.tr,
  });
  expect(response.body.code).toBe('topic_name_taken');
});

test('renames an own topic', async () => {
  await admin.patch(`/topics/${topicId}`, { name: 'Zekâ Oyunları' });
  expect(await listTopicNames()).toEqual(['Zekâ Oyunları']);
});

test('refuses to rename a built-in topic', async () => {
  expect((await admin.patch(`/topics/${BUILT_IN_TOPIC.id}`, { name: 'Zekâ Oyunları' })).status).toBe(404);
});

test('deletes an unused topic', async () => {
  await admin.delete(`/topics/${topicId}`);
  expect(await listTopicNames()).toEqual([]);
});

test('refuses to delete a topic that a result uses', async () => {
  const student = await institution.createStudent();
  const exam = await admin.post('/exams', {
    title: 'Deneme 1',
    type: 'LGS',
    publisher: '',
    date: '2027-01-03',
  });
  await admin.put(`/exams/${exam.body.id}/results/${student.id}`, {
    subjects: [{ subjectId: 'lgs_math', correct: 15, wrong: 3, blank: 2 }],
    topics: [{ topicId, correct: 1, wrong: 0, blank: 0 }],
  });
  expect((await admin.delete(`/topics/${topicId}`)).body.code).toBe('topic_in_use');
});
