import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import type { RouteDefinition, RouteResponse } from '@netrota/core/api/route';
import { useSessionStore } from '../store/sessionStore';
import { hasErrorCode } from './RequestError';
import { sendRequest, type RequestInput } from './sendRequest';
import type { SessionManager } from './session';

export interface ApiClient {
  callRoute<Route extends RouteDefinition>(
    route: Route,
    input?: RequestInput<Route>,
  ): Promise<RouteResponse<Route>>;
  downloadFile<Route extends RouteDefinition>(route: Route, input: RequestInput<Route>): Promise<ArrayBuffer>;
}

function getUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

export function createApiClient(httpClient: AxiosInstance, session: SessionManager): ApiClient {
  async function sendWithToken<Data>(
    route: RouteDefinition,
    input: RequestInput<RouteDefinition>,
  ): Promise<Data> {
    if (route.access === 'public') return sendRequest(httpClient, route, input);
    const userId = getUserId();
    const accessToken = session.getAccessToken();
    try {
      return await sendRequest(httpClient, route, input, accessToken);
    } catch (error) {
      // A request is never repeated as the next user who signs in.
      if (!hasErrorCode(error, 'unauthenticated') || getUserId() !== userId) throw error;
      if (session.getAccessToken() === accessToken) await session.refreshTokens();
      return sendRequest(httpClient, route, input, session.getAccessToken());
    }
  }

  async function callRoute<Route extends RouteDefinition>(
    route: Route,
    input: RequestInput<Route> = {},
  ): Promise<RouteResponse<Route>> {
    return z.parse<Route['response']>(route.response, await sendWithToken(route, input));
  }

  return { callRoute, downloadFile: sendWithToken<ArrayBuffer> };
}
