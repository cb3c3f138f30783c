import { z } from 'zod';
import { EXAM_TYPES, STUDY_FIELDS } from '../domain/curriculum';
import { MAX_SECTION_QUESTION_COUNT } from '../domain/resultValidation';
import { STAFF_ROLES } from '../domain/users';
import { defineRoute } from './route';
import {
  clientIdSchema,
  createdSchema,
  createPageSchema,
  createRuleOptions,
  createTextSchema,
  dateSchema,
  hasUniqueValues,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  pageQuerySchema,
  subjectIdSchema,
  topicIdSchema,
} from './schemas';

const MAX_SECTION_COUNT = 20;
const MAX_TOPIC_ROW_COUNT = 500;

export const examErrorStatuses = {
  count_mismatch: 400,
  topic_counts_exceed_subject: 400,
  unknown_section: 400,
  no_answers: 400,
  sections_in_use: 409,
} as const;

export const examParamsSchema = z.object({ examId: idSchema });
const resultParamsSchema = examParamsSchema.extend({ studentId: idSchema });

export const sectionSchema = z.object({
  subjectId: subjectIdSchema,
  questionCount: z.int().min(1).max(MAX_SECTION_QUESTION_COUNT),
});
export const sectionsSchema = z
  .array(sectionSchema)
  .min(1)
  .max(MAX_SECTION_COUNT)
  .refine((rows) => hasUniqueValues(rows.map((row) => row.subjectId)), createRuleOptions('duplicate_value'));

export const examFieldsSchema = z.object({
  title: nameSchema,
  publisher: createTextSchema(MAX_NAME_LENGTH, 0),
  date: dateSchema,
});

const newExamSchema = examFieldsSchema.extend({
  id: clientIdSchema,
  type: z.enum(EXAM_TYPES),
  sections: sectionsSchema.optional(),
});
export type NewExam = z.output<typeof newExamSchema>;

const examChangesSchema = examFieldsSchema
  .extend({ sections: sectionsSchema, published: z.boolean(), ranksPublished: z.boolean() })
  .partial();
export type ExamChanges = z.output<typeof examChangesSchema>;

const answerCountSchema = z.int().min(0).max(MAX_SECTION_QUESTION_COUNT);
const answerCountsSchema = z.object({
  correct: answerCountSchema,
  wrong: answerCountSchema,
  blank: answerCountSchema,
});

const resultInputSchema = z.object({
  subjects: z
    .array(answerCountsSchema.extend({ subjectId: subjectIdSchema }))
    .max(MAX_SECTION_COUNT)
    .refine(
      (rows) => hasUniqueValues(rows.map((row) => row.subjectId)),
      createRuleOptions('duplicate_value'),
    ),
  topics: z
    .array(answerCountsSchema.extend({ topicId: topicIdSchema }))
    .max(MAX_TOPIC_ROW_COUNT)
    .refine((rows) => hasUniqueValues(rows.map((row) => row.topicId)), createRuleOptions('duplicate_value'))
    .optional()
    .describe('When omitted, the stored topic rows that still fit the counts are kept'),
});
export type ResultInput = z.output<typeof resultInputSchema>;

export const examSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  type: z.enum(EXAM_TYPES),
  publisher: z.string(),
  date: z.string(),
  published: z.boolean(),
  ranksPublished: z.boolean(),
  resultCount: z.number(),
  averageNet: z.number().nullable(),
});
export type ExamSummary = z.output<typeof examSummarySchema>;

const examSchema = examSummarySchema.extend({
  sections: z.array(
    z.object({ subjectId: z.string(), questionCount: z.number(), averageNet: z.number().nullable() }),
  ),
});
export type Exam = z.output<typeof examSchema>;

const examParticipantSchema = z.object({
  studentId: z.string(),
  fullName: z.string(),
  studentNumber: z.string().nullable(),
  className: z.string().nullable(),
  studyField: z.enum(STUDY_FIELDS).nullable(),
  totalNet: z.number().nullable().describe('null when the student has no result'),
  isPartial: z.boolean().nullable(),
});
export type ExamParticipant = z.output<typeof examParticipantSchema>;

export const examRoutes = {
  listExams: defineRoute({
    method: 'GET',
    path: '/exams',
    summary: 'List exams, newest first',
    access: STAFF_ROLES,
    query: pageQuerySchema.extend({ examType: z.enum(EXAM_TYPES).optional() }),
    response: createPageSchema(examSummarySchema),
  }),
  createExam: defineRoute({
    method: 'POST',
    path: '/exams',
    summary: "Create an unpublished exam; its sections default to its type's subjects",
    access: ['admin'],
    body: newExamSchema,
    response: createdSchema,
  }),
  getExam: defineRoute({
    method: 'GET',
    path: '/exams/:examId',
    summary: 'Get an exam with its sections and averages',
    access: STAFF_ROLES,
    params: examParamsSchema,
    response: examSchema,
  }),
  updateExam: defineRoute({
    method: 'PATCH',
    path: '/exams/:examId',
    summary: 'Edit, publish or unpublish an exam',
    access: ['admin'],
    params: examParamsSchema,
    body: examChangesSchema,
    response: examSchema,
  }),
  deleteExam: defineRoute({
    method: 'DELETE',
    path: '/exams/:examId',
    summary: 'Delete an exam and its results',
    access: ['admin'],
    params: examParamsSchema,
  }),
  listParticipants: defineRoute({
    method: 'GET',
    path: '/exams/:examId/results',
    summary: "List the students who have a result or are on the exam's track, by class and name",
    access: STAFF_ROLES,
    params: examParamsSchema,
    response: createPageSchema(examParticipantSchema),
  }),
  saveResult: defineRoute({
    method: 'PUT',
    path: '/exams/:examId/results/:studentId',
    summary: "Create or replace a student's result",
    access: ['admin'],
    params: resultParamsSchema,
    body: resultInputSchema,
  }),
  deleteResult: defineRoute({
    method: 'DELETE',
    path: '/exams/:examId/results/:studentId',
    summary: "Delete a student's result",
    access: ['admin'],
    params: resultParamsSchema,
  }),
};
