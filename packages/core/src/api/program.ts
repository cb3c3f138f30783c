import { z } from 'zod';

export const programErrorStatuses = {} as const;

export const programSummarySchema = z.object({});
export type ProgramSummary = z.output<typeof programSummarySchema>;
