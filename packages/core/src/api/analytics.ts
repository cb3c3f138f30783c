import { z } from 'zod';

export const analyticsErrorStatuses = {} as const;

export const analyticsSummarySchema = z.object({});
export type AnalyticsSummary = z.output<typeof analyticsSummarySchema>;
