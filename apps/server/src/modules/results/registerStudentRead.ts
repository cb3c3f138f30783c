import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import type { RouteDefinition, RouteResponse } from '@netrota/core/api/route';
import { USER_ROLES } from '@netrota/core/domain/users';
import type { Database } from '../../db/pools';
import { runPipelinedUserRead } from '../../db/runUserTransaction';
import { addRoute, parseResponse } from '../../http/registerRoute';
import { getSessionClaims, parseRouteInput, type RouteInput } from '../../http/routeContext';
import { getVisibleStudent } from '../users/getVisibleStudent';

type StudentRoute = RouteDefinition<z.ZodType<{ studentId: string }>>;

/**
 * Registers a route that reads one prepared query about a student, for anyone who may see that student.
 * These are the busiest routes on a results day, so each takes a single database round trip.
 */
export function registerStudentRead<Route extends StudentRoute>(
  app: FastifyInstance,
  route: Route,
  runQuery: (db: Database, input: RouteInput<Route>) => Promise<RouteResponse<Route>>,
): void {
  if (route.access !== USER_ROLES) throw new TypeError(`route ${route.path} must allow every role`);
  addRoute(app, route, (request) => {
    const input = parseRouteInput(route, request);
    return runPipelinedUserRead(app.dependencies.pools.requestPool, getSessionClaims(request), async (db) => {
      // The student query is answered first, so its 403 has precedence over the other query's 404.
      const [, response] = await Promise.all([
        getVisibleStudent(db, input.params.studentId),
        runQuery(db, input),
      ]);
      return parseResponse(route, response);
    });
  });
}
