import { z } from 'zod';
import {
  allowsAlternativeBlock,
  ANSWER_OPTIONS,
  CANCELLATIONS,
  MAX_QUESTION_NUMBER,
} from '../domain/answerKey';
import { KEY_PROBLEM_CODES } from '../domain/answerKeyValidation';
import { SUBJECTS } from '../domain/curriculum';
import { MAX_CELL_LENGTH } from '../domain/importLimits';
import { MAX_SECTION_QUESTION_COUNT } from '../domain/resultValidation';
import { STAFF_ROLES } from '../domain/users';
import { examParamsSchema } from './exams';
import { resultChangeSchema } from './imports';
import { importOutcomeSchema, importQuerySchema, XLSX_MIME_TYPE } from './importSchemas';
import { defineRoute } from './route';
import {
  createRuleOptions,
  createTextSchema,
  hasUniqueValues,
  subjectIdSchema,
  topicIdSchema,
} from './schemas';

export const MAX_KEY_ROW_COUNT = 2000;

export const answerKeyErrorStatuses = {
  invalid_answer_key: 400,
  not_an_answer_key: 400,
  unresolved_topics: 400,
  optical_layout_required: 400,
  optical_layout_mismatch: 400,
  answer_key_missing: 409,
  answer_key_in_use: 409,
  results_without_marks: 409,
  layout_name_taken: 409,
} as const;

const questionNumberSchema = z.int().min(1).max(MAX_QUESTION_NUMBER);

export const keyQuestionSchema = z.object({
  number: questionNumberSchema,
  bookletBNumber: questionNumberSchema.nullable(),
  answer: z.enum(ANSWER_OPTIONS).nullable(),
  topicId: topicIdSchema.nullable(),
  cancellation: z.enum(CANCELLATIONS).nullable(),
});

const keySectionSchema = z
  .object({
    subjectId: subjectIdSchema,
    hasAlternativeBlock: z.boolean(),
    questions: z
      .array(keyQuestionSchema)
      .min(1)
      .max(2 * MAX_SECTION_QUESTION_COUNT),
  })
  .refine(
    ({ subjectId, hasAlternativeBlock }) => !hasAlternativeBlock || allowsAlternativeBlock(subjectId),
    createRuleOptions('invalid_answer_key', 'hasAlternativeBlock'),
  );

const answerKeySchema = z.object({
  sections: z
    .array(keySectionSchema)
    .max(SUBJECTS.length)
    .refine(
      (rows) => hasUniqueValues(rows.map((row) => row.subjectId)),
      createRuleOptions('duplicate_value'),
    ),
});

const rescoringSchema = z.object({
  changes: z.array(resultChangeSchema).describe('The results whose subject counts change'),
  unmarkedCount: z
    .number()
    .describe('The results that keep their counts in a changed section, having no marks'),
});
export type Rescoring = z.output<typeof rescoringSchema>;

const topicLabelSchema = z.object({ subjectId: subjectIdSchema, name: createTextSchema(MAX_CELL_LENGTH) });
export type TopicLabel = z.output<typeof topicLabelSchema>;

const topicChoiceSchema = topicLabelSchema.extend({
  topicId: topicIdSchema.nullable().describe('null adds the name as a new topic'),
});
export type TopicChoice = z.output<typeof topicChoiceSchema>;

const unknownTopicSchema = topicLabelSchema.extend({ suggestedTopicIds: z.array(z.string()) });
export type UnknownTopic = z.output<typeof unknownTopicSchema>;

const keyImportOptionsSchema = z.object({
  topicChoices: z.array(topicChoiceSchema).max(MAX_KEY_ROW_COUNT).optional(),
});
export type KeyImportOptions = z.output<typeof keyImportOptionsSchema>;

const keyProblemSchema = z.object({
  code: z.enum(KEY_PROBLEM_CODES),
  subjectId: z.string(),
  questionNumber: z.number().optional(),
  questionCount: z.number().optional(),
  expectedCount: z.number().optional(),
});

const keyImportOutcomeSchema = rescoringSchema.extend({
  sections: z.array(keySectionSchema).describe("The file's valid sections, which replace the stored ones"),
  problems: z.array(keyProblemSchema).describe('Why each other section of the file is not imported'),
  errors: importOutcomeSchema.shape.errors,
  unknownTopics: z.array(unknownTopicSchema).describe('Each needs an entry in `topicChoices`'),
});
export type KeyImportOutcome = z.output<typeof keyImportOutcomeSchema>;

export const answerKeyRoutes = {
  getKey: defineRoute({
    method: 'GET',
    path: '/exams/:examId/answer-key',
    summary: "Get an exam's answer key",
    access: STAFF_ROLES,
    params: examParamsSchema,
    response: answerKeySchema,
  }),
  saveKey: defineRoute({
    method: 'PUT',
    path: '/exams/:examId/answer-key',
    summary: 'Replace the answer key, and score the stored marks again',
    access: ['admin'],
    params: examParamsSchema,
    query: importQuerySchema,
    body: answerKeySchema,
    response: rescoringSchema,
  }),
  importKey: defineRoute({
    method: 'PUT',
    path: '/exams/:examId/answer-key/file',
    summary: "Import a spreadsheet's sections of the answer key, and score the stored marks again",
    access: ['admin'],
    isUpload: true,
    params: examParamsSchema,
    query: importQuerySchema,
    body: keyImportOptionsSchema,
    response: keyImportOutcomeSchema,
  }),
  getTemplate: defineRoute({
    method: 'GET',
    path: '/exams/:examId/answer-key/file',
    summary: 'Download a workbook with a row per question, filled in with the stored key',
    access: ['admin'],
    fileMimeType: XLSX_MIME_TYPE,
    params: examParamsSchema,
  }),
};
