import { z } from 'zod';
import { EXAM_TYPES } from '../domain/curriculum';
import { STAFF_ROLES } from '../domain/users';
import { classParamsSchema } from './classes';
import { progressReportSchema, reportScopeSchema } from './results';
import { defineRoute } from './route';
import { createPageSchema, pageQuerySchema } from './schemas';

const subjectAverageSchema = z.object({
  subjectId: z.string(),
  averageNet: z.number(),
  questionCount: z.number(),
});
export type SubjectAverage = z.output<typeof subjectAverageSchema>;

const examTypeAveragesSchema = z.object({
  examType: z.enum(EXAM_TYPES),
  examCount: z.number(),
  averageNet: z.number().nullable().describe('`null` if every result is partial'),
  subjects: z.array(subjectAverageSchema),
});
export type ExamTypeAverages = z.output<typeof examTypeAveragesSchema>;

const classAveragesSchema = z.object({
  classId: z.string(),
  name: z.string(),
  studentCount: z.number(),
  examTypes: z.array(examTypeAveragesSchema).describe('Only the exam types that have results'),
});
export type ClassAverages = z.output<typeof classAveragesSchema>;

const classAveragesQuerySchema = pageQuerySchema.extend({
  lastExamCount: reportScopeSchema.shape.lastExamCount,
});
export type ClassAveragesQuery = z.output<typeof classAveragesQuerySchema>;

const studentPerformanceSchema = z.object({
  studentId: z.string(),
  fullName: z.string(),
  examCount: z.number(),
  averageNet: z.number().nullable().describe('Complete results only'),
  netChange: z.number().nullable().describe("The change of the student's last complete result in the scope"),
});
export type StudentPerformance = z.output<typeof studentPerformanceSchema>;

const institutionAverageSchema = z.object({
  examIndex: z.number(),
  subjectId: z.string().nullable().describe('`null` for the total net'),
  net: z.number(),
});

const classReportSchema = progressReportSchema.extend({
  institutionAverages: z.array(institutionAverageSchema),
  students: z.array(studentPerformanceSchema).describe('In Turkish alphabetical order'),
});
export type ClassReport = z.output<typeof classReportSchema>;

export const classAnalyticsRoutes = {
  listClassAverages: defineRoute({
    method: 'GET',
    path: '/class-averages',
    summary: 'List classes with their average net per subject; a teacher gets their own',
    access: STAFF_ROLES,
    query: classAveragesQuerySchema,
    response: createPageSchema(classAveragesSchema),
  }),
  getClassProgress: defineRoute({
    method: 'GET',
    path: '/classes/:classId/progress',
    summary: "Aggregate the published results of a class's current students, for one exam type",
    access: STAFF_ROLES,
    params: classParamsSchema,
    query: reportScopeSchema,
    response: classReportSchema,
  }),
};
