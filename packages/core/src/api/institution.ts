import { z } from 'zod';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';

export const institutionErrorStatuses = {} as const;

export const institutionSummarySchema = z.object({});
export type InstitutionSummary = z.output<typeof institutionSummarySchema>;

const termSchema = z.object({ id: z.string(), name: z.string(), startDate: z.string(), endDate: z.string() });
export type Term = z.output<typeof termSchema>;

const institutionSchema = z.object({
  id: z.string(),
  name: z.string(),
  messagingAllowed: z.boolean(),
  whatsappAllowed: z.boolean(),
  attendanceApprovalRequired: z.boolean(),
  terms: z.array(termSchema).describe('Oldest first'),
});
export type Institution = z.output<typeof institutionSchema>;

export const institutionRoutes = {
  getInstitution: defineRoute({
    method: 'GET',
    path: '/institution',
    summary: "Get the user's institution with its switches and terms",
    access: USER_ROLES,
    response: institutionSchema,
  }),
};
