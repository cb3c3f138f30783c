import type { FastifyInstance } from 'fastify';
import { registerAuthRoutes } from './auth/routes';
import { registerExamRoutes } from './exams/routes';
import { registerHealthRoutes } from './health/routes';
import { registerHomeRoutes } from './home/routes';
import { registerResultRoutes } from './results/routes';
import { registerTopicRoutes } from './topics/routes';

export function registerModules(app: FastifyInstance): void {
  registerAuthRoutes(app);
  registerExamRoutes(app);
  registerHealthRoutes(app);
  registerHomeRoutes(app);
  registerResultRoutes(app);
  registerTopicRoutes(app);
}
