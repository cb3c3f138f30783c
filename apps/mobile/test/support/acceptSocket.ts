import { act, waitFor } from '@testing-library/react-native';
import type { renderApp } from './renderApp';

/** Waits until the app tries to connect to `path`, accepts that connection and returns it. */
export async function acceptSocket(app: Awaited<ReturnType<typeof renderApp>>, path: string) {
  const getNewestSocket = () => app.listSocketConnections(path).at(-1);
  await waitFor(() => expect(getNewestSocket()?.readyState).toBe(app.services.WebSocket.CONNECTING));
  const socket = getNewestSocket();
  await act(async () => socket.acceptConnection());
  return {
    protocols: socket.protocols,
    sentMessages: socket.sentMessages,
    deliverMessage: (message: unknown) => act(async () => socket.deliverMessage(message)),
    dropConnection: () => act(async () => socket.close(1006)),
  };
}
