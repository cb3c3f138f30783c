import { z } from 'zod';
import { STAFF_ROLES } from '../domain/users';
import { programSummarySchema } from './program';
import { latestResultSchema } from './results';
import { defineRoute } from './route';
import { studentParamsSchema } from './schemas';

export const analyticsErrorStatuses = {} as const;

export const analyticsSummarySchema = z.object({});
export type AnalyticsSummary = z.output<typeof analyticsSummarySchema>;

const studentOverviewSchema = z.object({
  className: z.string().nullable(),
  latestResults: z.array(latestResultSchema),
  program: programSummarySchema,
  absentCount: z.number().describe('Lesson hours of the current term'),
});
export type StudentOverview = z.output<typeof studentOverviewSchema>;

export const analyticsRoutes = {
  getStudentOverview: defineRoute({
    method: 'GET',
    path: '/students/:studentId/overview',
    summary: 'Get the summary of a student that staff see',
    access: STAFF_ROLES,
    params: studentParamsSchema,
    response: studentOverviewSchema,
  }),
};
