import { z } from 'zod';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import {
  clientIdSchema,
  createdSchema,
  createRuleOptions,
  dateSchema,
  idSchema,
  nameSchema,
} from './schemas';

export const institutionErrorStatuses = {
  term_overlap: 409,
  term_in_use: 409,
  topic_name_taken: 409,
  topic_in_use: 409,
} as const;

/** How far the institution's set-up is. */
export const institutionSummarySchema = z.object({
  firstClass: z.object({ id: z.string(), name: z.string() }).nullable(),
  hasStudents: z.boolean(),
  hasSchedule: z.boolean(),
  hasExams: z.boolean(),
});
export type InstitutionSummary = z.output<typeof institutionSummarySchema>;

const termSchema = z.object({ id: z.string(), name: z.string(), startDate: z.string(), endDate: z.string() });
export type Term = z.output<typeof termSchema>;

export const termFieldsSchema = z
  .object({ name: nameSchema, startDate: dateSchema, endDate: dateSchema })
  .refine(
    ({ startDate, endDate }) => startDate <= endDate,
    createRuleOptions('invalid_date_range', 'endDate'),
  );
export type TermFields = z.output<typeof termFieldsSchema>;

const termParamsSchema = z.object({ termId: idSchema });

export const institutionFieldsSchema = z.object({
  name: nameSchema,
  messagingAllowed: z.boolean(),
  whatsappAllowed: z.boolean(),
  attendanceApprovalRequired: z.boolean(),
});
export type InstitutionChanges = Partial<z.output<typeof institutionFieldsSchema>>;

const institutionSchema = institutionFieldsSchema.extend({
  id: z.string(),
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
  updateInstitution: defineRoute({
    method: 'PATCH',
    path: '/institution',
    summary: "Change the institution's name or switches",
    access: ['admin'],
    body: institutionFieldsSchema.partial(),
    response: institutionSchema,
  }),
  createTerm: defineRoute({
    method: 'POST',
    path: '/terms',
    summary: 'Add a term that overlaps no other',
    access: ['admin'],
    body: termFieldsSchema.safeExtend({ id: clientIdSchema }),
    response: createdSchema,
  }),
  updateTerm: defineRoute({
    method: 'PUT',
    path: '/terms/:termId',
    summary: "Replace a term's name and dates",
    access: ['admin'],
    params: termParamsSchema,
    body: termFieldsSchema,
  }),
  deleteTerm: defineRoute({
    method: 'DELETE',
    path: '/terms/:termId',
    summary: 'Delete a term that has no report cards',
    access: ['admin'],
    params: termParamsSchema,
  }),
};
