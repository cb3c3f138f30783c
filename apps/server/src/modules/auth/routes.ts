import type { FastifyInstance } from 'fastify';
import { authRoutes } from '@netrota/core/api/auth';
import { registerPublicRoute, registerRoute } from '../../http/registerRoute';
import { activateAccount } from './activation';
import { verifyCredentials } from './passwords';
import { getProfile } from './queries';
import { createAuthContext } from './secrets';
import { createSessionResponse } from './sessionResponse';
import { endSession, refreshSession, startSession } from './sessions';
import { runThrottled } from './throttle';

export function registerAuthRoutes(app: FastifyInstance): void {
  registerPublicRoute(app, authRoutes.login, async ({ body: { email, password } }) => {
    const context = createAuthContext(app.dependencies);
    const userId = await runThrottled(context, `login:${email}`, () =>
      verifyCredentials(context.db, email, password),
    );
    return createSessionResponse(app, await startSession(context, userId));
  });

  registerPublicRoute(app, authRoutes.activate, async ({ body }) => {
    const context = createAuthContext(app.dependencies);
    const userId = await runThrottled(context, `activate:${body.email}`, () =>
      activateAccount(context, body),
    );
    return createSessionResponse(app, await startSession(context, userId));
  });

  registerPublicRoute(app, authRoutes.refresh, async ({ body }) =>
    createSessionResponse(app, await refreshSession(createAuthContext(app.dependencies), body.refreshToken)),
  );

  registerPublicRoute(app, authRoutes.logout, ({ body }) =>
    endSession(createAuthContext(app.dependencies), body.refreshToken),
  );

  registerRoute(app, authRoutes.getProfile, ({ db, user }) => getProfile(db, user.id));
}
