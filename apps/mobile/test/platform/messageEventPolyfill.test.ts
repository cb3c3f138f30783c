import ReconnectingWebSocket from 'partysocket/ws';

/** Sends `data` through partysocket, and returns what its listener received. */
async function relayMessage(data: string) {
  const connection = Object.assign(new EventTarget(), { close: jest.fn() });
  const socket = new ReconnectingWebSocket('ws://localhost', [], { WebSocket: jest.fn(() => connection) });
  const receivedData: unknown[] = [];
  socket.addEventListener('message', (event) => receivedData.push(event.data));
  await jest.advanceTimersByTimeAsync(1);
  connection.dispatchEvent(Object.assign(new Event('message'), { data }));
  socket.close();
  return receivedData;
}

test('partysocket delivers a message in a runtime without MessageEvent', async () => {
  Reflect.deleteProperty(globalThis, 'MessageEvent');
  jest.requireActual('../../src/platform/messageEventPolyfill');
  expect(await relayMessage('hello')).toEqual(['hello']);
});
