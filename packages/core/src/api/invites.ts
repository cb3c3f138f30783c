import { z } from 'zod';
import { userParamsSchema, userSummarySchema } from './people';
import { defineRoute } from './route';
import { createPageSchema } from './schemas';

const inviteSummarySchema = z.object({
  activeCount: z.number(),
  withEmailCount: z.number().describe('Pending users who have an e-mail address'),
  withoutEmailCount: z.number().describe('Pending users who have none'),
  failedMailCount: z.number().describe('Pending users whose last invite mail could not be delivered'),
});
export type InviteSummary = z.output<typeof inviteSummarySchema>;

const inviteRecipientSchema = userSummarySchema.extend({ invitedAt: z.string().nullable() });
export type InviteRecipient = z.output<typeof inviteRecipientSchema>;

const codePurposeSchema = z.enum(['invite', 'reset']);
export type CodePurpose = z.output<typeof codePurposeSchema>;

const sharedCodeSchema = z.object({
  code: z.string(),
  expiresAt: z.string(),
  message: z.string().describe("The text to share, in the recipient's language"),
});
export type SharedCode = z.output<typeof sharedCodeSchema>;

export const inviteRoutes = {
  getInviteSummary: defineRoute({
    method: 'GET',
    path: '/invites/summary',
    summary: 'Count the users who have and have not activated their accounts',
    access: ['admin'],
    response: inviteSummarySchema,
  }),
  listRecipientsWithoutEmail: defineRoute({
    method: 'GET',
    path: '/invites/recipients-without-email',
    summary: 'List all pending users without an e-mail address, those never invited first',
    access: ['admin'],
    response: createPageSchema(inviteRecipientSchema),
  }),
  mailAllInvites: defineRoute({
    method: 'POST',
    path: '/invites/mails',
    summary: 'Queue an invite mail to every pending user who has an e-mail address',
    access: ['admin'],
  }),
  mailInvite: defineRoute({
    method: 'POST',
    path: '/users/:userId/invite-mail',
    summary: 'Queue an invite mail to one pending user',
    access: ['admin'],
    params: userParamsSchema,
  }),
  issueCode: defineRoute({
    method: 'POST',
    path: '/users/:userId/codes',
    summary: "Issue an invite or reset code to hand over; it replaces the user's earlier code",
    access: ['admin'],
    params: userParamsSchema,
    body: z.object({ purpose: codePurposeSchema }),
    response: sharedCodeSchema,
  }),
};
