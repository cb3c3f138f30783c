import { buildApp } from '../apps/server/src/app';
import { registerPublicRoute } from '../apps/server/src/http/registerRoute';
import { startWorker } from '../apps/server/src/jobs/worker';
import { DEV_API_PORT, DEV_HOST, type DevDependencies } from './devDependencies';
import { listSentMessagesRoute } from './fakes/sentMessage';

export interface DevServer {
  url: string;
  close: () => Promise<void>;
}

/** Starts the API and the worker. Port 0 selects a free port. */
export async function startDevServer(dependencies: DevDependencies, port = DEV_API_PORT): Promise<DevServer> {
  const app = await buildApp(dependencies);
  registerPublicRoute(app, listSentMessagesRoute, () => Promise.resolve(dependencies.outbox.messages));
  const url = await app.listen({ host: DEV_HOST, port });
  const worker = startWorker(dependencies);
  return {
    url,
    close: async () => {
      await Promise.all([app.close(), worker.stop()]);
      await dependencies.pools.close();
    },
  };
}
