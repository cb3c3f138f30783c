import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../../../src/app';
import type { Dependencies } from '../../../src/dependencies';

/** Fastify publishes each new instance on this channel, before any route is added. */
const INITIALIZATION_CHANNEL = 'fastify.initialization';

/** Lists the API's routes as `METHOD /path`, including any that bypass the route definitions. */
export async function listRegisteredRoutes(dependencies: Dependencies) {
  const routeNames: string[] = [];
  function recordRoutes({ fastify }: { fastify: FastifyInstance }) {
    fastify.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') routeNames.push(`${method} ${url}`);
    });
  }

  subscribe(INITIALIZATION_CHANNEL, recordRoutes);
  const app = await buildApp(dependencies);
  unsubscribe(INITIALIZATION_CHANNEL, recordRoutes);
  await app.close();
  return routeNames;
}
