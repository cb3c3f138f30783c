import type { RouteDefinition } from '@netrota/core/api/route';
import type { CallerName } from './callers';
import type { ExampleContext } from './exampleContext';
import { createUploadForm, sendHttpRequest, sendUpgradeRequest } from './sendRequest';

export interface ExampleInput {
  /** An omitted path parameter has the value of the seed key with its name. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
  file?: Uint8Array | string;
}

/** It is called before each request, and creates the rows that the request consumes or needs to be new. */
type InputFactory = (context: ExampleContext) => ExampleInput | Promise<ExampleInput>;

/** Defines a valid request that succeeds for `allowedCallers` only. The first is the route's typical user. */
export function defineExample(
  route: RouteDefinition,
  allowedCallers: readonly CallerName[],
  createInput: InputFactory = () => ({}),
) {
  return { name: `${route.method} ${route.path}`, route, allowedCallers, createInput, isSocket: false };
}

export function defineSocketExample(route: RouteDefinition, allowedCallers: readonly CallerName[]) {
  return { ...defineExample(route, allowedCallers), isSocket: true };
}

export type Example = ReturnType<typeof defineExample>;

export function sendExample(
  context: ExampleContext,
  { route, isSocket, allowedCallers }: Example,
  { params, query, body, file }: ExampleInput,
  callerName = allowedCallers[0],
) {
  const pathValues = { ...context.keys, ...params };
  const path = route.path.replaceAll(/:(\w+)/g, (_, name) => encodeURIComponent(pathValues[name]));
  const url = `${context.url}${path}?${new URLSearchParams(query)}`;
  const accessToken = context.accessTokens[callerName];
  if (isSocket) return sendUpgradeRequest(url, accessToken);
  return sendHttpRequest(route.method, url, accessToken, file ? createUploadForm(file, body) : body);
}
