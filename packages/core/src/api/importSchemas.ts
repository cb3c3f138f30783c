import { z } from 'zod';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../domain/importLimits';
import { idSchema, MAX_NAME_LENGTH, storableStringSchema, subjectIdSchema } from './schemas';

export const MAX_ASSIGNMENT_COUNT = 5000;

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const ROW_ERROR_CODES = [
  'student_not_found',
  'ambiguous_name',
  'name_mismatch',
  'duplicate_student',
  'duplicate_topic',
  'invalid_number',
  'invalid_value',
  'missing_value',
  'too_many_cells',
  'count_mismatch',
  'topic_counts_exceed_subject',
  'unknown_section',
  'unknown_topic',
  'no_answers',
  'missing_booklet',
  'unknown_booklet',
  'unknown_alternative_block',
  'email_taken',
  'user_deactivated',
  'invalid_report_card',
] as const;

export const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false).describe('Previews the import and writes nothing'),
});

const columnMappingSchema = z.object({
  fields: z.array(storableStringSchema.max(MAX_NAME_LENGTH).nullable()).max(MAX_COLUMN_COUNT),
  omittedSubjectIds: z.array(subjectIdSchema).max(MAX_COLUMN_COUNT),
});

export const tableOptionsSchema = z.object({
  sheetName: storableStringSchema.max(MAX_NAME_LENGTH).optional(),
  mapping: columnMappingSchema
    .optional()
    .describe("Replaces the preview's `table.mapping`, and is remembered"),
});
export type TableOptions = z.output<typeof tableOptionsSchema>;

export const lineNumberSchema = z.int().min(1).max(MAX_ROW_COUNT);

const assignmentSchema = z.object({ lineNumber: lineNumberSchema, studentId: idSchema });
export type StudentAssignment = z.output<typeof assignmentSchema>;

export const matchingOptionsSchema = tableOptionsSchema.extend({
  assignments: z
    .array(assignmentSchema)
    .max(MAX_ASSIGNMENT_COUNT)
    .optional()
    .describe('The students that the admin chose for unmatched rows'),
});
export type MatchingOptions = z.output<typeof matchingOptionsSchema>;

/** How a spreadsheet was read. */
export const tableSummarySchema = z.object({
  sheetName: z.string().nullable(),
  sheetNames: z.array(z.string()),
  rowCount: z.number(),
  columns: z.array(z.object({ label: z.string(), sample: z.string() })),
  mapping: columnMappingSchema,
});
export type TableSummary = z.output<typeof tableSummarySchema>;

const rowErrorSchema = z.object({
  lineNumber: z.number(),
  code: z.enum(ROW_ERROR_CODES),
  studentLabel: z.string().describe('The student as the file names them'),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
  suggestedStudentIds: z
    .array(z.string())
    .optional()
    .describe('Present if an assignment can resolve the error'),
});
export type RowError = z.output<typeof rowErrorSchema>;

export const importOutcomeSchema = z.object({
  importedCount: z.number().describe('The number of students'),
  errors: z.array(rowErrorSchema),
});
export type ImportOutcome = z.output<typeof importOutcomeSchema>;

const importStudentSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  studentNumber: z.string().nullable(),
  className: z.string().nullable(),
});
export type ImportStudent = z.output<typeof importStudentSchema>;

export const matchedRowSchema = z.object({ lineNumber: z.number(), student: importStudentSchema });
export type MatchedRow = z.output<typeof matchedRowSchema>;

/** The outcome of an import whose rows belong to existing students. */
export const matchingOutcomeSchema = importOutcomeSchema.extend({
  emptyCount: z.number().describe('The students who were set aside because they have no answer or grade'),
  assignableStudents: z.array(importStudentSchema),
});
export type MatchingOutcome = z.output<typeof matchingOutcomeSchema>;
