import fastifyWebsocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

export async function registerSockets(app: FastifyInstance): Promise<void> {
  await app.register(fastifyWebsocket);
}
