import { on, once } from 'node:events';
import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';

/** Opens a WebSocket to `app` without a network. It rejects with the status if the upgrade is refused. */
export async function openTestSocket(app: FastifyInstance, path: string, user?: { accessToken: string }) {
  const headers = user ? { 'sec-websocket-protocol': `bearer, ${user.accessToken}` } : {};
  const socket = await app.injectWS(path, { headers, socket: { remoteAddress: '127.0.0.1' } });
  const messages = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  onTestFinished(() => socket.terminate());

  async function receiveMessage() {
    const { value } = await messages.next();
    return JSON.parse(value[0]);
  }

  /** Sends `message`, as JSON unless it is a string, and returns the next message from the server. */
  function exchangeMessage(message: unknown) {
    socket.send(typeof message === 'string' ? message : JSON.stringify(message));
    return receiveMessage();
  }

  return { socket, closeCode, receiveMessage, exchangeMessage };
}
