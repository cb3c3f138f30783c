import { readdir, writeFile } from 'node:fs/promises';
import fastifySwagger from '@fastify/swagger';
import Fastify, { type FastifySchema } from 'fastify';
import { z } from 'zod';
import { ERROR_STATUSES, errorBodySchema } from '@netrota/core/api/errors';
import type { RouteDefinition } from '@netrota/core/api/route';
import manifest from '../package.json';

const API_DIRECTORY = new URL('../packages/core/src/api/', import.meta.url);
const OUTPUT_FILE = new URL('../docs/openapi.json', import.meta.url);
const ROUTE_GROUP_SUFFIX = 'Routes';
const FILE_SCHEMA = { type: 'string', format: 'binary' };

type RouteGroup = Record<string, RouteDefinition>;

/** Each module of the API directory exports its definitions as `<area>Routes`. */
async function loadRouteGroups(): Promise<[string, RouteGroup][]> {
  const fileNames = (await readdir(API_DIRECTORY)).sort();
  const modules: Record<string, RouteGroup>[] = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, API_DIRECTORY).href)),
  );
  return modules.flatMap(Object.entries<RouteGroup>).filter(([name]) => name.endsWith(ROUTE_GROUP_SUFFIX));
}

function convertSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  return z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    // zod spells out each standard format as a long pattern.
    override: ({ jsonSchema }) => {
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  });
}

function describeBody(route: RouteDefinition): FastifySchema {
  const body = convertSchema(route.body, 'input');
  const isEmpty = route.body instanceof z.ZodObject && Object.keys(route.body.shape).length === 0;
  if (!route.isUpload) return isEmpty ? {} : { body };
  return {
    consumes: ['multipart/form-data'],
    body: { type: 'object', required: ['file'], properties: { file: FILE_SCHEMA, options: body } },
  };
}

function describeRoute(route: RouteDefinition): FastifySchema {
  const content = route.fileMimeType
    ? { [route.fileMimeType]: { schema: FILE_SCHEMA } }
    : { 'application/json': { schema: convertSchema(route.response, 'output') } };
  return {
    summary: route.summary,
    ...(route.access === 'public' ? { security: [] } : { description: `Roles: ${route.access.join(', ')}.` }),
    params: convertSchema(route.params, 'input'),
    querystring: convertSchema(route.query, 'input'),
    ...describeBody(route),
    response: {
      200: { description: 'Success', content },
      default: { description: 'Failure', $ref: 'Error#' },
    },
  };
}

const app = Fastify();
await app.register(fastifySwagger, {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Netrota API', version: manifest.version },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    security: [{ accessToken: [] }],
  },
  refResolver: { buildLocalReference: (schema) => String(schema.$id) },
});
const errorSchema = errorBodySchema.extend({ code: z.enum(Object.keys(ERROR_STATUSES)) });
app.addSchema({ $id: 'Error', ...convertSchema(errorSchema, 'output') });

for (const [groupName, routes] of await loadRouteGroups()) {
  const tag = groupName.replace(ROUTE_GROUP_SUFFIX, '');
  for (const [routeName, route] of Object.entries(routes)) {
    const schema = { operationId: `${tag}.${routeName}`, tags: [tag], ...describeRoute(route) };
    app.route({ method: route.method, url: route.path, schema, handler: () => null });
  }
}

// No request is served, so the schemas need no validators.
app.setValidatorCompiler(() => () => true);
await app.ready();
await writeFile(OUTPUT_FILE, JSON.stringify(app.swagger()));
