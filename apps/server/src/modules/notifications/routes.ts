import type { FastifyInstance } from 'fastify';

export function registerNotificationRoutes(app: FastifyInstance): void {
  void app;
}
