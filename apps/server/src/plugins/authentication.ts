import fastifyJwt from '@fastify/jwt';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../http/ApiError';

export interface AccessTokenClaims {
  userId: string;
  sessionId: string;
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: AccessTokenClaims;
  }
}

const ACCESS_TOKEN_LIFETIME = '15m';

/** Requires a valid access token on every route whose definition is not marked `public`. */
export async function registerAuthentication(app: FastifyInstance): Promise<void> {
  await app.register(fastifyJwt, {
    secret: app.dependencies.tokenSecret,
    sign: { expiresIn: ACCESS_TOKEN_LIFETIME },
  });

  // preParsing runs after the onRequest hooks, so a rate limiter there also counts the 401s.
  app.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.definition?.access === 'public') return;
    await request.jwtVerify().catch(() => {
      throw new ApiError('unauthenticated', 'the access token is missing, invalid or expired');
    });
  });
}
