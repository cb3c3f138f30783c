import { act, screen, waitFor } from '@testing-library/react-native';
import { announcementRoutes } from '@netrota/core/api/announcements';
import { authRoutes } from '@netrota/core/api/auth';
import { notificationRoutes } from '@netrota/core/api/notifications';
import { navigationRef } from '../src/navigation/routes';
import { useSessionStore } from '../src/store/sessionStore';
import { acceptSocket } from './support/acceptSocket';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId, PARENT, SIBLING } from './support/profiles';
import { fillField, pressButton, pressControl, renderApp, renderScreen } from './support/renderApp';
import { createPage } from './support/resultFixtures';

const SOCKET_PATH = '/notifications/live';
const NOTIFICATION = {
  id: createId(1),
  recipientId: PARENT.id,
  studentId: SIBLING.id,
  kind: 'exam',
  title: 'Exam result published',
  body: 'Mert Yılmaz · Exam 1 · 14.00 net',
  target: { type: 'examResult', examId: createId(2) },
  read: false,
  channels: [],
  createdAt: '2027-01-08T08:00:00.000Z',
};
const LIVE_MESSAGE = { type: 'notification', notification: NOTIFICATION, isPushAllowed: true };

async function openList(notifications: object[] = []) {
  const server = createInMemoryServer(PARENT);
  const setNotifications = (items: object[]) =>
    server.setResponse(notificationRoutes.listNotifications, createPage(items));
  setNotifications(notifications);
  server.setResponse(notificationRoutes.markRead, { ...NOTIFICATION, read: true });
  const app = await renderScreen(server, 'Notifications');
  const socket = await acceptSocket(app, SOCKET_PATH);
  return { server, app, socket, setNotifications, localNotifications: app.services.localNotifications };
}

describe('a tap on a notification', () => {
  test('marks it read', async () => {
    const { server } = await openList([NOTIFICATION]);
    await pressButton(/^Unread · Exam result published/);
    expect(server.getRequests(notificationRoutes.markRead)).toMatchObject([
      { params: { notificationId: NOTIFICATION.id } },
    ]);
  });

  test('selects the child that it is about', async () => {
    await openList([NOTIFICATION]);
    await pressButton(/Exam result published/);
    expect(useSessionStore.getState().selectedChildId).toBe(SIBLING.id);
  });

  test.each([
    {
      target: NOTIFICATION.target,
      name: 'ExamDetail',
      params: { studentId: SIBLING.id, examId: createId(2) },
    },
    { target: { type: 'absences' }, name: 'School', params: { segment: 'absences' } },
    {
      target: { type: 'program', weekStart: '2027-01-11' },
      name: 'Program',
      params: { weekStart: '2027-01-11' },
    },
    { target: null, name: 'NotificationDetail', params: { notification: { id: NOTIFICATION.id } } },
  ])('opens $name for its target', async ({ target, name, params }) => {
    await openList([{ ...NOTIFICATION, target }]);
    await pressButton(/Exam result published/);
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
  });
});

test('marking all as read removes the unread marks', async () => {
  const { server, setNotifications } = await openList([NOTIFICATION]);
  server.setResponse(notificationRoutes.markAllRead);
  setNotifications([{ ...NOTIFICATION, read: true }]);
  await pressButton('Mark all as read');
  expect(await screen.findByLabelText(/^Exam result published/)).toBeOnTheScreen();
});

describe('live notifications', () => {
  test.each([
    { isPushAllowed: true, permission: 'granted', shownCount: 1 },
    { isPushAllowed: false, permission: 'granted', shownCount: 0 },
    { isPushAllowed: true, permission: 'denied', shownCount: 0 },
  ])(
    'the phone shows $shownCount with isPushAllowed $isPushAllowed and permission $permission',
    async ({ isPushAllowed, permission, shownCount }) => {
      const { socket, localNotifications } = await openList();
      localNotifications.getPermission.mockResolvedValue(permission);
      await socket.deliverMessage({ ...LIVE_MESSAGE, isPushAllowed });
      expect(localNotifications.showNotification).toHaveBeenCalledTimes(shownCount);
    },
  );

  test('the list refreshes even when the permission is denied', async () => {
    const { socket, localNotifications, setNotifications } = await openList();
    localNotifications.getPermission.mockResolvedValue('denied');
    setNotifications([NOTIFICATION]);
    await socket.deliverMessage(LIVE_MESSAGE);
    expect(await screen.findByText('Exam result published')).toBeOnTheScreen();
  });

  test('a reconnection fetches what was missed', async () => {
    const { app, socket, setNotifications } = await openList();
    await socket.dropConnection();
    setNotifications([NOTIFICATION]);
    await acceptSocket(app, SOCKET_PATH);
    expect(await screen.findByText('Exam result published')).toBeOnTheScreen();
  });

  test("a press in the phone's notification area opens the target", async () => {
    const { localNotifications } = await openList();
    const [reportPress] = localNotifications.subscribeToPresses.mock.lastCall;
    await act(async () => reportPress(NOTIFICATION.id));
    await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'ExamDetail' }));
  });

  test("a session that the server ends clears the phone's notifications", async () => {
    const { server, socket, localNotifications } = await openList();
    server.expireAccessToken();
    server.setError(authRoutes.refresh, 'invalid_refresh_token');
    await socket.dropConnection();
    await screen.findByRole('button', { name: 'Sign in' });
    expect(localNotifications.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

test('the permission is requested from the list, not at startup', async () => {
  const server = createInMemoryServer(PARENT);
  server.setResponse(notificationRoutes.listNotifications, createPage([]));
  const { localNotifications } = (await renderApp(server)).services;
  localNotifications.getPermission.mockResolvedValue('undetermined');
  await pressButton('Notifications');
  await pressButton('Allow notifications');
  expect(localNotifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('an announcement goes to the selected role after a confirmation', async () => {
  const server = createInMemoryServer(ADMIN);
  server.setResponse(announcementRoutes.sendAnnouncement, { id: createId(3) });
  await renderScreen(server, 'AnnouncementForm');
  await pressControl('radio', 'Parents');
  await fillField('Title', 'Meeting');
  await fillField('Message', 'Saturday at 10:00');
  await pressButton('Send');
  await pressButton('Send now');
  expect(server.getRequests(announcementRoutes.sendAnnouncement)).toMatchObject([
    { body: { title: 'Meeting', body: 'Saturday at 10:00', role: 'parent' } },
  ]);
});
