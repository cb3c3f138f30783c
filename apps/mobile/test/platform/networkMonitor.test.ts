import { NativeModules } from 'react-native';

// NetInfo's own JavaScript runs, on a stand-in for its native module.
const nativeNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCNetInfo = nativeNetInfo;
const { createNetworkMonitor } = jest.requireActual('../../src/platform/networkMonitor');
const fetchMock = jest.spyOn(globalThis, 'fetch');

async function startMonitor(nativeState: object) {
  nativeNetInfo.getCurrentState.mockResolvedValue(nativeState);
  const listener = jest.fn();
  createNetworkMonitor('https://localhost').subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => fetchMock.mockClear().mockResolvedValue(new Response()));

test("contacts no address but the API's /health", async () => {
  await startMonitor({ isConnected: true });
  await jest.advanceTimersByTimeAsync(300_000);
  expect(new Set(fetchMock.mock.calls.map(([url]) => url))).toEqual(new Set(['https://localhost/health']));
});

test('reports online while the first check runs', async () => {
  fetchMock.mockReturnValue(new Promise(() => {}));
  expect(await startMonitor({ isConnected: true })).toHaveBeenLastCalledWith(true);
});

test('reports offline without a connection', async () => {
  expect(await startMonitor({ isConnected: false })).toHaveBeenLastCalledWith(false);
});

test('reports offline when the API does not answer', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  expect(await startMonitor({ isConnected: true })).toHaveBeenLastCalledWith(false);
});

test('reports online when the API answers again', async () => {
  fetchMock.mockResolvedValue(new Response(null, { status: 502 }));
  const listener = await startMonitor({ isConnected: true });
  fetchMock.mockResolvedValue(new Response());
  await jest.advanceTimersByTimeAsync(5000);
  expect(listener).toHaveBeenLastCalledWith(true);
});

test("reports online when the API answers although Android's own check fails", async () => {
  expect(await startMonitor({ isConnected: true, isInternetReachable: false })).toHaveBeenLastCalledWith(
    true,
  );
});
