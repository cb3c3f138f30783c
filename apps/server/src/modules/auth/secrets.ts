import { createHmac } from 'node:crypto';
import type { Database } from '../../db/pools';
import type { Dependencies } from '../../dependencies';

/** The context of operations that run before a user is known, with the owner's privileges. */
export interface AuthContext {
  db: Database;
  tokenSecret: string;
  now: Date;
}

export function createAuthContext({ pools, tokenSecret, clock }: Dependencies): AuthContext {
  return { db: pools.ownerDb, tokenSecret, now: clock.getCurrentTime() };
}

/** A keyed hash: a database dump alone does not allow testing guesses of a short code. */
export function hashSecret(tokenSecret: string, value: string): string {
  return createHmac('sha256', tokenSecret).update(value).digest('base64url');
}
