import type { FastifyInstance } from 'fastify';
import { accountRoutes } from '@netrota/core/api/account';
import { deletionRoutes } from '@netrota/core/api/accountDeletion';
import { registerDownloadRoute } from '../../http/registerDownloadRoute';
import { addRoute, parseResponse, registerPublicRoute, registerRoute } from '../../http/registerRoute';
import { parseRouteInput } from '../../http/routeContext';
import { getProfile } from '../auth/queries';
import { createAuthContext } from '../auth/secrets';
import { createSessionResponse } from '../auth/sessionResponse';
import { startSession } from '../auth/sessions';
import { countAttempt, runThrottled } from '../auth/throttle';
import { APP_LINK_PAGE_HEADERS, renderAppLinkPage } from './appLinkPage';
import { completeDeletionRequest } from './completeDeletionRequest';
import {
  createDeletionRequest,
  findOwnDeletionRequest,
  listDeletionRequests,
  withdrawDeletionRequest,
} from './deletionRequests';
import { exportUserData } from './exportUserData';
import { changePassword, requestPasswordReset, resetPassword } from './passwordChanges';
import { updateOwnPreferences } from './queries';

function registerResetRoutes(app: FastifyInstance): void {
  registerPublicRoute(app, accountRoutes.requestPasswordReset, async ({ body: { email } }) => {
    const context = createAuthContext(app.dependencies);
    await countAttempt(context, `reset-request:${email}`);
    await requestPasswordReset(context.db, email);
  });

  addRoute(app, accountRoutes.resetPassword, async (request) => {
    const { body } = parseRouteInput(accountRoutes.resetPassword, request);
    const context = createAuthContext(app.dependencies);
    // A guessed code names no account, so its attempts are counted by IP address.
    const userId = await runThrottled(context, `reset:${request.ip}`, () => resetPassword(context, body));
    const session = await createSessionResponse(app, await startSession(context, userId));
    return parseResponse(accountRoutes.resetPassword, session);
  });

  addRoute(app, accountRoutes.getAppLinkPage, async (request, reply) => {
    const { params } = parseRouteInput(accountRoutes.getAppLinkPage, request);
    return reply.headers(APP_LINK_PAGE_HEADERS).send(renderAppLinkPage(params.action));
  });
}

function registerSettingsRoutes(app: FastifyInstance): void {
  registerRoute(app, accountRoutes.updatePreferences, async ({ db, user }, { body }) => {
    await updateOwnPreferences(db, body);
    return getProfile(db, user.id);
  });

  registerRoute(app, accountRoutes.changePassword, ({ user }, { body }) => {
    const context = createAuthContext(app.dependencies);
    return runThrottled(context, `change-password:${user.id}`, () => changePassword(context, user, body));
  });

  registerDownloadRoute(app, accountRoutes.exportData, async (runTransaction) => {
    const userData = await runTransaction(exportUserData);
    return { fileName: 'netrota.json', content: Buffer.from(JSON.stringify(userData, null, 2)) };
  });
}

function registerDeletionRoutes(app: FastifyInstance): void {
  registerRoute(app, deletionRoutes.createRequest, createDeletionRequest);

  registerRoute(app, deletionRoutes.getOwnRequest, async (transaction) => ({
    request: await findOwnDeletionRequest(transaction),
  }));

  registerRoute(app, deletionRoutes.withdrawOwnRequest, withdrawDeletionRequest);

  registerRoute(app, deletionRoutes.listRequests, (transaction, { query }) =>
    listDeletionRequests(transaction, query),
  );

  registerRoute(app, deletionRoutes.completeRequest, ({ db }, { params }) =>
    completeDeletionRequest(db, params.requestId),
  );
}

export function registerAccountRoutes(app: FastifyInstance): void {
  registerResetRoutes(app);
  registerSettingsRoutes(app);
  registerDeletionRoutes(app);
}
