import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { ERROR_STATUSES, type ErrorBody, type ErrorCode } from '@netrota/core/api/errors';
import { unwrapQueryError } from '../db/databaseErrors';
import { ApiError } from '../http/ApiError';

const CODES_BY_SQLSTATE: Record<string, ErrorCode> = {
  '22003': 'invalid_input', // numeric_value_out_of_range
  '22008': 'invalid_input', // datetime_field_overflow
  '22021': 'invalid_input', // character_not_in_repertoire
  '22P02': 'invalid_input', // invalid_text_representation
  '22P05': 'invalid_input', // untranslatable_character
  '23503': 'invalid_reference', // foreign_key_violation
  '23505': 'conflict', // unique_violation
  '23514': 'invalid_input', // check_violation
  '42501': 'forbidden', // insufficient_privilege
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

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertToApiError(error);
  if (!apiError) request.log.error({ err: unwrapQueryError(error) }, 'request failed');
  const { code, message, details } = apiError ?? new ApiError('internal_error', 'unexpected server error');
  const body: ErrorBody = { code, message, details };
  void reply.status(ERROR_STATUSES[code]).send(body);
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route matches the path`);
  });
  app.setErrorHandler(sendError);
}
