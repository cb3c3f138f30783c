import fastifyMultipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { MAX_UPLOAD_BYTES } from '@netrota/core/api/schemas';
import { assertRestrictedRole } from './db/pools';
import type { Dependencies } from './dependencies';
import { registerModules } from './modules/registerModules';
import { registerAuthentication } from './plugins/authentication';
import { registerErrorHandler } from './plugins/errorHandler';
import { registerSockets } from './plugins/sockets';

/** Builds the API without listening. */
export async function buildApp(dependencies: Dependencies): Promise<FastifyInstance> {
  await assertRestrictedRole(dependencies.pools.requestPool);
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({ loggerInstance });
  app.decorate('dependencies', dependencies);
  registerErrorHandler(app);
  await registerSockets(app);
  await registerAuthentication(app);
  await app.register(fastifyMultipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5 } });
  registerModules(app);
  return app;
}
