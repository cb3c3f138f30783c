import { screen } from '@testing-library/react-native';
import { userRoutes } from '@netrota/core/api/users';
import { scheduleRoutes } from '@netrota/core/api/schedule';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, STUDENT, TEACHER } from './support/profiles';
import { fillField, pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage } from './support/resultFixtures';
import { SLOT } from './support/schoolFixtures';

async function renderSchedule(screenName = 'ScheduleEditor', user = ADMIN) {
  const server = createInMemoryServer(user);
  server.setResponse(scheduleRoutes.getClassSchedule, { examTrack: 'LGS', slots: [SLOT], hourTimes: [SLOT] });
  server.setResponse(userRoutes.listTeachers, createPage([TEACHER]));
  server.setResponse(scheduleRoutes.createSlot, ({ body }) => body);
  await renderScreen(server, screenName, { classId: SLOT.classId, className: SLOT.className });
  return server;
}

test("a new slot takes its hour's times from another day", async () => {
  const server = await renderSchedule();
  await pressButton('Monday · Lesson 3 · Add lesson');
  await pressButton(/^Subject:/);
  await pressControl('radio', 'Science');
  await pressButton(/^Teacher:/);
  await pressControl('radio', 'Murat Erdem');
  await pressButton('Save');
  expect(server.getRequests(scheduleRoutes.createSlot)[0].body).toMatchObject({
    weekday: 1,
    hour: 3,
    start: '10:40',
    end: '11:20',
  });
});

test('changing the start keeps the duration', async () => {
  await renderSchedule();
  await pressButton(/^Friday · Lesson 3/);
  await pressButton('Start: 10:40');
  await fillField('Start picker', '14:30');
  expect(screen.getByRole('button', { name: 'End: 15:10' })).toBeOnTheScreen();
});

test('a clash names the other lesson', async () => {
  const server = await renderSchedule();
  server.setError(scheduleRoutes.updateSlot, 'teacher_clash', { ...SLOT, className: '8-B' });
  await pressButton(/^Friday · Lesson 3/);
  await pressButton('Save');
  expect(await screen.findByText(/8-B · Mathematics · Friday · Lesson 3 · 10:40–11:20/)).toBeOnTheScreen();
});

test("the timetable opens on today's lessons", async () => {
  await renderSchedule('ClassTimetable', STUDENT);
  expect(await screen.findByText('Lesson 3 · Murat Erdem')).toBeOnTheScreen();
});
