import { focusManager } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import { z } from 'zod';
import { authRoutes } from '@netrota/core/api/auth';
import type { RouteDefinition, RouteResponse } from '@netrota/core/api/route';
import { SOCKET_PROTOCOL } from '@netrota/core/api/sockets';
import type { AppServices } from './appServices';

const RECONNECTION_OPTIONS = {
  // The random part spreads the phones' reconnections after a server restart.
  minReconnectionDelay: 1000 + Math.random() * 1000,
  reconnectionDelayGrowFactor: 2,
  maxReconnectionDelay: 15_000,
  connectionTimeout: 10_000,
};

export interface SocketListeners<Route extends RouteDefinition> {
  onMessage: (message: RouteResponse<Route>) => void;
  onOpen?: () => void;
  /** Called when a connection ends, or an attempt to connect fails. */
  onClose?: () => void;
}

export interface SocketClient {
  /** A message waits for a connection that is being opened, and is dropped if that attempt fails. */
  sendMessage: (message: object) => void;
  reconnect: () => void;
  close: () => void;
}

/** Opens the WebSocket of `route`, and keeps reconnecting it with backoff until `close`. */
export function openSocket<Route extends RouteDefinition>(
  { api, session, socketUrl, WebSocket }: AppServices,
  route: Route,
  { onMessage, onOpen, onClose }: SocketListeners<Route>,
): SocketClient {
  let isClosed = false;

  async function getProtocols(): Promise<string[]> {
    // A refused handshake does not reveal its status. This request does: it renews an expired
    // access token, and signs the user out if the session has ended.
    if (!isClosed) await api.callRoute(authRoutes.getProfile);
    return [SOCKET_PROTOCOL, session.getAccessToken() ?? ''];
  }

  const socket = new ReconnectingWebSocket(socketUrl + route.path, getProtocols, {
    ...RECONNECTION_OPTIONS,
    WebSocket,
  });

  function handleClose(): void {
    socket.drainQueuedMessages();
    onClose?.();
  }

  socket.onopen = () => onOpen?.();
  socket.onclose = handleClose;
  socket.onmessage = ({ data }) => {
    // A message that a newer server added is ignored.
    const message = z.safeParse<Route['response']>(route.response, JSON.parse(String(data)));
    if (message.success) onMessage(message.data);
  };

  const unsubscribeFromFocus = focusManager.subscribe((isInForeground) => {
    if (isInForeground && socket.readyState === socket.CLOSED) socket.reconnect();
  });

  return {
    sendMessage: (message) => void socket.send(JSON.stringify(message)),
    reconnect() {
      socket.drainQueuedMessages();
      socket.reconnect();
    },
    close() {
      isClosed = true;
      unsubscribeFromFocus();
      socket.onclose = null;
      socket.close();
      handleClose();
    },
  };
}
