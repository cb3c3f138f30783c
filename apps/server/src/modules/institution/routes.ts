import type { FastifyInstance } from 'fastify';

export function registerInstitutionRoutes(app: FastifyInstance): void {
  void app;
}
