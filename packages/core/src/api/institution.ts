import { z } from 'zod';

export const institutionErrorStatuses = {} as const;

export const institutionSummarySchema = z.object({});
export type InstitutionSummary = z.output<typeof institutionSummarySchema>;
