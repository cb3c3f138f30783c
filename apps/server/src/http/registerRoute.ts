import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { EmptySchema, RouteDefinition, RouteResponse } from '@netrota/core/api/route';
import type { UserTransaction } from '../db/runUserTransaction';
import { createTransactionRunner, parseRouteInput, type RouteInput } from './routeContext';

declare module 'fastify' {
  interface FastifyContextConfig {
    definition?: RouteDefinition;
  }
}

/** A route without a response schema answers `{}`, whatever its handler returns. */
export type HandlerResult<Route extends RouteDefinition> = Promise<
  EmptySchema extends Route['response'] ? unknown : RouteResponse<Route>
>;

/** Registers `route` with a plain Fastify handler, which parses no input and starts no transaction. */
export function addRoute(
  app: FastifyInstance,
  route: RouteDefinition,
  handler: (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>,
): void {
  app.route({ method: route.method, url: route.path, config: { definition: route }, handler });
}

/** Removes every field that the route's response schema does not name. */
export function parseResponse(route: RouteDefinition, result: unknown): unknown {
  return route.response.parse(result ?? {});
}

/** Registers a route whose handler runs in one transaction under the user's row-level security. */
export function registerRoute<Route extends RouteDefinition>(
  app: FastifyInstance,
  route: Route,
  handleRequest: (transaction: UserTransaction, input: RouteInput<Route>) => HandlerResult<Route>,
): void {
  addRoute(app, route, async (request) => {
    const runTransaction = createTransactionRunner(request, route);
    const result = await runTransaction((transaction) =>
      handleRequest(transaction, parseRouteInput(route, request)),
    );
    return parseResponse(route, result);
  });
}

export function registerPublicRoute<Route extends RouteDefinition>(
  app: FastifyInstance,
  route: Route,
  handleRequest: (input: RouteInput<Route>) => HandlerResult<Route>,
): void {
  addRoute(app, route, async (request) =>
    parseResponse(route, await handleRequest(parseRouteInput(route, request))),
  );
}
