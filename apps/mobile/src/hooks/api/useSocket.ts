import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { RouteDefinition } from '@netrota/core/api/route';
import { openSocket, type SocketClient, type SocketListeners } from '../../services/socketClient';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** Keeps the socket of `route` open while the component is mounted. The ref is `null` while the app is offline. */
export function useSocket<Route extends RouteDefinition>(
  route: Route,
  listeners: SocketListeners<Route>,
): RefObject<SocketClient | null> {
  const services = useServices();
  const isOnline = useIsOnline();
  const socketRef = useRef<SocketClient>(null);
  const onMessage = useEffectEvent(listeners.onMessage);
  const onOpen = useEffectEvent(() => listeners.onOpen?.());
  const onClose = useEffectEvent(() => listeners.onClose?.());

  useEffect(() => {
    if (!isOnline) return;
    const socket = openSocket(services, route, { onMessage, onOpen, onClose });
    socketRef.current = socket;
    return () => {
      socketRef.current = null;
      socket.close();
    };
  }, [services, route, isOnline]);

  return socketRef;
}
