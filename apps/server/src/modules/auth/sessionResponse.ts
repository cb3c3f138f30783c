import type { FastifyInstance } from 'fastify';
import type { Session } from '@netrota/core/api/auth';
import { getProfile } from './queries';
import type { IssuedSession } from './sessions';

export async function createSessionResponse(
  app: FastifyInstance,
  { userId, sessionId, refreshToken }: IssuedSession,
): Promise<Session> {
  const user = await getProfile(app.dependencies.pools.ownerDb, userId);
  return { accessToken: app.jwt.sign({ userId, sessionId }), refreshToken, user };
}
