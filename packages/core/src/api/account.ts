import { z } from 'zod';

export const accountErrorStatuses = {} as const;

export const accountSummarySchema = z.object({});
export type AccountSummary = z.output<typeof accountSummarySchema>;
