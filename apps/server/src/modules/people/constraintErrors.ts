import pg from 'pg';
import type { ErrorCode } from '@netrota/core/api/errors';
import { unwrapQueryError } from '../../db/databaseErrors';
import { ApiError } from '../../http/ApiError';

/** The SQLSTATE of any violated foreign key. */
export const FOREIGN_KEY_VIOLATION = '23503';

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
