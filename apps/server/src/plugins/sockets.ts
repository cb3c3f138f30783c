import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { MAX_SOCKET_MESSAGE_BYTES, SOCKET_PROTOCOL } from '@netrota/core/api/sockets';
import { createLiveEvents, type LiveEvents } from '../sockets/liveEvents';

declare module 'fastify' {
  interface FastifyInstance {
    liveEvents: LiveEvents;
  }
}

export const CLOSE_CODES = { policyViolation: 1008, internalError: 1011, serviceRestart: 1012 };
/** Per server process. */
export const MAX_SOCKETS_PER_USER = 50;
const PING_INTERVAL_MS = 30_000;

/** Keeps a proxy from closing an idle socket, and drops the socket of a phone that has lost its network. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('close', () => clearInterval(timer));
}

export async function registerSockets(app: FastifyInstance): Promise<void> {
  await app.register(fastifyWebsocket, {
    // Selecting the fixed protocol keeps the access token out of the response.
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES, handleProtocols: () => SOCKET_PROTOCOL },
    // These errors are the client's, and ws has already closed the socket with the matching code.
    errorHandler: (error, _socket, request) => request.log.warn({ reason: error.message }, 'socket failed'),
  });
  app.websocketServer.on('connection', startHeartbeat);

  // Events are lost while nothing listens. A client that is disconnected refetches what it missed,
  // and its next connection starts the listener again.
  const liveEvents = createLiveEvents(app.dependencies, () => {
    for (const socket of app.websocketServer.clients) socket.close(CLOSE_CODES.serviceRestart);
  });
  liveEvents.emitter.setMaxListeners(MAX_SOCKETS_PER_USER);
  app.decorate('liveEvents', liveEvents);
  app.addHook('onClose', liveEvents.stopListening);
}
