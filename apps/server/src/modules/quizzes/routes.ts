import type { FastifyInstance } from 'fastify';

export function registerQuizRoutes(app: FastifyInstance): void {
  void app;
}
