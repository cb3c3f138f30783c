import { z } from 'zod';
import { EXAM_TYPES } from '../domain/curriculum';
import { STAFF_ROLES, USER_ROLES } from '../domain/users';
import { programSummarySchema } from './program';
import { latestResultSchema } from './results';
import { defineRoute } from './route';
import { createPageSchema, studentParamsSchema } from './schemas';

const followUpReasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('decline'), examType: z.enum(EXAM_TYPES), relativeChange: z.number() }),
  z.object({ kind: z.literal('absences'), lessonCount: z.number() }),
  z.object({ kind: z.literal('program'), missedTaskCount: z.number(), dueTaskCount: z.number() }),
]);

const followUpSchema = z.object({
  studentId: z.string(),
  fullName: z.string(),
  className: z.string().nullable(),
  reasons: z.array(followUpReasonSchema),
});
export type FollowUp = z.output<typeof followUpSchema>;

export const analyticsSummarySchema = z.object({
  followUpCount: z.number(),
  followUps: z.array(followUpSchema).describe('The most severe ones'),
});
export type AnalyticsSummary = z.output<typeof analyticsSummarySchema>;

const studentOverviewSchema = z.object({
  className: z.string().nullable(),
  latestResults: z.array(latestResultSchema),
  program: programSummarySchema,
  absentCount: z.number().describe('Lesson hours of the current term'),
  followUpReasons: z.array(followUpReasonSchema),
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
  listMissedLessons: defineRoute({
    method: 'GET',
    path: '/students/:studentId/missed-lessons',
    summary: "List the topics of a student's approved absences, one item per lesson and topic, newest first",
    access: USER_ROLES,
    params: studentParamsSchema,
    response: createPageSchema(z.object({ topicId: z.string(), date: z.string() })),
  }),
  listFollowUps: defineRoute({
    method: 'GET',
    path: '/follow-ups',
    summary: 'List the students to follow up, most severe first; a teacher gets those of their own classes',
    access: STAFF_ROLES,
    response: createPageSchema(followUpSchema),
  }),
};
