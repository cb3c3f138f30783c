import type { FastifyInstance } from 'fastify';
import { healthRoutes } from '@netrota/core/api/health';
import { registerPublicRoute } from '../../http/registerRoute';

export function registerHealthRoutes(app: FastifyInstance): void {
  registerPublicRoute(app, healthRoutes.getHealth, async () => {
    await app.dependencies.pools.requestPool.query('select 1');
    return { status: 'ok' as const };
  });
}
