import { sql } from 'drizzle-orm';
import pg from 'pg';
import { unwrapQueryError } from '../../../src/db/databaseErrors';
import { createDatabase, type Database } from '../../../src/db/pools';
import { runUserTransaction } from '../../../src/db/runUserTransaction';
import type { TestServer } from '../../support/testServer';
import { CALLER_NAMES, type CallerName } from './callers';
import type { ExampleContext } from './exampleContext';

const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';
const CONSTRAINT_VIOLATION_CLASS = '23';

/** Replaces each `:name` in `text` with the literal `keys[name]`. */
export function insertKeys(text: string, keys: Record<string, string>): string {
  return text.replaceAll(/:(\w+)/g, (_, name) => pg.escapeLiteral(keys[name]));
}

/** Runs and undoes `statement`. */
async function isStatementAllowed(db: Database, statement: string): Promise<boolean> {
  await db.execute(sql`savepoint probe`);
  try {
    return (await db.execute(sql.raw(statement))).rowCount > 0;
  } catch (error) {
    const { code } = unwrapQueryError(error);
    if (code === INSUFFICIENT_PRIVILEGE_SQLSTATE) return false;
    // PostgreSQL checks constraints only after the grants and policies have admitted the row.
    if (code.startsWith(CONSTRAINT_VIOLATION_CLASS)) return true;
    throw error;
  } finally {
    await db.execute(sql`rollback to savepoint probe`);
  }
}

/** Lists, in alphabetical order, the callers whose database role reads or writes a row with `statement`. */
export async function listAllowedCallers(
  server: TestServer,
  { accessTokens, now }: ExampleContext,
  statement: string,
) {
  const { requestPool } = server.dependencies.pools;

  function probeAsCaller(callerName: CallerName) {
    if (callerName === 'anonymous') {
      return createDatabase(requestPool).transaction((db) => isStatementAllowed(db, statement));
    }
    const { sessionId } = server.app.jwt.decode(accessTokens[callerName]);
    return runUserTransaction(requestPool, { sessionId, now }, ({ db }) => isStatementAllowed(db, statement));
  }

  const allowedCallers: CallerName[] = [];
  for (const callerName of CALLER_NAMES) {
    if (await probeAsCaller(callerName)) allowedCallers.push(callerName);
  }
  return allowedCallers.sort();
}
