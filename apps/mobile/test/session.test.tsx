import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { authRoutes } from '@netrota/core/api/auth';
import { resultRoutes } from '@netrota/core/api/results';
import { createFakePhone } from './support/fakePhone';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, PARENT, STUDENT, TEACHER } from './support/profiles';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  pressDrawerItem,
  renderApp,
} from './support/renderApp';
import { createPage, createResult } from './support/resultFixtures';

async function submitSignIn(server) {
  const app = await renderApp(server, { isSignedIn: false });
  await fillField('E-mail', 'user@example.com');
  await fillField('Password', 'a-password');
  await pressButton('Sign in');
  return app;
}

function createServerWithResult() {
  const server = createInMemoryServer(STUDENT);
  server.setResponse(resultRoutes.listResults, createPage([createResult(1)]));
  return server;
}

/** Loads the result list, and lets its cache entry become stale. */
async function cacheResultList(server) {
  const app = await renderApp(server);
  await pressControl('tab', 'Exams');
  await screen.findByText('Exam 1');
  jest.setSystemTime(new Date('2027-01-08T10:00:00Z'));
  return app;
}

async function requestWithRevokedSession() {
  const server = createServerWithResult();
  await renderApp(server);
  await advanceTime(100);
  server.expireAccessToken();
  server.setError(authRoutes.refresh, 'invalid_refresh_token');
  await pressControl('tab', 'Exams');
}

describe('sign-in', () => {
  test.each([
    { user: STUDENT, headerText: 'Hello, Elif' },
    { user: PARENT, headerText: '8-A · LGS' },
    { user: TEACHER, headerText: 'Murat Erdem' },
    { user: ADMIN, headerText: 'Institution admin' },
  ])('opens the home screen of a $user.role', async ({ user, headerText }) => {
    await submitSignIn(createInMemoryServer(user));
    expect(await screen.findByText(headerText)).toBeOnTheScreen();
  });

  test('says that the e-mail or password is wrong', async () => {
    const server = createInMemoryServer(STUDENT);
    server.setError(authRoutes.login, 'invalid_credentials');
    await submitSignIn(server);
    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  });

  test('announces a refusal to the screen reader', async () => {
    const server = createInMemoryServer(STUDENT);
    server.setError(authRoutes.login, 'too_many_attempts');
    await submitSignIn(server);
    await screen.findByText(/Too many attempts/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Too many attempts. Try again in 15 minutes.',
    );
  });

  test('ignores the return key while the request is pending', async () => {
    const server = createInMemoryServer(STUDENT);
    server.setResponse(authRoutes.login, () => new Promise(() => {}));
    await submitSignIn(server);
    await screen.findByRole('button', { name: 'Sign in', busy: true });
    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
    expect(server.getRequests(authRoutes.login)).toHaveLength(1);
  });

  test('signs in with the retry that follows a timeout', async () => {
    const server = createInMemoryServer(STUDENT);
    server.setConnection('timeout');
    await submitSignIn(server);
    server.setConnection('reachable');
    await pressButton('Try again');
    expect(await screen.findByText('Hello, Elif')).toBeOnTheScreen();
  });

  test('stores the tokens only in the keychain', async () => {
    const { keychain, storedValues } = await submitSignIn(createInMemoryServer(STUDENT));
    expect(keychain.secret).toContain('access-1');
    expect([...storedValues.values()].join()).not.toContain('access-1');
  });

  test('says that an invite code has expired', async () => {
    const server = createInMemoryServer(STUDENT);
    server.setError(authRoutes.activate, 'code_expired');
    await renderApp(server, { isSignedIn: false });
    await pressButton(/First time here/);
    await fillField('Invite code', 'AAAAA-AAAAA');
    await fillField('E-mail', 'user@example.com');
    await fillField('Password', 'a-password');
    await pressButton('Activate');
    expect(await screen.findByText(/This code has expired/)).toBeOnTheScreen();
  });
});

describe('tokens', () => {
  test('refreshes an expired access token and repeats the request', async () => {
    const server = createServerWithResult();
    await renderApp(server);
    server.expireAccessToken();
    await pressControl('tab', 'Exams');
    expect(await screen.findByText('Exam 1')).toBeOnTheScreen();
  });

  test('shares one refresh between concurrent requests', async () => {
    const server = createServerWithResult();
    const app = await cacheResultList(server);
    server.expireAccessToken();
    await app.setOnline(false);
    await app.setOnline(true);
    await advanceTime(100);
    expect(server.getRequests(authRoutes.refresh)).toHaveLength(1);
  });

  test('returns to sign-in when the refresh token is refused', async () => {
    await requestWithRevokedSession();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('says that the session has ended when the refresh token is refused', async () => {
    await requestWithRevokedSession();
    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  test('opens sign-in when the keychain holds a malformed secret', async () => {
    const app = await renderApp(createInMemoryServer(STUDENT));
    app.keychain.secret = '{"accessToken":';
    await app.restartApp();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('stays signed out when a keychain write finishes after the sign-out', async () => {
    const server = createServerWithResult();
    const { services } = await renderApp(server);
    let finishWrite: () => void;
    services.secureStore.writeSecret = () => new Promise((resolve) => (finishWrite = resolve));
    server.expireAccessToken();
    await pressControl('tab', 'Exams');
    await pressControl('tab', 'Home');
    await pressDrawerItem('Sign out');
    await act(async () => finishWrite());
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('clears a keychain that an earlier installation left', async () => {
    const server = createInMemoryServer(STUDENT);
    const phone = createFakePhone(server);
    phone.keychain.secret = JSON.stringify({ accessToken: 'old', refreshToken: 'old' });
    await renderApp(server, { isSignedIn: false, phone });
    expect(phone.keychain.secret).toBeNull();
  });
});

describe('cache', () => {
  test('shows cached results with their age after an offline restart', async () => {
    const app = await cacheResultList(createServerWithResult());
    await app.setOnline(false);
    await app.restartApp();
    await pressControl('tab', 'Exams');
    expect(await screen.findByText('You are offline · Last updated: Today 12:00')).toBeOnTheScreen();
    expect(screen.getByText('Exam 1')).toBeOnTheScreen();
  });

  test('replaces cached results with the error after a 403', async () => {
    const server = createServerWithResult();
    const app = await cacheResultList(server);
    server.setError(resultRoutes.listResults, 'forbidden');
    await app.restartApp();
    await pressControl('tab', 'Exams');
    expect(await screen.findByText('You do not have access to this.')).toBeOnTheScreen();
  });

  test('recovers with a retry from a cached response that crashes its screen', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { services, restartApp } = await cacheResultList(createServerWithResult());
    const { getItem } = services.storage;
    services.storage.getItem = async (key) =>
      (await getItem(key))?.replace('"Exam 1"', '{"invalid":1}') ?? null;
    await restartApp();
    await advanceTime(100);
    await pressControl('tab', 'Exams');
    await screen.findByText('Something went wrong');
    await advanceTime(2000);
    await pressButton('Try again');
    await pressControl('tab', 'Exams');
    expect(await screen.findByText('Exam 1')).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  test("leaves none of the user's data on the phone after sign-out", async () => {
    const { storedValues, keychain } = await cacheResultList(createServerWithResult());
    await pressControl('tab', 'Home');
    await pressDrawerItem('Sign out');
    await advanceTime(2000);
    expect([keychain.secret, ...storedValues.values()].join()).not.toMatch(/Exam 1|Elif|access-1/);
  });
});
