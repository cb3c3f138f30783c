import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { RouteDefinition } from '@netrota/core/api/route';
import { MAX_UPLOAD_BYTES } from '@netrota/core/api/schemas';
import { ApiError } from './ApiError';
import { addRoute, parseResponse, type HandlerResult } from './registerRoute';
import {
  createTransactionRunner,
  parseRouteInput,
  type RouteInput,
  type TransactionRunner,
} from './routeContext';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

async function readParts(request: FastifyRequest): Promise<{ file?: UploadedFile; options?: unknown }> {
  const parts: { file?: UploadedFile; options?: unknown } = {};
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') parts.file = { name: part.filename, bytes: await part.toBuffer() };
      else if (part.fieldname === 'options') parts.options = JSON.parse(String(part.value));
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('too_large', `file must be at most ${MAX_UPLOAD_BYTES} bytes`);
    }
    throw new ApiError(
      'invalid_input',
      'body must be multipart, with one "file" and optional JSON in "options"',
    );
  }
  return parts;
}

/** Registers a multipart route. Its handler starts its own transactions, so parsing holds no connection. */
export function registerUploadRoute<Route extends RouteDefinition>(
  app: FastifyInstance,
  route: Route,
  handleRequest: (
    runTransaction: TransactionRunner,
    input: RouteInput<Route> & { file: UploadedFile },
  ) => HandlerResult<Route>,
): void {
  addRoute(app, route, async (request) => {
    const runTransaction = createTransactionRunner(request, route);
    // An empty transaction checks the session and the role before the body is read.
    await runTransaction(() => Promise.resolve());
    const { file, options } = await readParts(request);
    if (!file) throw new ApiError('invalid_input', 'multipart field "file" is required');
    const input = parseRouteInput(route, { params: request.params, query: request.query, body: options });
    return parseResponse(route, await handleRequest(runTransaction, { ...input, file }));
  });
}
