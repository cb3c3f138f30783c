import { authRoutes } from '@netrota/core/api/auth';
import { TEST_LOGINS, TEST_PASSWORD } from '../../../../../dev/testLogins';
import { SIGNED_IN_USERS } from '../support/callers';
import { defineExample } from '../support/example';
import type { ExampleContext } from '../support/exampleContext';

const CREDENTIALS = { email: TEST_LOGINS.yksStudent.email, password: TEST_PASSWORD };

async function createRefreshTokenInput({ sendSetupRequest }: ExampleContext) {
  const { refreshToken } = await sendSetupRequest('anonymous', 'POST', '/auth/login', CREDENTIALS);
  return { body: { refreshToken } };
}

export const authExamples = [
  defineExample(authRoutes.login, ['anonymous'], () => ({ body: CREDENTIALS })),
  defineExample(authRoutes.activate, ['anonymous'], async ({ sendSetupRequest }) => {
    const user = { role: 'teacher', fullName: 'Ece Korkmaz' };
    const { id, inviteCode } = await sendSetupRequest('admin', 'POST', '/users', user);
    return { body: { inviteCode, email: `${id}@example.com`, password: TEST_PASSWORD } };
  }),
  defineExample(authRoutes.refresh, ['anonymous'], createRefreshTokenInput),
  defineExample(authRoutes.logout, ['anonymous'], createRefreshTokenInput),
  defineExample(authRoutes.getProfile, SIGNED_IN_USERS),
];
