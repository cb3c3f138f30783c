import type { FastifyInstance } from 'fastify';

export function registerSchoolRoutes(app: FastifyInstance): void {
  void app;
}
