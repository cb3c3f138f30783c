import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/routes';
import { createSessionManager } from '../../src/services/session';
import { createFakePhone } from './fakePhone';
import type { InMemoryServer } from './inMemoryServer';

const CACHE_WRITE_DELAY_MS = 2000;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app, in English, signed in as the server's user. */
export async function renderApp(
  server: InMemoryServer,
  { isSignedIn = true, phone = createFakePhone(server) } = {},
) {
  async function startApp() {
    render(<App services={phone.services} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  async function restartApp() {
    await advanceTime(CACHE_WRITE_DELAY_MS);
    screen.unmount();
    await startApp();
  }

  if (isSignedIn) {
    const session = createSessionManager(phone.services);
    await session.restoreSession();
    await session.saveSession(server.createSession());
  }
  await startApp();
  return {
    ...phone,
    restartApp,
    setOnline: (isOnline: boolean) => act(async () => phone.setOnline(isOnline)),
  };
}

/** Starts the app and opens the stack screen or tab `name`. */
export async function renderScreen(server: InMemoryServer, name: string, params?: object) {
  const app = await renderApp(server);
  await act(async () => navigationRef.navigate(name, params));
  return app;
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressDrawerItem(name: string | RegExp) {
  await pressButton('Open menu');
  await act(async () => fireEvent.press(screen.getByText(name, { includeHiddenElements: true })));
}

export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
