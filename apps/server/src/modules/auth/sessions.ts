import { randomBytes, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { eq, inArray } from 'drizzle-orm';
import { refreshTokens, sessions } from '../../db/schema/auth';
import { users } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';
import { hashSecret, type AuthContext } from './secrets';

const SESSION_IDLE_DAYS = 90;

export interface IssuedSession {
  userId: string;
  sessionId: string;
  refreshToken: string;
}

async function issueRefreshToken(
  { db, tokenSecret }: AuthContext,
  sessionId: string,
  predecessorHash: string | null,
): Promise<string> {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insert(refreshTokens)
    .values({ tokenHash: hashSecret(tokenSecret, refreshToken), sessionId, predecessorHash });
  return refreshToken;
}

export async function startSession(context: AuthContext, userId: string): Promise<IssuedSession> {
  const sessionId = randomUUID();
  await context.db
    .insert(sessions)
    .values({ id: sessionId, userId, expiresAt: addDays(context.now, SESSION_IDLE_DAYS) });
  return { userId, sessionId, refreshToken: await issueRefreshToken(context, sessionId, null) };
}

export async function endSession({ db, tokenSecret }: AuthContext, refreshToken: string): Promise<void> {
  const sessionIds = db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashSecret(tokenSecret, refreshToken)));
  await db.delete(sessions).where(inArray(sessions.id, sessionIds));
}

async function rotateRefreshToken(context: AuthContext, tokenHash: string): Promise<IssuedSession | null> {
  const { db, now } = context;
  const [row] = await db
    .select({
      session: sessions,
      predecessorHash: refreshTokens.predecessorHash,
      deactivatedAt: users.deactivatedAt,
    })
    .from(refreshTokens)
    .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(refreshTokens.tokenHash, tokenHash))
    .for('update', { of: sessions });
  if (!row || row.deactivatedAt || row.session.expiresAt <= now) return null;

  const { id: sessionId, userId, lastUsedTokenHash } = row.session;
  const isRetry = tokenHash === lastUsedTokenHash;
  const isSuccessor = row.predecessorHash === lastUsedTokenHash;
  if (!isRetry && !isSuccessor) return null;

  await db
    .update(sessions)
    .set({ lastUsedTokenHash: tokenHash, expiresAt: addDays(now, SESSION_IDLE_DAYS) })
    .where(eq(sessions.id, sessionId));
  return { userId, sessionId, refreshToken: await issueRefreshToken(context, sessionId, tokenHash) };
}

/**
 * A token stays valid until its successor is first used, so a lost response can be retried.
 * A later use shows that the token was copied, and ends the session.
 */
export async function refreshSession(context: AuthContext, refreshToken: string): Promise<IssuedSession> {
  const tokenHash = hashSecret(context.tokenSecret, refreshToken);
  const session = await context.db.transaction((db) => rotateRefreshToken({ ...context, db }, tokenHash));
  if (session) return session;
  await endSession(context, refreshToken);
  throw new ApiError('invalid_refresh_token', 'refreshToken is unknown, expired or superseded');
}
