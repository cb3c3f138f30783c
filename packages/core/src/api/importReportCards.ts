import { z } from 'zod';
import {
  importQuerySchema,
  matchedRowSchema,
  matchingOptionsSchema,
  matchingOutcomeSchema,
  tableSummarySchema,
  XLSX_MIME_TYPE,
} from './importSchemas';
import { defineRoute } from './route';
import { idSchema } from './schemas';

const reportCardPreviewSchema = matchedRowSchema.extend({
  gradeCount: z.number(),
  averageScore: z.number(),
  changedGrades: z.array(z.object({ subjectName: z.string(), previous: z.number(), next: z.number() })),
});
export type ReportCardPreview = z.output<typeof reportCardPreviewSchema>;

const reportCardOutcomeSchema = matchingOutcomeSchema.extend({
  table: tableSummarySchema,
  rows: z.array(reportCardPreviewSchema),
});
export type ReportCardOutcome = z.output<typeof reportCardOutcomeSchema>;

export const reportCardImportRoutes = {
  importReportCards: defineRoute({
    method: 'POST',
    path: '/terms/:termId/report-card-imports',
    summary: "Import a term's grades from a file with one column per subject",
    access: ['admin'],
    isUpload: true,
    params: z.object({ termId: idSchema }),
    query: importQuerySchema,
    body: matchingOptionsSchema,
    response: reportCardOutcomeSchema,
  }),
  getTemplate: defineRoute({
    method: 'GET',
    path: '/report-card-template',
    summary: 'Download a workbook with the students and the usual subjects',
    access: ['admin'],
    fileMimeType: XLSX_MIME_TYPE,
  }),
};
