import contentDisposition from 'content-disposition';
import type { FastifyInstance } from 'fastify';
import type { RouteDefinition } from '@netrota/core/api/route';
import { addRoute } from './registerRoute';
import {
  createTransactionRunner,
  parseRouteInput,
  type RouteInput,
  type TransactionRunner,
} from './routeContext';

export interface Download {
  fileName: string;
  content: Buffer;
}

/** Registers a route that answers with a file. Its handler renders the file outside its transactions. */
export function registerDownloadRoute<Route extends RouteDefinition>(
  app: FastifyInstance,
  route: Route,
  handleRequest: (runTransaction: TransactionRunner, input: RouteInput<Route>) => Promise<Download>,
): void {
  addRoute(app, route, async (request, reply) => {
    const runTransaction = createTransactionRunner(request, route);
    const input = await runTransaction(() => Promise.resolve(parseRouteInput(route, request)));
    const { fileName, content } = await handleRequest(runTransaction, input);
    reply.headers({
      'content-type': route.fileMimeType,
      'content-disposition': contentDisposition(fileName),
    });
    return content;
  });
}
