import type { FastifyInstance } from 'fastify';

export function registerReportCardRoutes(app: FastifyInstance): void {
  void app;
}
