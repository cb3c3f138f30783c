import { screen } from '@testing-library/react-native';
import { programRoutes } from '@netrota/core/api/program';
import { priorityRoutes } from '@netrota/core/api/programPriorities';
import { createInMemoryServer } from './support/inMemoryServer';
import { createId, PARENT, SIBLING, STUDENT, TEACHER } from './support/profiles';
import { createProgram, createTask, PRIORITY } from './support/programFixtures';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  pressDrawerItem,
  renderScreen,
} from './support/renderApp';
import { createPage } from './support/resultFixtures';

const STUDENT_PARAMS = { studentId: STUDENT.id, studentName: STUDENT.fullName };
const SHEET_ANIMATION_MS = 500;

function createServer(user, tasks = [createTask(1), createTask(2)]) {
  const server = createInMemoryServer(user);
  server.setResponse(programRoutes.getProgram, createProgram(tasks));
  server.setResponse(programRoutes.saveProgram, createProgram(tasks));
  server.setResponse(programRoutes.updateTask, ({ body }) => createTask(1, body));
  server.setResponse(priorityRoutes.listPriorities, createPage([PRIORITY]));
  return server;
}

const findFirstCheckbox = () => screen.findByRole('checkbox', { name: /Topic 1/ });

describe('week', () => {
  test('adds the entered solved count to the week', async () => {
    await renderScreen(createServer(STUDENT), 'Program');
    await pressButton(/Topic 1/);
    await fillField('Questions solved', '32');
    await pressButton('Save as done');
    await advanceTime(SHEET_ANIMATION_MS);
    expect(screen.getByText('32 / 60 questions solved')).toBeOnTheScreen();
  });

  test('does not render another row again after a tick', async () => {
    await renderScreen(createServer(STUDENT), 'Program');
    await advanceTime(100);
    const propsBeforeTick = screen.getByText('Topic 2').props;
    await pressControl('checkbox', /Topic 1/);
    await advanceTime(100);
    expect(screen.getByText('Topic 2').props).toBe(propsBeforeTick);
  });

  test('marks a cached task as missed at midnight in Turkey', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:59:00+03:00'));
    await renderScreen(createServer(STUDENT, [createTask(1)]), 'Program');
    await advanceTime(70_000);
    expect(screen.getByText('1 task missed')).toBeOnTheScreen();
  });

  test('gives a parent no checkboxes', async () => {
    await renderScreen(createServer(PARENT), 'Program');
    await screen.findByText('Topic 1');
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test.each([
    { isGuidance: false, buttonCount: 0 },
    { isGuidance: true, buttonCount: 1 },
  ])(
    'acceptance check 7: isGuidance $isGuidance gives $buttonCount Edit Program',
    async ({ isGuidance, buttonCount }) => {
      await renderScreen(createServer({ ...TEACHER, isGuidance }), 'StudentProgram', STUDENT_PARAMS);
      await screen.findByText('Topic 1');
      expect(screen.queryAllByRole('button', { name: 'Edit Program' })).toHaveLength(buttonCount);
    },
  );
});

describe('offline tick', () => {
  async function tickTaskOffline() {
    const server = createServer(STUDENT);
    const app = await renderScreen(server, 'Program');
    await findFirstCheckbox();
    await app.setOnline(false);
    await pressControl('checkbox', /Topic 1/);

    async function restoreConnection() {
      await app.setOnline(true);
      await advanceTime(100);
    }
    return { server, app, restoreConnection };
  }

  test('acceptance check 10: shows as done with a pending-sync mark', async () => {
    await tickTaskOffline();
    expect(await findFirstCheckbox()).toBeChecked();
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });

  test('acceptance check 10: syncs after reconnecting', async () => {
    const { server, restoreConnection } = await tickTaskOffline();
    await restoreConnection();
    await advanceTime(2000);
    expect(server.getRequests(programRoutes.updateTask)).toMatchObject([
      { params: { taskId: createId(1) }, body: { status: 'done' } },
    ]);
  });

  test('acceptance check 10: loses its pending-sync mark after reconnecting', async () => {
    const { restoreConnection } = await tickTaskOffline();
    await restoreConnection();
    await advanceTime(2000);
    expect(screen.queryByText('Pending sync')).toBeNull();
  });

  test('is sent after a restart with an expired access token', async () => {
    const { server, app, restoreConnection } = await tickTaskOffline();
    server.expireAccessToken();
    await app.restartApp();
    await restoreConnection();
    expect(server.getRequests(programRoutes.updateTask)).toHaveLength(1);
  });

  test('is not undone by a refetch that lacks it', async () => {
    const { server, restoreConnection } = await tickTaskOffline();
    await restoreConnection();
    expect(server.getRequests(programRoutes.getProgram)).toHaveLength(2);
    expect(await findFirstCheckbox()).toBeChecked();
  });

  test('is retried after a server error', async () => {
    const { server, restoreConnection } = await tickTaskOffline();
    server.setError(programRoutes.updateTask, 'internal_error');
    await restoreConnection();
    await advanceTime(15_000);
    expect(server.getRequests(programRoutes.updateTask)).toHaveLength(2);
  });

  async function syncTickOfDeletedTask() {
    const { server, restoreConnection } = await tickTaskOffline();
    server.setError(programRoutes.updateTask, 'not_found');
    await restoreConnection();
  }

  test('is dropped when the task no longer exists', async () => {
    await syncTickOfDeletedTask();
    expect(await findFirstCheckbox()).not.toBeChecked();
  });

  test('shows a message when it is dropped', async () => {
    await syncTickOfDeletedTask();
    expect(screen.getByText(/A tick could not be saved/)).toBeOnTheScreen();
  });

  test('makes signing out ask first', async () => {
    await tickTaskOffline();
    await pressControl('tab', 'Home');
    await pressDrawerItem('Sign out');
    expect(
      await screen.findByText('Some ticks are not synced', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('editor', () => {
  async function openEditor(tasks) {
    const server = createServer({ ...TEACHER, isGuidance: true }, tasks);
    await renderScreen(server, 'ProgramEditor', { ...STUDENT_PARAMS, weekStart: '2027-01-04' });
    return server;
  }

  /** Returns the body of the last save request. */
  async function pressSave(server, buttonName: string | RegExp = /^Save/) {
    await advanceTime(SHEET_ANIMATION_MS);
    await pressButton(buttonName);
    await advanceTime(100);
    return server.getRequests(programRoutes.saveProgram).at(-1).body;
  }

  test('suggests tasks from today on', async () => {
    const server = await openEditor([]);
    await pressButton('Suggest');
    await pressButton('Create draft');
    const { tasks } = await pressSave(server);
    expect(tasks[0]).toMatchObject({ day: '2027-01-08', kind: 'study', topicId: 'lgs_math_square_roots' });
  });

  test('repeats a new task on each selected day', async () => {
    const server = await openEditor([]);
    await pressButton('Add task: Monday');
    await pressControl('radio', /3.20 net lost/);
    await pressControl('checkbox', /Wednesday/);
    await pressButton('Add');
    expect((await pressSave(server)).tasks).toMatchObject([{ day: '2027-01-04' }, { day: '2027-01-06' }]);
  });

  test('keeps the id of a moved task', async () => {
    const server = await openEditor([createTask(1)]);
    await pressButton(/Mathematics · \d+ questions/);
    await pressControl('checkbox', /Friday/);
    await pressControl('checkbox', /Saturday/);
    await pressButton('Apply');
    expect((await pressSave(server)).tasks).toMatchObject([{ id: createId(1), day: '2027-01-09' }]);
  });

  test('replaces only unfinished tasks with last week', async () => {
    const server = await openEditor([createTask(1, { status: 'done' }), createTask(2)]);
    await screen.findByText('Topic 1');
    server.setResponse(programRoutes.getProgram, createProgram([createTask(3, { day: '2026-12-28' })]));
    await pressButton('Copy last week');
    await pressButton('Copy 1 task');
    expect((await pressSave(server)).tasks).toMatchObject([
      { topicId: 'topic-1' },
      { topicId: 'topic-3', day: '2027-01-04' },
    ]);
  });

  test('copies to the students without a program', async () => {
    const server = await openEditor([createTask(1)]);
    const classmate = { studentId: SIBLING.id, fullName: 'Mert', taskCount: 0, doneCount: 0, missedCount: 0 };
    server.setResponse(
      programRoutes.listClassPrograms,
      createPage([classmate, { ...classmate, studentId: createId(7), taskCount: 5 }]),
    );
    await pressButton('Copy to students');
    await pressButton('Without a program');
    await pressButton('Done · 1 student');
    expect((await pressSave(server)).copyStudentIds).toEqual([SIBLING.id]);
  });

  test('omits the version only when the teacher overwrites a concurrent edit', async () => {
    const server = await openEditor([createTask(1)]);
    server.setError(programRoutes.saveProgram, 'program_changed');
    await pressButton('Remove task: Topic 1');
    const bodies = [await pressSave(server), await pressSave(server, 'Overwrite with mine')];
    expect(bodies.map((body) => body.version)).toEqual([1, undefined]);
  });
});
