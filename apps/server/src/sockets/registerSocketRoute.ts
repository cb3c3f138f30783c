import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { RouteDefinition, RouteResponse } from '@netrota/core/api/route';
import { unwrapQueryError } from '../db/databaseErrors';
import { ApiError } from '../http/ApiError';
import { createTransactionRunner, type TransactionRunner } from '../http/routeContext';
import { CLOSE_CODES, MAX_SOCKETS_PER_USER } from '../plugins/sockets';
import type { LiveEvent } from './liveEvents';

export interface SocketConnection<Message> {
  /** Runs a transaction as the socket's user, at the current time. It fails once the session has ended. */
  runTransaction: TransactionRunner;
  sendMessage: (message: Message) => void;
  closeSignal: AbortSignal;
}

/** A handler that rejects closes the socket. */
export interface SocketHandlers {
  onMessage?: (text: string) => Promise<void>;
  onNotificationCreated?: (notificationId: string) => Promise<void>;
}

type HandlerFactory<Route extends RouteDefinition> = (
  connection: SocketConnection<RouteResponse<Route>>,
) => SocketHandlers;

/** Starting a transaction checks the session and the role. */
function assertAccess(request: FastifyRequest, route: RouteDefinition): Promise<void> {
  return createTransactionRunner(request, route)(() => Promise.resolve());
}

function serveSocket<Route extends RouteDefinition>(
  socket: WebSocket,
  request: FastifyRequest,
  route: Route,
  createHandlers: HandlerFactory<Route>,
): void {
  const { emitter } = request.server.liveEvents;
  const closeController = new AbortController();
  const { onMessage, onNotificationCreated } = createHandlers({
    runTransaction: (operation) => createTransactionRunner(request, route)(operation),
    sendMessage: (message) => socket.send(JSON.stringify(route.response.parse(message))),
    closeSignal: closeController.signal,
  });

  function closeOnError(error: unknown): void {
    if (error instanceof ApiError) return socket.close(CLOSE_CODES.policyViolation, error.code);
    request.log.error({ err: unwrapQueryError(error) }, 'socket handler failed');
    socket.close(CLOSE_CODES.internalError);
  }

  function handleLiveEvent(event: LiveEvent): void {
    // The session that ended may be on another of the user's devices.
    if (event.type === 'sessionEnded') assertAccess(request, route).catch(closeOnError);
    else onNotificationCreated?.(event.notificationId).catch(closeOnError);
  }

  emitter.on(request.user.userId, handleLiveEvent);
  socket.on('message', (data: Buffer) => void onMessage?.(data.toString()).catch(closeOnError));
  socket.on('close', () => {
    emitter.off(request.user.userId, handleLiveEvent);
    closeController.abort();
  });
}

/** Registers a WebSocket whose server messages follow `route.response`. It closes when its session ends. */
export function registerSocketRoute<Route extends RouteDefinition>(
  app: FastifyInstance,
  route: Route,
  createHandlers: HandlerFactory<Route>,
): void {
  async function authorizeUpgrade(request: FastifyRequest): Promise<void> {
    await app.liveEvents.startListening();
    await assertAccess(request, route);
    if (app.liveEvents.emitter.listenerCount(request.user.userId) >= MAX_SOCKETS_PER_USER) {
      throw new ApiError('rate_limited', `a user can have at most ${MAX_SOCKETS_PER_USER} open sockets`);
    }
  }

  app.get(route.path, { websocket: true, preHandler: authorizeUpgrade }, (socket, request) =>
    serveSocket(socket, request, route, createHandlers),
  );
}
