import { z } from 'zod';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import { createPageSchema, idSchema, pageQuerySchema } from './schemas';

const requesterSchema = z.object({
  fullName: z.string(),
  role: z.enum(USER_ROLES),
  email: z.string().nullable(),
});
export type Requester = z.output<typeof requesterSchema>;

const deletionRequestSchema = z.object({
  id: z.string(),
  status: z.enum(['open', 'done']),
  createdAt: z.string(),
  completedAt: z.string().nullable(),
  userId: z.string().nullable(),
  user: requesterSchema.nullable().describe('null when the request is done'),
});
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

export const deletionRoutes = {
  createRequest: defineRoute({
    method: 'POST',
    path: '/deletion-requests',
    summary: "Ask the admin to erase the signed-in user; a repeat returns the user's open request",
    access: USER_ROLES,
    response: deletionRequestSchema,
  }),
  getOwnRequest: defineRoute({
    method: 'GET',
    path: '/me/deletion-request',
    summary: "Get the signed-in user's open deletion request",
    access: USER_ROLES,
    response: z.object({ request: deletionRequestSchema.nullable() }),
  }),
  withdrawOwnRequest: defineRoute({
    method: 'DELETE',
    path: '/me/deletion-request',
    summary: "Withdraw the signed-in user's open deletion request",
    access: USER_ROLES,
  }),
  listRequests: defineRoute({
    method: 'GET',
    path: '/deletion-requests',
    summary: 'List the open deletion requests, oldest first, then the completed ones',
    access: ['admin'],
    query: pageQuerySchema,
    response: createPageSchema(deletionRequestSchema),
  }),
  completeRequest: defineRoute({
    method: 'POST',
    path: '/deletion-requests/:requestId/complete',
    summary: "Erase the request's user and all of their personal rows",
    access: ['admin'],
    params: z.object({ requestId: idSchema }),
  }),
};
