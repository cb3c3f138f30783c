import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import type { ErrorCode } from '@netrota/core/api/errors';
import { ApiError } from '../http/ApiError';

/** The SQLSTATE of any violated foreign key. */
export const FOREIGN_KEY_VIOLATION = '23503';

/** Drizzle's wrapper holds the bound parameters in its message, so only its cause may be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraintName;
}

/**
 * Returns a `catch` handler that throws the API error for a violated constraint. Each key of
 * `errorCodes` is a constraint name or a SQLSTATE; any other error is rethrown.
 */
export function mapConstraintErrors(errorCodes: Record<string, ErrorCode>): (error: unknown) => never {
  return (error) => {
    const cause = unwrapQueryError(error);
    if (!(cause instanceof pg.DatabaseError)) throw error;
    const { constraint = '', code: sqlState = '' } = cause;
    const errorCode = errorCodes[constraint] ?? errorCodes[sqlState];
    throw errorCode ? new ApiError(errorCode, `the statement violates constraint ${constraint}`) : error;
  };
}
