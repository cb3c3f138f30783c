import { z } from 'zod';
import { EXAM_TRACKS, LOCALES, STUDY_FIELDS } from '../domain/curriculum';
import { USER_ROLES } from '../domain/users';
import {
  clientIdSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
} from './schemas';

const MAX_SELECTED_USER_COUNT = 2000;
const MAX_CHILD_COUNT = 20;
const MAX_PHONE_LENGTH = 30;
const MAX_STUDENT_NUMBER_LENGTH = 20;

/** A `pending` user has not activated the account yet. */
export const USER_STATUSES = ['active', 'pending', 'deactivated'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export const INVITE_STATUSES = ['mail_queued', 'mail_sent', 'mail_failed', 'code_issued'] as const;

export const peopleErrorStatuses = {
  invalid_phone: 400,
  email_required: 400,
  unknown_class: 400,
  invalid_parent_link: 400,
  invalid_class_teacher: 400,
  student_number_taken: 409,
  last_admin: 409,
  class_name_taken: 409,
  class_not_empty: 409,
  teacher_has_lessons: 409,
  user_already_activated: 409,
  user_not_activated: 409,
  user_deactivated: 409,
  user_has_no_email: 409,
} as const;

export const userParamsSchema = z.object({ userId: idSchema });
export const selectedUserIdsSchema = z.array(idSchema).min(1).max(MAX_SELECTED_USER_COUNT);

/** The server ignores a field that does not apply to the user's role. */
export const userFieldsSchema = z.object({
  fullName: nameSchema,
  email: emailSchema.nullable(),
  phone: createTextSchema(MAX_PHONE_LENGTH, 0).nullable(),
  locale: z.enum(LOCALES),
  isGuidance: z.boolean(),
  classId: idSchema.nullable(),
  studentNumber: createTextSchema(MAX_STUDENT_NUMBER_LENGTH, 0).nullable(),
  examTrack: z.enum(EXAM_TRACKS).nullable().describe("Defaults to the class's track"),
  studyField: z.enum(STUDY_FIELDS).nullable().describe('Ignored unless the track is YKS'),
});
export type UserFields = z.output<typeof userFieldsSchema>;

export const newUserSchema = userFieldsSchema.partial().extend({
  id: clientIdSchema,
  role: z.enum(USER_ROLES),
  fullName: nameSchema,
  childIds: z.array(idSchema).max(MAX_CHILD_COUNT).optional(),
});
export type NewUser = z.output<typeof newUserSchema>;

export const userFilterSchema = z
  .object({
    search: createTextSchema(MAX_NAME_LENGTH, 0),
    role: z.enum(USER_ROLES),
    classId: idSchema.describe("Matches the class's students, their parents and its teachers"),
    status: z.enum(USER_STATUSES).describe('When omitted, every user who is not deactivated'),
  })
  .partial();
export type UserFilter = z.output<typeof userFilterSchema>;

export const teacherSchema = z.object({ id: z.string(), fullName: z.string(), isGuidance: z.boolean() });
export type Teacher = z.output<typeof teacherSchema>;

export const userSummarySchema = teacherSchema.extend({
  role: z.enum(USER_ROLES),
  status: z.enum(USER_STATUSES),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  classId: z.string().nullable(),
  className: z.string().nullable(),
  studentNumber: z.string().nullable(),
  childNames: z.array(z.string()),
});
export type UserSummary = z.output<typeof userSummarySchema>;

export const userDetailSchema = userSummarySchema.extend({
  ...userFieldsSchema.pick({ locale: true, examTrack: true, studyField: true }).shape,
  invite: z.object({ status: z.enum(INVITE_STATUSES), invitedAt: z.string() }).nullable(),
  linkedUsers: z.array(userSummarySchema).describe("A parent's children, or a student's parents"),
  taughtClasses: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type UserDetail = z.output<typeof userDetailSchema>;
