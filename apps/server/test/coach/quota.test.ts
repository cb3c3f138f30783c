import { beforeEach, expect, test } from 'vitest';
import { coachReservations } from '../../src/db/schema/coach';
import { QUESTION, startConversation } from '../support/coachFactories';
import { startTestServer } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';

const server = await startTestServer();

function setModel(generateReply: () => Promise<string>) {
  server.dependencies.languageModel = { generateReply };
}

beforeEach(() => setModel(async () => 'Yanıt'));

test('acceptance check 9: the 31st question of a day is refused and the count stays at 30', async () => {
  const { askQuestion, askQuestions, getStatus } = await startConversation(server);
  await askQuestions(30);
  expect(await askQuestion()).toEqual({ type: 'error', code: 'limit' });
  expect(await getStatus()).toMatchObject({ questionCount: 30 });
});

test('40 concurrent questions give 30 replies', async () => {
  const { student } = await startConversation(server);
  const connections = await Promise.all(
    Array.from({ length: 40 }, () => openTestSocket(server.app, '/coach', student)),
  );
  const answers = await Promise.all(connections.map(({ exchangeMessage }) => exchangeMessage(QUESTION)));
  expect(answers.filter(({ type }) => type === 'reply')).toHaveLength(30);
});

test.each([
  { turkeyTime: '23:59', instant: '2027-01-08T20:59:59Z', expected: { type: 'error', code: 'limit' } },
  { turkeyTime: '00:00', instant: '2027-01-08T21:00:00Z', expected: { type: 'reply', text: 'Yanıt' } },
])('after 30 questions, one at $turkeyTime in Turkey gets $expected.type', async ({ instant, expected }) => {
  const { askQuestion, askQuestions } = await startConversation(server);
  await askQuestions(30);
  server.clock.setCurrentTime(instant);
  expect(await askQuestion()).toEqual(expected);
});

test('a question asked at 23:59 and answered at 00:00 does not count toward the new day', async () => {
  const { askQuestion, getStatus } = await startConversation(server);
  server.clock.setCurrentTime('2027-01-08T20:59:59Z');
  setModel(async () => {
    server.clock.setCurrentTime('2027-01-08T21:00:01Z');
    return 'Yanıt';
  });
  await askQuestion();
  expect(await getStatus()).toMatchObject({ date: '2027-01-09', questionCount: 0 });
});

test('the 30th question can be asked again after the model fails', async () => {
  const { askQuestion, askQuestions } = await startConversation(server);
  await askQuestions(29);
  setModel(() => Promise.reject(new Error('injected failure')));
  await askQuestion();
  setModel(async () => 'Yanıt');
  expect(await askQuestion()).toMatchObject({ type: 'reply' });
});

test('the reservations of a crashed server expire after a minute', async () => {
  const { institution, student, askQuestion } = await startConversation(server);
  const reservation = {
    institutionId: institution.id,
    studentId: student.id,
    createdAt: new Date('2027-01-08T08:58:59Z'),
  };
  await server.db.insert(coachReservations).values(Array(30).fill(reservation));
  expect(await askQuestion()).toMatchObject({ type: 'reply' });
});
