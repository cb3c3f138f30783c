import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { RouteDefinition } from '@netrota/core/api/route';
import { runUserTransaction, type SessionClaims, type UserTransaction } from '../db/runUserTransaction';
import { ApiError } from './ApiError';

export interface RouteInput<Route extends RouteDefinition> {
  params: z.output<Route['params']>;
  query: z.output<Route['query']>;
  body: z.output<Route['body']>;
}

export type TransactionRunner = <Result>(
  operation: (transaction: UserTransaction) => Promise<Result>,
) => Promise<Result>;

function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = z.safeParse(schema, input ?? {});
  if (parsed.success) return parsed.data;
  const issues = parsed.error.issues.map((issue) => ({
    path: issue.path.join('.'),
    reason: issue.code === 'custom' ? String(issue.params?.code) : issue.message,
  }));
  throw new ApiError('invalid_input', issues.map(({ path, reason }) => `${path}: ${reason}`).join('; '), {
    issues,
  });
}

export function parseRouteInput<Route extends RouteDefinition>(
  route: Route,
  { params, query, body }: Pick<FastifyRequest, 'params' | 'query' | 'body'>,
): RouteInput<Route> {
  return {
    params: parseInput<Route['params']>(route.params, params),
    query: parseInput<Route['query']>(route.query, query),
    body: parseInput<Route['body']>(route.body, body),
  };
}

export function getSessionClaims(request: FastifyRequest): SessionClaims {
  return { sessionId: request.user.sessionId, now: request.server.dependencies.clock.getCurrentTime() };
}

/** Each transaction runs as the request's user, and fails with 403 for a role outside `route.access`. */
export function createTransactionRunner(request: FastifyRequest, route: RouteDefinition): TransactionRunner {
  const { pools } = request.server.dependencies;
  const claims = getSessionClaims(request);
  return (operation) =>
    runUserTransaction(pools.requestPool, claims, (transaction) => {
      const { role } = transaction.user;
      if (!route.access.includes(role)) {
        throw new ApiError('forbidden', `role ${role} may not call ${route.method} ${route.path}`);
      }
      return operation(transaction);
    });
}
