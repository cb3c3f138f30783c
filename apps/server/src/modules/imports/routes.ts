import type { FastifyInstance } from 'fastify';

export function registerImportRoutes(app: FastifyInstance): void {
  void app;
}
