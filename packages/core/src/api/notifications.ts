import { z } from 'zod';

export const notificationErrorStatuses = {} as const;

export const notificationSummarySchema = z.object({});
export type NotificationSummary = z.output<typeof notificationSummarySchema>;
