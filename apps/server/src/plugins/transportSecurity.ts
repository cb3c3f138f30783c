import fastifyHelmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../http/ApiError';

export async function registerSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(fastifyHelmet);
  app.addHook('onRequest', (_request, reply, done) => {
    // A phone's HTTP cache would keep responses after sign-out.
    reply.header('cache-control', 'no-store');
    done();
  });
}

/** Fastify reads `X-Forwarded-Proto` only from the addresses in its `trustProxy` option. */
export function refusePlainHttp(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => {
    if (request.protocol !== 'https') throw new ApiError('forbidden', 'the request must use HTTPS');
    done();
  });
}
