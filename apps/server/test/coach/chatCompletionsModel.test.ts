import type { ServerResponse } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createChatCompletionsModel } from '../../src/adapters/chatCompletionsModel';
import { startConversation } from '../support/coachFactories';
import { startLocalHttpServer } from '../support/localHttpServer';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function createResponder(status: number, body: object) {
  return (response: ServerResponse) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

const createReplyResponder = (content: string | null) =>
  createResponder(200, { choices: [{ message: { content } }] });

async function connectModel(
  writeResponse: (response: ServerResponse) => unknown = createReplyResponder('4√3'),
) {
  const { url, requests } = await startLocalHttpServer(writeResponse);
  server.dependencies.languageModel = createChatCompletionsModel({
    baseUrl: `${url}/v1`,
    model: 'test-model',
    apiKey: 'test-key',
  });
  const getPrompt = () => JSON.parse(requests[0].body).messages[1].content;
  return { ...(await startConversation(server)), requests, getPrompt };
}

test("the model's text is the reply", async () => {
  const { askQuestion } = await connectModel();
  expect(await askQuestion()).toEqual({ type: 'reply', text: '4√3' });
});

test('the request goes to the configured address with the key', async () => {
  const { askQuestion, requests } = await connectModel();
  await askQuestion();
  expect(requests).toMatchObject([
    { url: '/v1/chat/completions', headers: { authorization: 'Bearer test-key' } },
  ]);
});

test('the request holds no names, contact details or earlier messages', async () => {
  const { askQuestion, requests } = await connectModel();
  await askQuestion();
  await askQuestion({
    text: 'Ben Elif Yılmaz, annem Nur Yılmaz, 0532 123 45 67, elif@example.com. √48 nedir?',
    weakTopics: [
      { name: 'Elif Yılmaz', rate: 0.1 },
      { name: 'Kareköklü İfadeler', rate: 0.35 },
    ],
  });
  const prompt = [
    'Exam track: LGS',
    'Weakest topics, with success rates:',
    '- Kareköklü İfadeler: 35%',
    'Question:',
    'Ben [name], annem [name], [phone], [email]. √48 nedir?',
  ].join('\n');
  expect(JSON.parse(requests[1].body)).toEqual({
    model: 'test-model',
    max_tokens: 1000,
    messages: [
      { role: 'system', content: expect.stringContaining('Stay on study topics') },
      { role: 'user', content: prompt },
    ],
  });
});

test('only the five weakest topics are sent', async () => {
  const { askQuestion, getPrompt } = await connectModel();
  await askQuestion({
    weakTopics: [0.6, 0.5, 0.4, 0.3, 0.2, 0.1].map((rate) => ({ name: 'Matematik', rate })),
  });
  expect(getPrompt().match(/\d+%/g)).toEqual(['10%', '20%', '30%', '40%', '50%']);
});

test.each([
  ['status 429', createResponder(429, {})],
  ['status 500', createResponder(500, {})],
  ['an empty reply', createReplyResponder(' \n')],
  ['a null reply', createReplyResponder(null)],
  ['a body without choices', createResponder(200, {})],
])('%s gives busy and is not counted', async (_, writeResponse) => {
  const { askQuestion, getStatus } = await connectModel(writeResponse);
  expect(await askQuestion()).toEqual({ type: 'error', code: 'busy' });
  expect(await getStatus()).toMatchObject({ questionCount: 0 });
});

test('a timeout after 25 seconds gives busy and is not counted', async () => {
  const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => setTimeoutSpy.mockRestore());
  // The model never responds. Firing this one timer leaves the database pool's timers in real time.
  const { askQuestion, getStatus } = await connectModel(() => {
    const [fireTimeout] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === 25_000);
    fireTimeout();
  });
  expect(await askQuestion()).toEqual({ type: 'error', code: 'busy' });
  expect(await getStatus()).toMatchObject({ questionCount: 0 });
});
