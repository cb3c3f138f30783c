import type { FastifyInstance } from 'fastify';

export function registerProgramRoutes(app: FastifyInstance): void {
  void app;
}
