import { runUserTransaction, type UserTransaction } from '../../src/db/runUserTransaction';
import type { AccessTokenClaims } from '../../src/plugins/authentication';
import type { TestUser } from './peopleFactories';
import type { TestServer } from './testServer';

/** Runs `operation` in a transaction with the database role and claims of `user`. */
export function runAsUser<Result>(
  server: TestServer,
  user: TestUser,
  operation: (transaction: UserTransaction) => Promise<Result>,
) {
  const { sessionId } = server.app.jwt.verify<AccessTokenClaims>(user.accessToken);
  const claims = { sessionId, now: server.clock.getCurrentTime() };
  return runUserTransaction(server.dependencies.pools.requestPool, claims, operation);
}
