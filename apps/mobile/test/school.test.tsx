import { screen } from '@testing-library/react-native';
import { attendanceRoutes } from '@netrota/core/api/schoolAttendance';
import { homeworkRoutes } from '@netrota/core/api/schoolHomework';
import { lessonRoutes } from '@netrota/core/api/schoolLessons';
import { coveredTopicRoutes } from '@netrota/core/api/schoolTopics';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId, PARENT, STUDENT, TEACHER } from './support/profiles';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage } from './support/resultFixtures';
import { ADA, BATCH, BERK, LESSON } from './support/schoolFixtures';

const SUBMIT_LABEL = 'Save and submit for approval';

async function renderLesson(fields = {}, user = TEACHER) {
  const server = createInMemoryServer(user);
  server.setResponse(lessonRoutes.getLesson, { ...LESSON, ...fields });
  server.setResponse(attendanceRoutes.submitAttendance, BATCH);
  server.setResponse(attendanceRoutes.correctBatch, BATCH);
  server.setResponse(coveredTopicRoutes.saveCoveredTopic);
  const app = await renderScreen(server, 'Lesson', { slotId: LESSON.slotId, date: LESSON.date });
  return { ...app, server };
}

describe('lesson', () => {
  test('submits the marked student as absent and the others as present', async () => {
    const { server } = await renderLesson();
    await pressControl('radio', 'Berk Çelik: Absent');
    await pressButton(SUBMIT_LABEL);
    expect(server.getRequests(attendanceRoutes.submitAttendance)[0].body.entries).toEqual([
      { studentId: ADA.studentId, mark: 'present' },
      { studentId: BERK.studentId, mark: 'absent' },
    ]);
  });

  test('marking a student does not render the other rows', async () => {
    await renderLesson();
    const { props } = await screen.findByRole('radio', { name: 'Ada Kaya: Present' });
    await pressControl('radio', 'Berk Çelik: Absent');
    expect(screen.getByRole('radio', { name: 'Ada Kaya: Present' }).props).toBe(props);
  });

  test('copying the previous hour marks an excused student absent', async () => {
    await renderLesson({ previousHour: { hour: 2, entries: [{ ...ADA, mark: 'excused' }] } });
    await pressButton('Copy lesson 2');
    expect(screen.getByRole('radio', { name: 'Ada Kaya: Absent' })).toBeChecked();
  });

  test('submitting also saves a typed topic', async () => {
    const { server } = await renderLesson();
    await pressControl('tab', 'Topic');
    await fillField('What did this lesson cover?', 'Pie charts');
    await pressControl('tab', 'Attendance');
    await pressButton(SUBMIT_LABEL);
    await screen.findByText('Attendance submitted');
    expect(server.getRequests(coveredTopicRoutes.saveCoveredTopic)[0].body.text).toBe('Pie charts');
  });

  async function saveLateMarkOffline() {
    const { setOnline } = await renderLesson();
    await pressControl('radio', 'Berk Çelik: Late');
    await setOnline(false);
    await pressButton(SUBMIT_LABEL);
  }

  test('saving offline says that a connection is needed', async () => {
    await saveLateMarkOffline();

    expect(await screen.findByText(/^Connection needed:/)).toBeOnTheScreen();
  });

  test('saving offline keeps the marks', async () => {
    await saveLateMarkOffline();

    expect(screen.getByRole('radio', { name: 'Berk Çelik: Late' })).toBeChecked();
  });

  test('going back with unsaved marks asks first', async () => {
    await renderLesson();
    await pressControl('radio', 'Berk Çelik: Late');
    await pressButton('Back');
    expect(await screen.findByText('Unsaved changes')).toBeOnTheScreen();
  });

  test('an approved roster is read-only for a teacher', async () => {
    await renderLesson({ batch: { ...BATCH, status: 'approved' } });
    await screen.findByText('Ada Kaya');
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('an admin excuses a student in an approved batch', async () => {
    const { server } = await renderLesson({ batch: { ...BATCH, status: 'approved' } }, ADMIN);
    await pressControl('radio', 'Ada Kaya: Excused');
    await pressButton('Save correction');
    expect(server.getRequests(attendanceRoutes.correctBatch)[0].body.entries).toContainEqual({
      studentId: ADA.studentId,
      mark: 'excused',
    });
  });
});

test('the schedule opens offline from the cache', async () => {
  const server = createInMemoryServer(TEACHER);
  server.setResponse(lessonRoutes.listLessons, createPage([LESSON]));
  const app = await renderScreen(server, 'Schedule');
  await screen.findByText('8-A');
  await app.setOnline(false);
  await app.restartApp();
  await pressControl('tab', 'Schedule');
  expect(await screen.findByRole('button', { name: /Lesson 3 · 8-A · Mathematics/ })).toBeOnTheScreen();
});

describe('approvals', () => {
  async function renderApprovals() {
    const server = createInMemoryServer(ADMIN);
    const summary = { ...LESSON, batch: BATCH, studentCount: 2, absences: [{ ...ADA, mark: 'absent' }] };
    const otherSummary = {
      ...summary,
      className: '8-B',
      batch: { ...BATCH, id: createId(22) },
      absences: [],
    };
    server.setResponse(attendanceRoutes.listBatches, createPage([summary, otherSummary]));
    server.setResponse(attendanceRoutes.approveBatches);
    await renderScreen(server, 'Approvals');
    await screen.findByText('Ada Kaya');
    return { server, summary };
  }

  test('approves only the selected batch, at the version on screen', async () => {
    const { server } = await renderApprovals();
    await pressControl('checkbox', /8-A/);
    await pressButton('Approve selected (1)');
    expect(server.getRequests(attendanceRoutes.approveBatches)[0].body.batches).toEqual([
      { id: BATCH.id, version: 2 },
    ]);
  });

  test('an approved batch cannot be approved again while the list reloads', async () => {
    const { server } = await renderApprovals();
    server.setResponse(attendanceRoutes.listBatches, () => new Promise(() => {}));

    await pressButton('Approve all (2)');
    await advanceTime(100);

    expect(screen.getByRole('button', { name: 'Approve all (2)' })).toBeBusy();
  });

  test('a stale version loads the current names', async () => {
    const { server, summary } = await renderApprovals();
    server.setError(attendanceRoutes.approveBatches, 'batch_changed');
    server.setResponse(
      attendanceRoutes.listBatches,
      createPage([{ ...summary, absences: [{ ...BERK, mark: 'late' }] }]),
    );
    await pressButton('Approve all (2)');
    expect(await screen.findByText('Berk Çelik')).toBeOnTheScreen();
  });
});

describe('homework', () => {
  async function renderHomework(user) {
    const server = createInMemoryServer(user);
    const homework = {
      id: createId(31),
      title: 'Test 4',
      details: '',
      dueDate: '2027-01-11',
      subjectId: 'lgs_math',
      isDone: false,
    };
    server.setResponse(homeworkRoutes.listStudentHomework, createPage([homework]));
    const app = await renderScreen(server, 'School', { segment: 'homework' });
    await screen.findByText('Test 4');
    return { ...app, server };
  }

  test('a tick shows before the server answers', async () => {
    const { server } = await renderHomework(STUDENT);
    server.setResponse(homeworkRoutes.setCompletion, () => new Promise(() => {}));
    await pressControl('checkbox', /Test 4/);
    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });

  test('an untick is not sent before the server has answered the tick', async () => {
    const { server } = await renderHomework(STUDENT);
    server.setResponse(homeworkRoutes.setCompletion, () => new Promise(() => {}));

    await pressControl('checkbox', /Test 4/);
    await screen.findByRole('checkbox', { checked: true });
    await pressControl('checkbox', /Test 4/);

    expect(server.getRequests(homeworkRoutes.setCompletion)).toHaveLength(1);
  });

  test('a failed tick is rolled back', async () => {
    const { setOnline } = await renderHomework(STUDENT);
    await setOnline(false);
    await pressControl('checkbox', /Test 4/);
    await screen.findByText(/^Connection needed:/);
    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });

  test('a parent cannot tick it', async () => {
    await renderHomework(PARENT);
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
