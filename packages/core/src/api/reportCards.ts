import { z } from 'zod';

export const reportCardErrorStatuses = {} as const;

export const reportCardSummarySchema = z.object({});
export type ReportCardSummary = z.output<typeof reportCardSummarySchema>;
