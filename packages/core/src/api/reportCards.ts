import { z } from 'zod';
import { EXAM_TRACKS } from '../domain/curriculum';
import { foldText } from '../domain/text';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import {
  createPageSchema,
  createRuleOptions,
  hasUniqueValues,
  idSchema,
  nameSchema,
  studentParamsSchema,
} from './schemas';

export const MAX_GRADE_SCORE = 100;
export const MAX_GRADE_COUNT = 30;

export const gradeSchema = z.object({
  subjectName: nameSchema,
  score: z.number().min(0).max(MAX_GRADE_SCORE).describe('Stored with 2 decimals'),
});
export type Grade = z.output<typeof gradeSchema>;

export const gradesSchema = z
  .array(gradeSchema)
  .max(MAX_GRADE_COUNT)
  .refine((grades) => grades.length > 0, createRuleOptions('no_grades'))
  .refine(
    (grades) => hasUniqueValues(grades.map((grade) => foldText(grade.subjectName))),
    createRuleOptions('duplicate_grade_subject'),
  );

const reportCardSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  termId: z.string(),
  term: z.string(),
  grades: z.array(gradeSchema),
});
export type ReportCard = z.output<typeof reportCardSchema>;

const reportCardListSchema = createPageSchema(reportCardSchema).extend({
  examTrack: z
    .enum(EXAM_TRACKS)
    .nullable()
    .describe("The student's track, which suggests a first card's subjects"),
});
export type ReportCardList = z.output<typeof reportCardListSchema>;

export const reportCardSummarySchema = z.object({ latest: reportCardSchema.optional() });
export type ReportCardSummary = z.output<typeof reportCardSummarySchema>;

const reportCardParamsSchema = studentParamsSchema.extend({ termId: idSchema });

export const reportCardRoutes = {
  listReportCards: defineRoute({
    method: 'GET',
    path: '/students/:studentId/report-cards',
    summary: "List all of a student's report cards, latest term first",
    access: USER_ROLES,
    params: studentParamsSchema,
    response: reportCardListSchema,
  }),
  saveReportCard: defineRoute({
    method: 'PUT',
    path: '/students/:studentId/report-cards/:termId',
    summary: "Create or replace a student's report card for a term",
    access: ['admin'],
    params: reportCardParamsSchema,
    body: z.object({ grades: gradesSchema }),
  }),
  deleteReportCard: defineRoute({
    method: 'DELETE',
    path: '/students/:studentId/report-cards/:termId',
    summary: "Delete a student's report card for a term",
    access: ['admin'],
    params: reportCardParamsSchema,
  }),
};
