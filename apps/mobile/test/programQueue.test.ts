import fc from 'fast-check';
import { RequestError } from '../src/services/RequestError';
import { createTaskQueueReplayer } from '../src/services/taskQueueReplay';
import { hydrateStores } from '../src/store/persistedStores';
import { useSessionStore } from '../src/store/sessionStore';
import { applyTaskQueue, enqueueTaskChange, getTaskQueue } from '../src/store/taskQueueStore';
import { createId, SIBLING, STUDENT } from './support/profiles';
import { createTask } from './support/programFixtures';

const CHANGE = { taskId: createId(1), status: 'done', solved: null, changedAt: '2027-01-08T09:00:00.000Z' };

function createStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Signs `STUDENT` in with empty stores, and returns an API that records each accepted change with its sender. */
async function startSession() {
  const storage = createStorage();
  await hydrateStores(storage);
  useSessionStore.setState({ user: STUDENT });
  const api = {
    error: null,
    acceptedChanges: [],
    async callRoute(_route, { params, body }) {
      if (api.error) throw api.error;
      api.acceptedChanges.push({ userId: useSessionStore.getState().user.id, ...params, ...body });
      return body;
    },
  };
  const replayQueue = (user = STUDENT) => createTaskQueueReplayer(api, user.id, jest.fn())();
  return { storage, api, replayQueue };
}

test('opens a stored queue of format version 1 whole', async () => {
  const storedText = `{"version":1,"state":{"queuesByUserId":{
    "user-1":{
      "queued":[{"taskId":"a","status":"done","solved":32,"changedAt":"2027-01-08T09:00:00.000Z"},
        {"taskId":"b","status":"pending","solved":null,"changedAt":"2027-01-08T09:01:00.000Z"}],
      "confirmed":[]},
    "user-2":{
      "queued":[],
      "confirmed":[{"taskId":"c","status":"done","solved":0,"changedAt":"2027-01-07T18:00:00.000Z"}]}}}}`;
  await hydrateStores(createStorage({ 'task-queue': storedText }));
  expect([getTaskQueue('user-1'), getTaskQueue('user-2')]).toEqual([
    {
      queued: [
        { taskId: 'a', status: 'done', solved: 32, changedAt: '2027-01-08T09:00:00.000Z' },
        { taskId: 'b', status: 'pending', solved: null, changedAt: '2027-01-08T09:01:00.000Z' },
      ],
      confirmed: [],
    },
    {
      queued: [],
      confirmed: [{ taskId: 'c', status: 'done', solved: 0, changedAt: '2027-01-07T18:00:00.000Z' }],
    },
  ]);
});

test.each([
  { status: 400, queuedCount: 0 },
  { status: 403, queuedCount: 0 },
  { status: 404, queuedCount: 0 },
  { status: 401, queuedCount: 1 },
  { status: 429, queuedCount: 1 },
  { status: 500, queuedCount: 1 },
])('status $status leaves $queuedCount changes queued', async ({ status, queuedCount }) => {
  const { api, replayQueue } = await startSession();
  api.error = new RequestError('injected', status);
  enqueueTaskChange(STUDENT.id, CHANGE);
  await replayQueue();
  expect(getTaskQueue(STUDENT.id).queued).toHaveLength(queuedCount);
});

test('sends a change once when two replays overlap', async () => {
  const { api } = await startSession();
  const replayQueue = createTaskQueueReplayer(api, STUDENT.id, jest.fn());
  enqueueTaskChange(STUDENT.id, CHANGE);
  await Promise.all([replayQueue(), replayQueue()]);
  expect(api.acceptedChanges).toHaveLength(1);
});

test("prefers another device's later change to a confirmed one", () => {
  const task = createTask(1, { changedAt: '2027-01-08T09:05:00.000Z' });
  expect(applyTaskQueue(task, { queued: [], confirmed: [CHANGE] }).status).toBe('pending');
});

describe('for any sequence of ticks, failures, restarts and user switches', () => {
  const USERS = [STUDENT, SIBLING];
  const changeArbitrary = fc.record({
    taskId: fc.constantFrom(createId(1), createId(2)),
    status: fc.constantFrom('pending', 'done'),
    solved: fc.option(fc.nat(999)),
    changedAt: fc.constant(CHANGE.changedAt),
  });
  const eventArbitrary = fc.oneof(
    { weight: 3, arbitrary: fc.record({ type: fc.constant('tick'), change: changeArbitrary }) },
    fc.record({
      type: fc.constant('setError'),
      error: fc.constantFrom(null, new RequestError('timeout', null)),
    }),
    fc.record({ type: fc.constantFrom('signIn', 'replay'), user: fc.constantFrom(...USERS) }),
    fc.record({ type: fc.constant('restart') }),
  );

  async function runEvents(events) {
    const { storage, api, replayQueue } = await startSession();
    const madeChanges = [];
    for (const { type, change, error, user } of events) {
      const userId = useSessionStore.getState().user.id;
      if (type === 'setError') api.error = error;
      if (type === 'signIn') useSessionStore.setState({ user });
      if (type === 'replay') await replayQueue(user);
      if (type === 'restart') await hydrateStores(storage);
      if (type === 'tick') {
        enqueueTaskChange(userId, change);
        madeChanges.push({ userId, ...change });
      }
    }
    return { api, replayQueue, madeChanges };
  }

  function assertProperty(checkOutcome) {
    const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 40, size: 'max' });
    const property = fc.asyncProperty(eventsArbitrary, async (events) =>
      checkOutcome(await runEvents(events)),
    );
    return fc.assert(property, { seed: 2027, numRuns: 200 });
  }

  const selectStudentChanges = (changes) => changes.filter((change) => change.userId === STUDENT.id);

  test("the server receives exactly a user's own changes, in order", () =>
    assertProperty(async ({ api, replayQueue, madeChanges }) => {
      api.error = null;
      useSessionStore.setState({ user: STUDENT });
      await replayQueue();
      expect(selectStudentChanges(api.acceptedChanges)).toEqual(selectStudentChanges(madeChanges));
    }));

  test("a stale task shows the user's last change", () =>
    assertProperty(({ madeChanges }) => {
      const task = createTask(1);
      const { status, solved } =
        selectStudentChanges(madeChanges).findLast(({ taskId }) => taskId === task.id) ?? task;
      expect(applyTaskQueue(task, getTaskQueue(STUDENT.id))).toMatchObject({ status, solved });
    }));
});
