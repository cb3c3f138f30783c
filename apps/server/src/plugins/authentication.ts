import fastifyJwt from '@fastify/jwt';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { SOCKET_PROTOCOL } from '@netrota/core/api/sockets';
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

const HEADER_PATTERN = /^Bearer (\S+)$/i;
const SUBPROTOCOL_PATTERN = new RegExp(`^${SOCKET_PROTOCOL}, *(\\S+)$`);

function extractToken({ headers }: FastifyRequest): string | undefined {
  const match =
    headers.authorization?.match(HEADER_PATTERN) ??
    headers['sec-websocket-protocol']?.match(SUBPROTOCOL_PATTERN);
  return match?.[1];
}

/** Requires a valid access token on every route whose definition is not marked `public`. */
export async function registerAuthentication(app: FastifyInstance): Promise<void> {
  await app.register(fastifyJwt, {
    secret: app.dependencies.tokenSecret,
    sign: { expiresIn: ACCESS_TOKEN_LIFETIME },
    verify: { extractToken },
  });

  // preParsing runs after the onRequest hooks, so a rate limiter there also counts the 401s.
  app.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.definition?.access === 'public') return;
    await request.jwtVerify().catch(() => {
      throw new ApiError('unauthenticated', 'the access token is missing, invalid or expired');
    });
  });
}
