import { z } from 'zod';
import { EXAM_TRACKS, LOCALES, STUDY_FIELDS } from '../domain/curriculum';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import { createTextSchema, emailSchema, storableStringSchema } from './schemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const authErrorStatuses = {
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  invalid_code: 400,
  code_expired: 400,
  invite_email_mismatch: 400,
  email_taken: 409,
  too_many_attempts: 429,
} as const;

export const passwordSchema = storableStringSchema.min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = storableStringSchema.min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const accountCodeSchema = createTextSchema(40);

const studentProfileSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  classId: z.string().nullable(),
  className: z.string().nullable(),
  examTrack: z.enum(EXAM_TRACKS).nullable(),
  studyField: z.enum(STUDY_FIELDS).nullable(),
});
export type StudentProfile = z.output<typeof studentProfileSchema>;

export const profileSchema = studentProfileSchema.extend({
  institutionId: z.string(),
  institutionName: z.string(),
  role: z.enum(USER_ROLES),
  isGuidance: z.boolean(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  locale: z.enum(LOCALES),
  notificationsEnabled: z.boolean(),
  childIds: z.array(z.string()),
  children: z.array(studentProfileSchema),
});
export type Profile = z.output<typeof profileSchema>;

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPairSchema>;

export const sessionSchema = tokenPairSchema.extend({ user: profileSchema });
export type Session = z.output<typeof sessionSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: storableStringSchema.min(1).max(200) });

export const authRoutes = {
  login: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with an e-mail address and a password',
    access: 'public',
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: sessionSchema,
  }),
  activate: defineRoute({
    method: 'POST',
    path: '/auth/activate',
    summary: 'Set the first password with an invite code, and sign in',
    access: 'public',
    body: z.object({ inviteCode: accountCodeSchema, email: emailSchema, password: newPasswordSchema }),
    response: sessionSchema,
  }),
  refresh: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new token pair',
    access: 'public',
    body: refreshTokenBodySchema,
    response: sessionSchema,
  }),
  logout: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session of a refresh token',
    access: 'public',
    body: refreshTokenBodySchema,
  }),
  getProfile: defineRoute({
    method: 'GET',
    path: '/me',
    summary: "Get the signed-in user's profile",
    access: USER_ROLES,
    response: profileSchema,
  }),
};
