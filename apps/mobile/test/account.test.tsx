import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import { accountRoutes } from '@netrota/core/api/account';
import { deletionRoutes } from '@netrota/core/api/accountDeletion';
import { createFakePhone } from './support/fakePhone';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId, STUDENT } from './support/profiles';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  pressDrawerItem,
  renderApp,
  renderScreen,
} from './support/renderApp';
import { createPage } from './support/resultFixtures';

const OPEN_REQUEST = {
  id: createId(1),
  status: 'open',
  createdAt: '2027-01-08T09:00:00Z',
  completedAt: null,
  userId: STUDENT.id,
  user: STUDENT,
};

function createServer(user = STUDENT) {
  const server = createInMemoryServer(user);
  server.setResponse(accountRoutes.requestPasswordReset);
  server.setResponse(accountRoutes.resetPassword, server.createSession);
  server.setResponse(accountRoutes.updatePreferences, ({ body }) => ({ ...user, ...body }));
  server.setResponse(deletionRoutes.getOwnRequest, { request: null });
  return server;
}

function launchWithLink(server, url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return renderApp(server, { isSignedIn: false });
}

function receiveLink(url: string) {
  return act(async () => DeviceEventEmitter.emit('url', { url }));
}

async function openSettingsWithPermission(server, permission: string) {
  const phone = createFakePhone(server);
  phone.services.localNotifications.getPermission.mockResolvedValue(permission);
  await renderApp(server, { phone });
  await pressDrawerItem('Settings');
  await advanceTime(0);
  return phone.services.localNotifications;
}

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
});

describe('links and password reset', () => {
  test('sends the reset link to the address typed on the sign-in screen', async () => {
    const server = createServer();
    await renderApp(server, { isSignedIn: false });
    await fillField('E-mail', 'elif@example.com');
    await pressButton('Forgot password');
    await pressButton('Send link');
    expect(server.getRequests(accountRoutes.requestPasswordReset)).toMatchObject([
      { body: { email: 'elif@example.com' } },
    ]);
  });

  test("says that a link's code has expired", async () => {
    const server = createServer();
    server.setError(accountRoutes.resetPassword, 'code_expired');
    await launchWithLink(server, 'netrota://reset-password?code=AAAAA-22222');
    await fillField('New password', 'second-password');
    await pressButton('Save and sign in');
    expect(await screen.findByText('This code has expired. Ask for a new one.')).toBeOnTheScreen();
  });

  test('does not reopen the launch link after signing out', async () => {
    await launchWithLink(createServer(), 'netrota://reset-password?code=BBBBB-33333');
    await fillField('New password', 'second-password');
    await pressButton('Save and sign in');
    await pressDrawerItem('Sign out');
    expect(await screen.findByRole('button', { name: 'Forgot password' })).toBeOnTheScreen();
  });

  test('tells a signed-in user to sign out before opening a link', async () => {
    await renderApp(createServer());
    await receiveLink('netrota://activate?code=DDDDD-55555');
    expect(await screen.findByText('Sign out first, then open this link again.')).toBeOnTheScreen();
  });

  test("fills in an invite link's code while the activation form is open", async () => {
    await renderApp(createServer(), { isSignedIn: false });
    await pressButton(/First time here/);
    await receiveLink('netrota://activate?code=CCCCC-44444');
    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('CCCCC-44444');
  });
});

describe('settings', () => {
  test('sends a language that was chosen offline after reconnecting', async () => {
    const server = createServer();
    const app = await renderScreen(server, 'Settings');
    await app.setOnline(false);
    await pressButton(/Language/);
    await pressControl('radio', 'Türkçe');
    await app.setOnline(true);
    expect(server.getRequests(accountRoutes.updatePreferences)).toMatchObject([{ body: { locale: 'tr' } }]);
  });

  test("turning notifications on asks for the system's permission", async () => {
    const server = createServer({ ...STUDENT, notificationsEnabled: false });
    const { requestPermission } = await openSettingsWithPermission(server, 'undetermined');
    await pressControl('switch', 'Notifications');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test("links to the system's settings when the permission is denied", async () => {
    const { openSystemSettings } = await openSettingsWithPermission(createServer(), 'denied');
    await pressButton(/Open system settings/);
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('restores the notification switch when saving fails', async () => {
    const server = createServer();
    server.setError(accountRoutes.updatePreferences, 'internal_error');
    await renderScreen(server, 'Settings');
    await pressControl('switch', 'Notifications');
    await advanceTime(0);
    expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  });

  test('says that the current password is wrong', async () => {
    const server = createServer();
    server.setError(accountRoutes.changePassword, 'wrong_password');
    await renderScreen(server, 'ChangePassword');
    await fillField('Current password', 'guess');
    await fillField('New password', 'second-password');
    await pressButton('Save');
    expect(await screen.findByText('The current password is wrong.')).toBeOnTheScreen();
  });

  test('shares the exported data as a JSON file', async () => {
    const server = createServer();
    const content = new ArrayBuffer(2);
    server.setResponse(accountRoutes.exportData, content);
    const { services } = await renderScreen(server, 'Settings');
    await pressButton(/Export my data/);
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      fileName: 'netrota-my-data-2027-01-08.json',
      mimeType: 'application/json',
      content,
    });
  });
});

describe('data deletion', () => {
  async function openEraseConfirmation() {
    const server = createServer(ADMIN);
    server.setResponse(deletionRoutes.listRequests, createPage([OPEN_REQUEST]));
    server.setResponse(deletionRoutes.completeRequest);
    await renderScreen(server, 'DeletionRequests');
    await pressButton('Erase data: Elif Yılmaz');
    return server;
  }

  test('acceptance check 12: tapping Request data deletion opens a request', async () => {
    const server = createServer();
    server.setResponse(deletionRoutes.createRequest, () => {
      server.setResponse(deletionRoutes.getOwnRequest, { request: OPEN_REQUEST });
      return OPEN_REQUEST;
    });
    await renderScreen(server, 'Settings');
    await pressButton(/Request data deletion/);
    await pressButton('Send request');
    expect(await screen.findByText('Deletion request is open')).toBeOnTheScreen();
  });

  test("the admin's confirmation says what will be erased", async () => {
    await openEraseConfirmation();
    expect(await screen.findByText(/exam and quiz results, report cards/)).toBeOnTheScreen();
  });

  test('confirming completes the request', async () => {
    const server = await openEraseConfirmation();
    await pressButton('Erase permanently');
    expect(server.getRequests(deletionRoutes.completeRequest)).toMatchObject([
      { params: { requestId: OPEN_REQUEST.id } },
    ]);
  });
});
