import type { FastifyError, FastifyInstance } from 'fastify';
import pg from 'pg';
import { ERROR_STATUSES, type ErrorBody, type ErrorCode } from '@netrota/core/api/errors';
import { unwrapQueryError } from '../db/databaseErrors';
import { ApiError } from '../http/ApiError';

const CODES_BY_SQLSTATE: Record<string, ErrorCode> = {
  '22P02': 'invalid_input',
  '23503': 'invalid_reference',
  '23505': 'conflict',
  '23514': 'invalid_input',
  '42501': 'forbidden',
};

const CODES_BY_STATUS: Record<number, ErrorCode> = { 413: 'too_large', 429: 'rate_limited' };

function convertToApiError(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    const code = CODES_BY_SQLSTATE[cause.code ?? ''];
    return code
      ? new ApiError(code, `the database refused the statement: ${cause.constraint ?? cause.code}`)
      : null;
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(CODES_BY_STATUS[error.statusCode] ?? 'invalid_input', error.message);
  }
  return null;
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route matches the path`);
  });

  app.setErrorHandler((error: FastifyError, request, reply): ErrorBody => {
    const apiError = convertToApiError(error);
    if (!apiError) request.log.error({ err: unwrapQueryError(error) }, 'request failed');
    const { code, message, details } = apiError ?? new ApiError('internal_error', 'unexpected server error');
    reply.status(ERROR_STATUSES[code]);
    return { code, message, details };
  });
}
