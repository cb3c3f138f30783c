import { z } from 'zod';
import {
  newUserSchema,
  selectedUserIdsSchema,
  teacherSchema,
  userDetailSchema,
  userFieldsSchema,
  userFilterSchema,
  userParamsSchema,
  userSummarySchema,
} from './people';
import { defineRoute } from './route';
import { createdSchema, createPageSchema, idSchema, pageQuerySchema } from './schemas';

const linkParamsSchema = z.object({ parentId: idSchema, studentId: idSchema });

export const userRoutes = {
  listUsers: defineRoute({
    method: 'GET',
    path: '/users',
    summary: 'Search users by name, student number, e-mail address or phone, in Turkish alphabetical order',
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
  createUser: defineRoute({
    method: 'POST',
    path: '/users',
    summary: 'Create a user and issue an invite code',
    access: ['admin'],
    body: newUserSchema,
    response: createdSchema.extend({ inviteCode: z.string() }),
  }),
  getUser: defineRoute({
    method: 'GET',
    path: '/users/:userId',
    summary: 'Get a user with their links, classes and last invite',
    access: ['admin'],
    params: userParamsSchema,
    response: userDetailSchema,
  }),
  updateUser: defineRoute({
    method: 'PATCH',
    path: '/users/:userId',
    summary: 'Edit a user',
    access: ['admin'],
    params: userParamsSchema,
    body: userFieldsSchema.partial(),
  }),
  deactivateUsers: defineRoute({
    method: 'POST',
    path: '/users/deactivate',
    summary: 'Deactivate users and end their sessions',
    access: ['admin'],
    body: z.object({ userIds: selectedUserIdsSchema }),
  }),
  reactivateUser: defineRoute({
    method: 'POST',
    path: '/users/:userId/reactivate',
    summary: 'Undo a deactivation',
    access: ['admin'],
    params: userParamsSchema,
  }),
  linkChild: defineRoute({
    method: 'PUT',
    path: '/parents/:parentId/children/:studentId',
    summary: 'Link a parent and a student',
    access: ['admin'],
    params: linkParamsSchema,
  }),
  unlinkChild: defineRoute({
    method: 'DELETE',
    path: '/parents/:parentId/children/:studentId',
    summary: 'Unlink a parent and a student',
    access: ['admin'],
    params: linkParamsSchema,
  }),
};
