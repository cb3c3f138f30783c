import type { FastifyInstance } from 'fastify';

export function registerCoachRoutes(app: FastifyInstance): void {
  void app;
}
