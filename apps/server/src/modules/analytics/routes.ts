import type { FastifyInstance } from 'fastify';

export function registerAnalyticsRoutes(app: FastifyInstance): void {
  void app;
}
