import type { FastifyInstance } from 'fastify';

export function registerPeopleRoutes(app: FastifyInstance): void {
  void app;
}
