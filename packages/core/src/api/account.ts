import { z } from 'zod';
import { APP_LINK_ACTIONS } from '../domain/appLinks';
import { USER_ROLES } from '../domain/users';
import { accountCodeSchema, newPasswordSchema, passwordSchema, profileSchema, sessionSchema } from './auth';
import { defineRoute } from './route';
import { emailSchema } from './schemas';

export const accountErrorStatuses = { wrong_password: 400 } as const;

export const accountSummarySchema = z.object({ openDeletionRequestCount: z.number().default(0) });
export type AccountSummary = z.output<typeof accountSummarySchema>;

const preferenceChangesSchema = profileSchema.pick({ locale: true, notificationsEnabled: true }).partial();
export type PreferenceChanges = z.output<typeof preferenceChangesSchema>;

const passwordResetSchema = z.object({ code: accountCodeSchema, password: newPasswordSchema });
export type PasswordReset = z.output<typeof passwordResetSchema>;

const passwordChangeSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const accountRoutes = {
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a reset link and code; the response is the same for an unknown address',
    access: 'public',
    body: z.object({ email: emailSchema }),
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: "Set a new password with a reset code, end the user's sessions and sign in",
    access: 'public',
    body: passwordResetSchema,
    response: sessionSchema,
  }),
  getAppLinkPage: defineRoute({
    method: 'GET',
    path: '/open/:action',
    summary: 'Get the page that opens the app with the code in the URL fragment',
    access: 'public',
    params: z.object({ action: z.enum(APP_LINK_ACTIONS) }),
    fileMimeType: 'text/html',
  }),
  updatePreferences: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: "Change the signed-in user's language or notification toggle",
    access: USER_ROLES,
    body: preferenceChangesSchema,
    response: profileSchema,
  }),
  changePassword: defineRoute({
    method: 'PUT',
    path: '/me/password',
    summary: "Change the password and end the user's other sessions",
    access: USER_ROLES,
    body: passwordChangeSchema,
  }),
  exportData: defineRoute({
    method: 'GET',
    path: '/me/export',
    summary: "Download the signed-in user's personal data",
    access: USER_ROLES,
    fileMimeType: 'application/json',
  }),
};
