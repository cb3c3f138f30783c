import { z } from 'zod';

export const schoolErrorStatuses = {} as const;

export const schoolAdminSummarySchema = z.object({});
export type SchoolAdminSummary = z.output<typeof schoolAdminSummarySchema>;

export const schoolStudentSummarySchema = z.object({});
export type SchoolStudentSummary = z.output<typeof schoolStudentSummarySchema>;

export const schoolTeacherSummarySchema = z.object({});
export type SchoolTeacherSummary = z.output<typeof schoolTeacherSummarySchema>;
