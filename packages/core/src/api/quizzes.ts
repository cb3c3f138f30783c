import { z } from 'zod';

export const quizErrorStatuses = {} as const;

export const quizSummarySchema = z.object({});
export type QuizSummary = z.output<typeof quizSummarySchema>;
