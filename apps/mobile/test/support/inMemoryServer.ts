import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { authRoutes, type Profile } from '@netrota/core/api/auth';
import { ERROR_STATUSES, type ErrorCode } from '@netrota/core/api/errors';
import { healthRoutes } from '@netrota/core/api/health';
import type { RouteDefinition } from '@netrota/core/api/route';

class Refusal {
  constructor(
    readonly code: ErrorCode,
    readonly details = {},
  ) {}
}

function matchPath(route: RouteDefinition, url: string) {
  return new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
}

function readBody({ data }: InternalAxiosRequestConfig) {
  return JSON.parse(data instanceof FormData ? data.getAll('options')[0] : (data ?? '{}'));
}

/** Answers the API's routes from fixtures, and validates requests and fixtures against the route schemas. */
export function createInMemoryServer(user: Profile) {
  const handlers = new Map<RouteDefinition, (input) => unknown>();
  const requests = [];
  let tokenVersion = 1;
  let connectionErrorCode: string | null = null;

  const createSession = () => ({ accessToken: `access-${tokenVersion}`, refreshToken: 'refresh', user });

  /** `response` is a fixture, or a function of `{params, query, body}` that returns one or a promise of one. */
  function setResponse(route: RouteDefinition, response: unknown = {}) {
    handlers.set(route, (input) => (typeof response === 'function' ? response(input) : response));
  }

  async function answerRequest(config: InternalAxiosRequestConfig) {
    const route = [...handlers.keys()].find(
      (candidate) => candidate.method === config.method.toUpperCase() && matchPath(candidate, config.url),
    );
    if (!route) throw new Refusal('not_found');
    if (route.access !== 'public') {
      if (config.headers.Authorization !== `Bearer ${createSession().accessToken}`)
        throw new Refusal('unauthenticated');
      if (!route.access.includes(user.role)) throw new Refusal('forbidden');
    }
    const input = {
      params: route.params.parse({ ...matchPath(route, config.url).groups }),
      query: route.query.parse(config.params ?? {}),
      body: route.body.parse(readBody(config)),
    };
    requests.push({ route, input });
    const response = await handlers.get(route)(input);
    return route.fileMimeType ? response : route.response.parse(response);
  }

  async function handleRequest(config: InternalAxiosRequestConfig) {
    if (connectionErrorCode) throw new AxiosError('injected connection failure', connectionErrorCode, config);
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      return { ...response, data: await answerRequest(config) };
    } catch (error) {
      if (!(error instanceof Refusal)) {
        console.error(`${config.method} ${config.url} or its fixture violates the route schema`, error);
        throw error;
      }
      const data = { code: error.code, message: error.code, details: error.details };
      throw new AxiosError(error.code, undefined, config, undefined, {
        ...response,
        status: ERROR_STATUSES[error.code],
        data,
      });
    }
  }

  for (const route of [authRoutes.login, authRoutes.activate, authRoutes.refresh])
    setResponse(route, createSession);
  setResponse(authRoutes.logout);
  setResponse(authRoutes.getProfile, user);
  setResponse(healthRoutes.getHealth, { status: 'ok' });

  return {
    user,
    handleRequest,
    createSession,
    setResponse,
    setError: (route: RouteDefinition, code: ErrorCode, details?: object) =>
      setResponse(route, () => Promise.reject(new Refusal(code, details))),
    /** The `{params, query, body}` of each request that reached `route`. */
    getRequests: (route: RouteDefinition) =>
      requests.filter((request) => request.route === route).map(({ input }) => input),
    expireAccessToken: () => void tokenVersion++,
    setConnection(state: 'reachable' | 'unreachable' | 'timeout') {
      connectionErrorCode = {
        reachable: null,
        unreachable: AxiosError.ERR_NETWORK,
        timeout: AxiosError.ECONNABORTED,
      }[state];
    },
  };
}

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;
