import { z } from 'zod';
import { STAFF_ROLES } from '../domain/users';
import { examParamsSchema } from './exams';
import {
  importQuerySchema,
  matchedRowSchema,
  matchingOptionsSchema,
  matchingOutcomeSchema,
  tableSummarySchema,
  XLSX_MIME_TYPE,
} from './importSchemas';
import { defineRoute } from './route';

export const importErrorStatuses = {
  empty_file: 400,
  unreadable_file: 400,
  legacy_workbook: 400,
  pdf_file: 400,
  unresolved_columns: 400,
  spreadsheet_too_large: 413,
} as const;

const countsSchema = z.object({ correct: z.number(), wrong: z.number(), blank: z.number() });

const resultPreviewSchema = matchedRowSchema.extend({
  totalNet: z.number(),
  previousTotalNet: z.number().nullable().describe('null when the student has no stored result'),
  changedSubjects: z.array(
    z.object({ subjectId: z.string(), previous: countsSchema.nullable(), next: countsSchema.nullable() }),
  ),
  droppedTopics: z.array(z.object({ subjectId: z.string(), topicId: z.string() })),
});
export type ResultPreview = z.output<typeof resultPreviewSchema>;

const resultOutcomeSchema = matchingOutcomeSchema.extend({
  rows: z.array(resultPreviewSchema).describe('Empty unless `dryRun` is set'),
});
export type ResultOutcome = z.output<typeof resultOutcomeSchema>;

export const resultImportRoutes = {
  importResults: defineRoute({
    method: 'POST',
    path: '/exams/:examId/result-imports',
    summary: 'Import the valid rows of a result file, and list the others',
    access: ['admin'],
    isUpload: true,
    params: examParamsSchema,
    query: importQuerySchema,
    body: matchingOptionsSchema,
    response: resultOutcomeSchema.extend({ table: tableSummarySchema }),
  }),
  getTemplate: defineRoute({
    method: 'GET',
    path: '/exams/:examId/result-template',
    summary: "Download a workbook with the exam's columns and students",
    access: ['admin'],
    fileMimeType: XLSX_MIME_TYPE,
    params: examParamsSchema,
  }),
  exportResults: defineRoute({
    method: 'GET',
    path: '/exams/:examId/result-export',
    summary: 'Download the results that the user can see, as a workbook that imports again',
    access: STAFF_ROLES,
    fileMimeType: XLSX_MIME_TYPE,
    params: examParamsSchema,
  }),
};
