import { z } from 'zod';
import type { UserRole } from '../domain/users';

interface RouteMetadata {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** The roles that may call the route. Row-level security then limits the rows. */
  access: 'public' | readonly UserRole[];
  /** The request is multipart: a `file` part, and `body` as JSON in an optional `options` part. */
  isUpload?: true;
  /** The response is a file of this type instead of JSON. */
  fileMimeType?: string;
}

export interface RouteDefinition<
  Params extends z.ZodType = z.ZodType,
  Query extends z.ZodType = z.ZodType,
  Body extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> extends RouteMetadata {
  params: Params;
  query: Query;
  body: Body;
  response: Response;
}

export type RouteResponse<Route extends RouteDefinition> = z.output<Route['response']>;
export type RouteBody<Route extends RouteDefinition> = z.input<Route['body']>;
export type RouteQuery<Route extends RouteDefinition> = z.input<Route['query']>;

const emptySchema = z.object({});
export type EmptySchema = typeof emptySchema;

/** Defines a route once for the server, the API client and the tests. An omitted schema is `{}`. */
export function defineRoute<
  Params extends z.ZodType = EmptySchema,
  Query extends z.ZodType = EmptySchema,
  Body extends z.ZodType = EmptySchema,
  Response extends z.ZodType = EmptySchema,
>(
  route: RouteMetadata & { params?: Params; query?: Query; body?: Body; response?: Response },
): RouteDefinition<Params, Query, Body, Response>;
export function defineRoute(route: RouteMetadata): RouteDefinition {
  return { params: emptySchema, query: emptySchema, body: emptySchema, response: emptySchema, ...route };
}
