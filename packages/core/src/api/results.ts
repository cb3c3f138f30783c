import { z } from 'zod';
import { EXAM_TYPES } from '../domain/curriculum';
import { SCORE_TYPES } from '../domain/resultValidation';
import { MAX_LAST_EXAM_COUNT } from '../domain/trend';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import {
  createPageSchema,
  createRuleOptions,
  dateSchema,
  idSchema,
  studentParamsSchema,
  topicIdSchema,
} from './schemas';
import { topicSchema } from './topics';

export const countsSchema = z.object({ correct: z.number(), wrong: z.number(), blank: z.number() });
const optionalNumberSchema = z.number().nullable();
const examReferenceSchema = z.object({ examId: z.string(), title: z.string(), date: z.string() });

export const resultSummarySchema = examReferenceSchema.extend({
  ...countsSchema.shape,
  type: z.enum(EXAM_TYPES),
  publisher: z.string(),
  totalNet: z.number(),
  isPartial: z.boolean(),
  netChange: optionalNumberSchema.describe('Against the previous complete result of the same exam type'),
  averageChange: optionalNumberSchema.describe(
    "The change of the institution's average between the same two exams",
  ),
});
export type ResultSummary = z.output<typeof resultSummarySchema>;

export const latestResultSchema = resultSummarySchema.extend({
  recentNets: z.array(z.number()).describe('Total nets of the same exam type, oldest first'),
});
export type LatestResult = z.output<typeof latestResultSchema>;

/** A score and its ranks, as the publisher's file states them. */
const publisherScoreSchema = z.object({
  scoreType: z.enum(SCORE_TYPES),
  score: optionalNumberSchema,
  classRank: optionalNumberSchema,
  institutionRank: optionalNumberSchema,
  districtRank: optionalNumberSchema,
  provinceRank: optionalNumberSchema,
  generalRank: optionalNumberSchema,
});
export type PublisherScore = z.output<typeof publisherScoreSchema>;

const subjectResultSchema = countsSchema.extend({
  subjectId: z.string(),
  net: z.number(),
  classAverageNet: optionalNumberSchema,
  generalAverageNet: optionalNumberSchema,
});
export type SubjectResult = z.output<typeof subjectResultSchema>;

const topicResultSchema = topicSchema.extend(countsSchema.shape);
export type TopicResult = z.output<typeof topicResultSchema>;

const resultDetailSchema = resultSummarySchema.extend({
  classAverageNet: optionalNumberSchema,
  classRank: optionalNumberSchema,
  classSize: optionalNumberSchema,
  scores: z.array(publisherScoreSchema),
  subjects: z.array(subjectResultSchema),
  topics: z.array(topicResultSchema),
});
export type ResultDetail = z.output<typeof resultDetailSchema>;

/** The exams that a report covers: the last `lastExamCount`, or those in the date range. */
export const reportScopeSchema = z
  .object({
    examType: z.enum(EXAM_TYPES),
    lastExamCount: z.coerce.number<number>().int().min(1).max(MAX_LAST_EXAM_COUNT).optional(),
    startDate: dateSchema.optional(),
    endDate: dateSchema.optional(),
  })
  .refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    createRuleOptions('invalid_date_range', 'endDate'),
  );
export type ReportScope = z.output<typeof reportScopeSchema>;

const netPointSchema = z.object({
  examIndex: z.number().describe("Index into the report's `exams`"),
  net: z.number(),
  questionCount: z.number(),
  classAverageNet: optionalNumberSchema,
});
export type NetPoint = z.output<typeof netPointSchema>;

const netSeriesSchema = z.object({
  averageNet: optionalNumberSchema,
  trend: optionalNumberSchema,
  points: z.array(netPointSchema),
});
export type NetSeries = z.output<typeof netSeriesSchema>;

const subjectProgressSchema = netSeriesSchema.extend({ ...countsSchema.shape, subjectId: z.string() });
export type SubjectProgress = z.output<typeof subjectProgressSchema>;

const topicProgressSchema = topicResultSchema.extend({ averageNet: z.number() });
export type TopicProgress = z.output<typeof topicProgressSchema>;

export const progressReportSchema = z.object({
  examCount: z.number(),
  exams: z.array(examReferenceSchema).describe('Oldest first'),
  total: netSeriesSchema.describe('Complete results only'),
  subjects: z.array(subjectProgressSchema),
  topics: z.array(topicProgressSchema),
});
export type ProgressReport = z.output<typeof progressReportSchema>;

const topicHistoryEntrySchema = examReferenceSchema.extend({ ...countsSchema.shape, net: z.number() });
export type TopicHistoryEntry = z.output<typeof topicHistoryEntrySchema>;

export const resultRoutes = {
  listResults: defineRoute({
    method: 'GET',
    path: '/students/:studentId/results',
    summary: "List all of a student's published results, newest first",
    access: USER_ROLES,
    params: studentParamsSchema,
    response: createPageSchema(resultSummarySchema),
  }),
  getResult: defineRoute({
    method: 'GET',
    path: '/students/:studentId/results/:examId',
    summary: "Get a student's result by subject and topic",
    access: USER_ROLES,
    params: studentParamsSchema.extend({ examId: idSchema }),
    response: resultDetailSchema,
  }),
  getProgress: defineRoute({
    method: 'GET',
    path: '/students/:studentId/progress',
    summary: "Aggregate a student's published results of one exam type",
    access: USER_ROLES,
    params: studentParamsSchema,
    query: reportScopeSchema,
    response: progressReportSchema,
  }),
  listTopicHistory: defineRoute({
    method: 'GET',
    path: '/students/:studentId/topics/:topicId/history',
    summary: "List a student's counts for one topic in every published exam, newest first",
    access: USER_ROLES,
    params: studentParamsSchema.extend({ topicId: topicIdSchema }),
    response: createPageSchema(topicHistoryEntrySchema),
  }),
};
