import { accountRoutes } from '@netrota/core/api/account';
import { deletionRoutes } from '@netrota/core/api/accountDeletion';
import { TEST_PASSWORD } from '../../../../../dev/testLogins';
import { deletionRequests } from '../../../src/db/schema/deletionRequests';
import { ADMINS, SIGNED_IN_USERS } from '../support/callers';
import { defineExample } from '../support/example';

export const accountExamples = [
  defineExample(accountRoutes.requestPasswordReset, ['anonymous'], async ({ createUser }) => ({
    body: { email: (await createUser()).email },
  })),
  defineExample(accountRoutes.resetPassword, ['anonymous'], async ({ createUser, sendSetupRequest }) => {
    const { id } = await createUser();
    const { code } = await sendSetupRequest('admin', 'POST', `/users/${id}/codes`, { purpose: 'reset' });
    return { body: { code, password: TEST_PASSWORD } };
  }),
  defineExample(accountRoutes.getAppLinkPage, ['anonymous'], () => ({ params: { action: 'activate' } })),
  defineExample(accountRoutes.updatePreferences, SIGNED_IN_USERS, () => ({ body: { locale: 'tr' } })),
  defineExample(accountRoutes.changePassword, SIGNED_IN_USERS, () => ({
    body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
  })),
  defineExample(accountRoutes.exportData, SIGNED_IN_USERS),

  defineExample(deletionRoutes.createRequest, SIGNED_IN_USERS),
  defineExample(deletionRoutes.getOwnRequest, SIGNED_IN_USERS),
  defineExample(deletionRoutes.listRequests, ADMINS),
  defineExample(deletionRoutes.withdrawOwnRequest, SIGNED_IN_USERS),
  defineExample(deletionRoutes.completeRequest, ['admin'], async ({ db, now, createUser }) => {
    const { id: userId, institutionId } = await createUser();
    const [request] = await db
      .insert(deletionRequests)
      .values({ institutionId, userId, createdAt: now })
      .returning();
    return { params: { requestId: request.id } };
  }),
];
