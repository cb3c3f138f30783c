import { EventEmitter } from 'node:events';
import pg from 'pg';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';

const KEEP_ALIVE_DELAY_MS = 30_000;

// Database triggers publish these, so an event reaches every server process whichever one caused it.
const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('notificationCreated'), userId: z.string(), notificationId: z.string() }),
  z.object({ type: z.literal('sessionEnded'), userId: z.string() }),
]);
export type LiveEvent = z.output<typeof liveEventSchema>;

export interface LiveEvents {
  /** Emits each event under its `userId`. */
  emitter: EventEmitter<Record<string, [LiveEvent]>>;
  /** Opens the listening connection, unless it is open. */
  startListening: () => Promise<unknown>;
  stopListening: () => Promise<void>;
}

/** Receives events over LISTEN. None arrives between `onDisconnect` and the next `startListening`. */
export function createLiveEvents({ pools, logger }: Dependencies, onDisconnect: () => void): LiveEvents {
  const emitter: LiveEvents['emitter'] = new EventEmitter();
  let listener: { client: pg.Client; ready: Promise<void> } | null = null;

  function emitEvent({ payload = '' }: pg.Notification): void {
    try {
      const event = liveEventSchema.parse(JSON.parse(payload));
      emitter.emit(event.userId, event);
    } catch {
      logger.warn('ignored a live event with an unknown payload');
    }
  }

  async function connectClient(client: pg.Client): Promise<void> {
    client.on('notification', emitEvent);
    client.on('error', (error) => logger.warn({ reason: error.message }, 'live event connection failed'));
    client.once('end', () => {
      listener = null;
      onDisconnect();
    });
    try {
      await client.connect();
      await client.query('listen live_events');
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  function startListening(): Promise<void> {
    if (!listener) {
      const { connectionString } = pools.ownerPool.options;
      const client = new pg.Client({
        connectionString,
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      });
      listener = { client, ready: connectClient(client) };
    }
    return listener.ready;
  }

  return { emitter, startListening, stopListening: async () => listener?.client.end() };
}
