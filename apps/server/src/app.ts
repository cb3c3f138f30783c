import { randomUUID } from 'node:crypto';
import fastifyMultipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { MAX_UPLOAD_BYTES } from '@netrota/core/api/schemas';
import { assertRestrictedRole } from './db/pools';
import type { Dependencies } from './dependencies';
import { registerModules } from './modules/registerModules';
import { registerAuthentication } from './plugins/authentication';
import { registerErrorHandler, sendError } from './plugins/errorHandler';
import { registerJsonBodyParser } from './plugins/jsonBody';
import { registerRateLimits, type RateLimits } from './plugins/rateLimits';
import { registerRequestLogging } from './plugins/requestLogging';
import { registerSockets } from './plugins/sockets';
import { refusePlainHttp, registerSecurityHeaders } from './plugins/transportSecurity';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
/** The time in which a whole request, including an upload, must arrive. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface AppOptions {
  /** The PEM certificate chain and key with which the server terminates TLS itself. */
  certificate?: { cert: Buffer; key: Buffer };
  /** Addresses or CIDR ranges of the proxies that terminate TLS. Any other plain request is refused. */
  trustedProxies?: string[];
  /** Requests are not counted without it. */
  rateLimits?: RateLimits;
}

/** Builds the API without listening. */
export async function buildApp(
  dependencies: Dependencies,
  { certificate, trustedProxies, rateLimits }: AppOptions = {},
): Promise<FastifyInstance> {
  await assertRestrictedRole(dependencies.pools.requestPool);
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app: FastifyInstance = Fastify({
    loggerInstance,
    // Fastify's own request lines hold the URL and the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    https: certificate ?? null,
    trustProxy: trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.decorate('dependencies', dependencies);
  registerErrorHandler(app);
  registerRequestLogging(app);
  await registerSecurityHeaders(app);
  // Before any hook that refuses a request: the socket plugin closes only the refused upgrades that it saw.
  await registerSockets(app);
  if (trustedProxies) refusePlainHttp(app);
  await registerAuthentication(app);
  if (rateLimits) await registerRateLimits(app, rateLimits);
  await app.register(fastifyMultipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5 } });
  registerJsonBodyParser(app);
  registerModules(app);
  return app;
}
