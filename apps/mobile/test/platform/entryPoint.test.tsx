import './nativeModuleMocks';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import { createNativeServices } from '../../src/platform/createNativeServices';
import { createFakeSockets } from '../support/fakeSocket';

globalThis.WebSocket = createFakeSockets().WebSocket;
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [appName, getRootComponent] = registerComponent.mock.calls[0];

test('registers the component name that both native projects load', () => {
  expect(appName).toBe('Netrota');
});

test('replaces the splash screen with the sign-in screen', async () => {
  const Root = getRootComponent();
  render(<Root />);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

test('derives the socket address from API_URL', () => {
  expect(createNativeServices().socketUrl).toBe('wss://localhost');
});

test('falls back to Turkish when the phone reports no language', () => {
  jest.mocked(getLocales).mockReturnValueOnce([]);
  expect(createNativeServices().deviceInfo.languageCode).toBe('tr');
});
