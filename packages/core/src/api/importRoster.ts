import { z } from 'zod';
import { classFieldsSchema } from './classes';
import {
  importOutcomeSchema,
  importQuerySchema,
  matchedRowSchema,
  tableOptionsSchema,
  tableSummarySchema,
  XLSX_MIME_TYPE,
} from './importSchemas';
import { defineRoute } from './route';

const MAX_CLASS_CHOICE_COUNT = 1000;

const classChoiceSchema = classFieldsSchema.omit({ teacherIds: true });
export type ClassChoice = z.output<typeof classChoiceSchema>;

const rosterOptionsSchema = tableOptionsSchema.extend({
  classes: z
    .array(classChoiceSchema)
    .max(MAX_CLASS_CHOICE_COUNT)
    .optional()
    .describe("Replaces the proposals in the preview's `newClasses`"),
});
export type RosterOptions = z.output<typeof rosterOptionsSchema>;

const rosterPreviewSchema = matchedRowSchema.extend({
  status: z.enum(['created', 'updated', 'unchanged']),
  parentNames: z.array(z.string()),
});
export type RosterPreview = z.output<typeof rosterPreviewSchema>;

const rosterOutcomeSchema = importOutcomeSchema.extend({
  table: tableSummarySchema,
  rows: z.array(rosterPreviewSchema),
  newClasses: z.array(classChoiceSchema),
  newStudentCount: z.number(),
  newParentCount: z.number(),
});
export type RosterOutcome = z.output<typeof rosterOutcomeSchema>;

export const rosterImportRoutes = {
  importRoster: defineRoute({
    method: 'POST',
    path: '/roster-imports',
    summary: 'Create or update the classes, students, parents and links of a roster file',
    access: ['admin'],
    isUpload: true,
    query: importQuerySchema,
    body: rosterOptionsSchema,
    response: rosterOutcomeSchema,
  }),
  getTemplate: defineRoute({
    method: 'GET',
    path: '/roster-template',
    summary: "Download a workbook with a roster's columns",
    access: ['admin'],
    fileMimeType: XLSX_MIME_TYPE,
  }),
};
