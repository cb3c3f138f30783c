import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AccessTokenClaims } from './authentication';

/** Requests a minute, counted in each server process. */
export interface RateLimits {
  perAccount: number;
  /** For public routes and for requests without a valid access token. */
  perAddress: number;
}

const ACCOUNT_KEY_PREFIX = 'account:';
const MAX_COUNTER_COUNT = 100_000;

async function getCounterKey(request: FastifyRequest): Promise<string> {
  if (request.routeOptions.config.definition?.access === 'public') return normalizeIP(request.ip);
  return request.jwtVerify<AccessTokenClaims>().then(
    ({ userId }) => ACCOUNT_KEY_PREFIX + userId,
    () => normalizeIP(request.ip),
  );
}

export async function registerRateLimits(app: FastifyInstance, limits: RateLimits): Promise<void> {
  await app.register(fastifyRateLimit, {
    global: false,
    timeWindow: '1 minute',
    cache: MAX_COUNTER_COUNT,
    keyGenerator: getCounterKey,
    max: (_request, key) => (key.startsWith(ACCOUNT_KEY_PREFIX) ? limits.perAccount : limits.perAddress),
  });
  // Unlike the plugin's `global` option, a hook also counts the requests that match no route.
  app.addHook('onRequest', app.rateLimit());
}
