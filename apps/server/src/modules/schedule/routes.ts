import type { FastifyInstance } from 'fastify';

export function registerScheduleRoutes(app: FastifyInstance): void {
  void app;
}
