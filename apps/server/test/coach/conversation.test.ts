import { once } from 'node:events';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { fakeLanguageModel } from '../../../../dev/fakes/languageModel';
import { coachReservations } from '../../src/db/schema/coach';
import { createConversation } from '../../src/modules/coach/conversation';
import { QUESTION, startConversation } from '../support/coachFactories';
import { createExam, createSubjectCounts, saveResult } from '../support/examFactories';
import { runAsUser } from '../support/runAsUser';
import { startTestServer } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';

const server = await startTestServer();
const ADULT_ROLES = ['parent', 'teacher', 'admin'] as const;

beforeEach(() => {
  server.dependencies.languageModel = fakeLanguageModel;
});

test('the history holds the question and its reply, newest first', async () => {
  const { student, askQuestion } = await startConversation(server);
  await askQuestion({ weakTopics: [{ name: 'Kareköklü İfadeler', rate: 0.35 }] });
  expect((await student.get('/coach/messages')).body.items).toMatchObject([
    { role: 'assistant', text: expect.stringContaining('1. Kareköklü İfadeler (%35)') },
    { role: 'user', text: 'Ne çalışmalıyım?' },
  ]);
});

test('the status lists the weakest priorities first', async () => {
  const { admin, student, getStatus } = await startConversation(server);
  const subjects = [createSubjectCounts('lgs_turkish', 15), createSubjectCounts('lgs_math', 7)];
  await saveResult(admin, await createExam(admin), student, { subjects });
  expect((await getStatus()).weakTopics).toEqual([
    { name: 'Matematik', rate: 0.35 },
    { name: 'Türkçe', rate: 0.75 },
  ]);
});

test.each([
  { label: '1,000 letters', text: 'ş'.repeat(1000), expected: { type: 'reply' } },
  { label: '1,000 emoji', text: '🙂'.repeat(1000), expected: { type: 'reply' } },
  { label: '1,001 letters', text: 'ş'.repeat(1001), expected: { type: 'error', code: 'too_long' } },
])('a question of $label gets $expected', async ({ text, expected }) => {
  const { askQuestion } = await startConversation(server);
  expect(await askQuestion({ text })).toMatchObject(expected);
});

test.each([
  'not JSON',
  'null',
  { ...QUESTION, text: ' ' },
  { ...QUESTION, text: 'a\0' },
  { ...QUESTION, track: 'Elif' },
])('answers %j with invalid_input', async (message) => {
  const { exchangeMessage } = await startConversation(server);
  expect(await exchangeMessage(message)).toEqual({ type: 'error', code: 'invalid_input' });
});

test('a second question on a socket that is waiting gets busy', async () => {
  const { socket, askQuestion, receiveMessage } = await startConversation(server);
  server.dependencies.languageModel = {
    async generateReply() {
      socket.send(JSON.stringify(QUESTION));
      await once(socket, 'message');
      return 'Yanıt';
    },
  };
  expect([await askQuestion(), await receiveMessage()]).toEqual([
    { type: 'error', code: 'busy' },
    { type: 'reply', text: 'Yanıt' },
  ]);
});

test('closing the socket aborts the request to the model', async () => {
  const { socket } = await startConversation(server);
  const modelSignal = await new Promise<AbortSignal>((resolve) => {
    server.dependencies.languageModel = {
      async generateReply({ signal }) {
        resolve(signal);
        await once(signal, 'abort');
        return 'Yanıt';
      },
    };
    socket.send(JSON.stringify(QUESTION));
  });
  const serverSocket = [...server.app.websocketServer.clients].at(-1);
  serverSocket.terminate();
  await once(serverSocket, 'close');
  expect(modelSignal.aborted).toBe(true);
});

describe('a question whose socket closes before the reply', () => {
  /** Calls the handler directly, because a closed socket cannot report that the handler has finished. */
  async function askAndDisconnect() {
    const conversation = await startConversation(server);
    const closeController = new AbortController();
    server.dependencies.languageModel = {
      async generateReply() {
        closeController.abort();
        return 'Yanıt';
      },
    };
    const { onMessage } = createConversation(server.dependencies, {
      runTransaction: (operation) => runAsUser(server, conversation.student, operation),
      sendMessage: () => {},
      closeSignal: closeController.signal,
    });
    await onMessage(JSON.stringify(QUESTION));
    return conversation;
  }

  test('is not counted', async () => {
    const { getStatus } = await askAndDisconnect();
    expect(await getStatus()).toMatchObject({ questionCount: 0 });
  });

  test('releases its reservation', async () => {
    const { student } = await askAndDisconnect();
    expect(await server.db.$count(coachReservations, eq(coachReservations.studentId, student.id))).toBe(0);
  });
});

test('without a model, the status says that the coach is not configured', async () => {
  const { getStatus } = await startConversation(server);
  server.dependencies.languageModel = null;
  expect(await getStatus()).toMatchObject({ isConfigured: false });
});

test.each(ADULT_ROLES)('the %s cannot open the coach socket', async (role) => {
  const conversation = await startConversation(server);
  await expect(openTestSocket(server.app, '/coach', conversation[role])).rejects.toThrow('403');
});

test.each(ADULT_ROLES)("the %s's database role cannot read the student's thread", async (role) => {
  const conversation = await startConversation(server);
  await conversation.askQuestion();
  expect(await conversation[role].runSql(sql`select text from coach_messages`)).toEqual([]);
});

test("the student's database role cannot delete counted questions", async () => {
  const { student } = await startConversation(server);
  await expect(student.runSql(sql`delete from coach_messages`)).rejects.toMatchObject({ code: '42501' });
});
