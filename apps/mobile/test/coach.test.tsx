import { screen } from '@testing-library/react-native';
import { coachRoutes } from '@netrota/core/api/coach';
import { priorityRoutes } from '@netrota/core/api/programPriorities';
import { acceptSocket } from './support/acceptSocket';
import { createInMemoryServer } from './support/inMemoryServer';
import { STUDENT } from './support/profiles';
import { advanceTime, fillField, pressButton, renderScreen } from './support/renderApp';
import { createPage } from './support/resultFixtures';

const STATUS = {
  isConfigured: true,
  date: '2027-01-08',
  questionCount: 4,
  weakTopics: [{ name: 'Square Roots', rate: 0.35 }],
};
const QUESTION = 'What is 2*3*4?';

async function openChat(statusFields = {}) {
  const server = createInMemoryServer(STUDENT);
  server.setResponse(coachRoutes.getStatus, { ...STATUS, ...statusFields });
  server.setResponse(coachRoutes.listMessages, createPage([]));
  const app = await renderScreen(server, 'Coach');
  return { server, app, socket: await acceptSocket(app, '/coach') };
}

async function askQuestion(text = QUESTION) {
  await fillField('Your question', text);
  await pressButton('Send');
}

test('the suggestion button sends the track and the weak topics', async () => {
  const { socket } = await openChat();
  await pressButton('Suggest what to study');
  expect(socket.sentMessages).toEqual([
    {
      type: 'ask',
      text: 'Suggest what to study',
      track: 'LGS',
      weakTopics: [{ name: 'Square Roots', rate: 0.35 }],
    },
  ]);
});

test('shows the typing indicator while it waits', async () => {
  await openChat();
  await askQuestion();
  expect(await screen.findByLabelText('The coach is typing')).toBeOnTheScreen();
});

test('shows a reply as plain text, before the history is refetched', async () => {
  const { server, socket } = await openChat();
  await askQuestion();
  server.setResponse(coachRoutes.listMessages, () => new Promise(() => {}));
  await socket.deliverMessage({ type: 'reply', text: '2*3*4 = 24' });
  expect(await screen.findByText('2*3*4 = 24')).toBeOnTheScreen();
});

test('acceptance check 9: a question over the daily limit is refused and the counter shows 30/30', async () => {
  const { socket } = await openChat({ questionCount: 30 });
  await askQuestion();
  await socket.deliverMessage({ type: 'error', code: 'limit' });
  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
  expect(screen.getByText(/You have used today's 30 questions/)).toBeOnTheScreen();
  expect(screen.getByText('Today 30/30')).toBeOnTheScreen();
});

test("yesterday's count is not shown as today's", async () => {
  await openChat({ date: '2027-01-07', questionCount: 30 });
  expect(screen.getByText('Today 0/30')).toBeOnTheScreen();
});

test.each([
  ['busy', /The coach is busy/],
  ['too_long', /at most 1,000 characters/],
])('the %s error is explained and keeps the typed text', async (code, message) => {
  const { socket } = await openChat();
  await askQuestion();
  await socket.deliverMessage({ type: 'error', code });
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('a question of 1,001 characters is not sent', async () => {
  const { socket } = await openChat();
  await askQuestion('a'.repeat(1001));
  expect(screen.getByText('1001/1000')).toBeOnTheScreen();
  expect(socket.sentMessages).toEqual([]);
});

test('after 30 seconds without a reply, "Try again" sends the question on a new connection', async () => {
  const { app } = await openChat();
  await askQuestion();
  await advanceTime(30_000);
  const newSocket = await acceptSocket(app, '/coach');
  await pressButton('Try again');
  expect(newSocket.sentMessages).toMatchObject([{ text: QUESTION }]);
});

test('offline, it says that a connection is needed and keeps the typed text', async () => {
  const { app } = await openChat();
  await app.setOnline(false);
  await askQuestion();
  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
  expect(screen.getByText(/Connection needed/)).toBeOnTheScreen();
});

test('a connection that drops while waiting returns the question to the input', async () => {
  const { socket } = await openChat();
  await askQuestion();
  await socket.dropConnection();
  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('reconnects with a fresh token after the old one has expired', async () => {
  const { server, app, socket } = await openChat();
  server.expireAccessToken();
  await socket.dropConnection();
  expect((await acceptSocket(app, '/coach')).protocols).toEqual(['bearer', 'access-2']);
});

test('without a model, it says so and shows the priorities', async () => {
  const server = createInMemoryServer(STUDENT);
  const priority = { subjectId: 'lgs_math', topicId: null, topicName: null, correct: 5, wrong: 3, blank: 12 };
  server.setResponse(coachRoutes.getStatus, { ...STATUS, isConfigured: false });
  server.setResponse(
    priorityRoutes.listPriorities,
    createPage([{ ...priority, examCount: 1, netLossPerExam: 16 }]),
  );
  await renderScreen(server, 'Coach');
  expect(await screen.findByText('The coach is not set up')).toBeOnTheScreen();
  expect(screen.getByText('Mathematics')).toBeOnTheScreen();
});
