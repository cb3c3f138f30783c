import { z } from 'zod';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import { createPageSchema, createTextSchema, idSchema, MAX_NAME_LENGTH, pageQuerySchema } from './schemas';

/** A `pending` user has not activated the account yet. */
export const USER_STATUSES = ['active', 'pending', 'deactivated'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export const peopleErrorStatuses = {} as const;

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
});
export type UserSummary = z.output<typeof userSummarySchema>;

const userFilterSchema = z
  .object({
    search: createTextSchema(MAX_NAME_LENGTH, 0),
    role: z.enum(USER_ROLES),
    classId: idSchema.describe("Matches the class's students, their parents and its teachers"),
    status: z.enum(USER_STATUSES).describe('When omitted, every user who is not deactivated'),
  })
  .partial();
export type UserFilter = z.output<typeof userFilterSchema>;

export const userRoutes = {
  listUsers: defineRoute({
    method: 'GET',
    path: '/users',
    summary: 'Search users by name, student number or e-mail address, in Turkish alphabetical order',
    access: ['admin'],
    query: pageQuerySchema.extend(userFilterSchema.shape),
    response: createPageSchema(userSummarySchema),
  }),
  listTeachers: defineRoute({
    method: 'GET',
    path: '/teachers',
    summary: 'List all teachers who are not deactivated',
    access: ['admin'],
    response: createPageSchema(teacherSchema),
  }),
};
