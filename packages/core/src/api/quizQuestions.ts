import { z } from 'zod';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../domain/questions';
import { defineRoute } from './route';
import {
  clientIdSchema,
  createdSchema,
  createPageSchema,
  createRuleOptions,
  createTextSchema,
  hasUniqueValues,
  idSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
  subjectIdSchema,
  topicIdSchema,
} from './schemas';

const MAX_STEM_LENGTH = 2000;
const MAX_OPTION_LENGTH = 500;

const questionParamsSchema = z.object({ questionId: idSchema });

export const questionFieldsSchema = z
  .object({
    subjectId: subjectIdSchema,
    topicId: topicIdSchema,
    stem: createTextSchema(MAX_STEM_LENGTH),
    options: z
      .array(createTextSchema(MAX_OPTION_LENGTH))
      .min(MIN_OPTION_COUNT)
      .max(MAX_OPTION_COUNT)
      .refine((options) => hasUniqueValues(options.filter(Boolean)), createRuleOptions('duplicate_value')),
    correctIndex: z.int32().min(0),
  })
  .refine(
    ({ options, correctIndex }) => correctIndex < options.length,
    createRuleOptions('invalid_correct_index', 'correctIndex'),
  );
export type QuestionFields = z.output<typeof questionFieldsSchema>;

const questionFilterSchema = z.object({
  subjectId: subjectIdSchema.optional(),
  topicId: topicIdSchema.optional(),
  search: createTextSchema(MAX_NAME_LENGTH, 0)
    .optional()
    .describe('Words that the stem or the options contain'),
});
export type QuestionFilter = z.output<typeof questionFilterSchema>;

/** The part of a question that a quiz copies. */
export const questionContentSchema = z.object({
  id: z.string(),
  subjectId: z.string(),
  stem: z.string(),
  options: z.array(z.string()),
  correctIndex: z.number(),
});
export type QuestionContent = z.output<typeof questionContentSchema>;

const questionSchema = questionContentSchema.extend({
  topicId: z.string(),
  topicName: z.string(),
  authorId: z.string().nullable(),
  authorName: z.string().nullable(),
});
export type Question = z.output<typeof questionSchema>;

export const questionRoutes = {
  listQuestions: defineRoute({
    method: 'GET',
    path: '/questions',
    summary: "List the institution's questions, newest first",
    access: ['teacher'],
    query: pageQuerySchema.extend(questionFilterSchema.shape),
    response: createPageSchema(questionSchema),
  }),
  createQuestion: defineRoute({
    method: 'POST',
    path: '/questions',
    summary: 'Add a question to the bank',
    access: ['teacher'],
    body: questionFieldsSchema.safeExtend({ id: clientIdSchema }),
    response: createdSchema,
  }),
  updateQuestion: defineRoute({
    method: 'PUT',
    path: '/questions/:questionId',
    summary: "Replace one of the user's questions; quizzes keep their copies",
    access: ['teacher'],
    params: questionParamsSchema,
    body: questionFieldsSchema,
  }),
  deleteQuestion: defineRoute({
    method: 'DELETE',
    path: '/questions/:questionId',
    summary: "Delete one of the user's questions; quizzes keep their copies",
    access: ['teacher'],
    params: questionParamsSchema,
  }),
};
