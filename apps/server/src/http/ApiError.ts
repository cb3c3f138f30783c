import type { ErrorCode } from '@netrota/core/api/errors';

/** An expected failure. The error handler sends it with the status that `ERROR_STATUSES` gives its code. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}
