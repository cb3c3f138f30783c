import { z } from 'zod';
import { BOOKLETS } from '../domain/answerKey';
import { STAFF_ROLES } from '../domain/users';
import { examParamsSchema } from './exams';
import {
  importQuerySchema,
  lineNumberSchema,
  matchedRowSchema,
  matchingOptionsSchema,
  matchingOutcomeSchema,
  MAX_ASSIGNMENT_COUNT,
  tableSummarySchema,
  XLSX_MIME_TYPE,
} from './importSchemas';
import { countsSchema } from './results';
import { defineRoute } from './route';
import { nameSchema } from './schemas';

export const importErrorStatuses = {
  empty_file: 400,
  unreadable_file: 400,
  legacy_workbook: 400,
  pdf_file: 400,
  unresolved_columns: 400,
  spreadsheet_too_large: 413,
} as const;

const resultPreviewSchema = matchedRowSchema.extend({
  totalNet: z.number(),
  previousTotalNet: z.number().nullable().describe('null when the student has no stored result'),
  changedSubjects: z.array(
    z.object({ subjectId: z.string(), previous: countsSchema.nullable(), next: countsSchema.nullable() }),
  ),
  droppedTopics: z.array(z.object({ subjectId: z.string(), topicId: z.string() })),
});
export type ResultPreview = z.output<typeof resultPreviewSchema>;

export const resultChangeSchema = resultPreviewSchema.omit({ lineNumber: true });
export type ResultChange = z.output<typeof resultChangeSchema>;

const resultOutcomeSchema = matchingOutcomeSchema.extend({
  rows: z.array(resultPreviewSchema).describe('Empty unless `dryRun` is set'),
});
export type ResultOutcome = z.output<typeof resultOutcomeSchema>;

const bookletChoiceSchema = z.object({ lineNumber: lineNumberSchema, booklet: z.enum(BOOKLETS) });
export type BookletChoice = z.output<typeof bookletChoiceSchema>;

const resultOptionsSchema = matchingOptionsSchema.extend({
  booklets: z
    .array(bookletChoiceSchema)
    .max(MAX_ASSIGNMENT_COUNT)
    .optional()
    .describe('The booklets that the admin chose for optical lines without one'),
});
export type ResultOptions = z.output<typeof resultOptionsSchema>;

const opticalFileSchema = z.object({
  lineCount: z.number(),
  sampleLines: z.array(z.string()).describe('The first lines, with national ids masked'),
});
export type OpticalFileSummary = z.output<typeof opticalFileSchema>;

export const resultImportRoutes = {
  importResults: defineRoute({
    method: 'POST',
    path: '/exams/:examId/result-imports',
    summary: 'Import the valid rows of a result file, and list the others',
    access: ['admin'],
    isUpload: true,
    params: examParamsSchema,
    query: importQuerySchema.extend({
      opticalLayout: nameSchema.optional().describe("Reads a fixed-width file: 7108, or a saved layout's id"),
    }),
    body: resultOptionsSchema,
    response: resultOutcomeSchema.extend({
      table: tableSummarySchema.optional().describe('Present for a spreadsheet'),
      opticalFile: opticalFileSchema.optional().describe('Present for a fixed-width file'),
    }),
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
