import type { FastifyInstance } from 'fastify';

export function registerAnswerKeyRoutes(app: FastifyInstance): void {
  void app;
}
