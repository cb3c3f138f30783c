import { isAxiosError } from 'axios';
import { errorBodySchema, type ErrorCode } from '@netrota/core/api/errors';

export type RequestErrorCode = ErrorCode | 'connection_needed' | 'timeout';

export class RequestError extends Error {
  constructor(
    /** A `RequestErrorCode`, or a code that a newer server added. */
    readonly code: string,
    /** `null` when no response arrived. */
    readonly status: number | null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`request failed with code ${code} and status ${status}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.some((code) => code === error.code);
}

// A proxy answers with these when it cannot reach the API.
const GATEWAY_STATUSES = [502, 503, 504];

// For a response without a JSON error body: a file download, or a proxy's own refusal.
const CODES_BY_STATUS: Record<number, RequestErrorCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
};

export function convertHttpError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT') return new RequestError('timeout', null);
  const { response } = error;
  if (!response || GATEWAY_STATUSES.includes(response.status))
    return new RequestError('connection_needed', null);
  const body = errorBodySchema.safeParse(response.data).data;
  return new RequestError(
    body?.code ?? CODES_BY_STATUS[response.status] ?? 'internal_error',
    response.status,
    body?.details,
  );
}
