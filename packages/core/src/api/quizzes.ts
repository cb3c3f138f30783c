import { z } from 'zod';
import { QUIZ_STATUSES } from '../domain/quizzes';
import {
  assignableClassSchema,
  assignedQuizSchema,
  authoredQuizSchema,
  editableQuizSchema,
  quizAnswersSchema,
  quizAttemptSchema,
  quizFieldsSchema,
  quizResultsSchema,
  quizSchema,
} from './quizSchemas';
import { defineRoute } from './route';
import { clientIdSchema, createdSchema, createPageSchema, idSchema, pageQuerySchema } from './schemas';

export const quizErrorStatuses = {
  invalid_answers: 400,
  invalid_due_time: 400,
  due_time_not_extended: 400,
  unknown_question: 400,
  already_submitted: 409,
  deadline_passed: 409,
  quiz_already_open: 409,
  quiz_not_open: 409,
} as const;

export const quizSummarySchema = z.object({
  pendingCount: z.number().describe('The open quizzes that the student has not submitted'),
});
export type QuizSummary = z.output<typeof quizSummarySchema>;

const quizParamsSchema = z.object({ quizId: idSchema });

export const quizRoutes = {
  listAuthoredQuizzes: defineRoute({
    method: 'GET',
    path: '/quizzes',
    summary: "List the teacher's quizzes",
    access: ['teacher'],
    query: pageQuerySchema.extend({ status: z.enum(QUIZ_STATUSES).optional() }),
    response: createPageSchema(authoredQuizSchema),
  }),
  listAssignedQuizzes: defineRoute({
    method: 'GET',
    path: '/assigned-quizzes',
    summary: "List the student's quizzes: pending, then upcoming, then finished",
    access: ['student'],
    query: pageQuerySchema,
    response: createPageSchema(assignedQuizSchema),
  }),
  listAssignableClasses: defineRoute({
    method: 'GET',
    path: '/assignable-classes',
    summary: "List the teacher's classes with the students who can be assigned a quiz",
    access: ['teacher'],
    response: createPageSchema(assignableClassSchema),
  }),
  createQuiz: defineRoute({
    method: 'POST',
    path: '/quizzes',
    summary: 'Assign a quiz, which keeps a copy of its questions',
    access: ['teacher'],
    body: quizFieldsSchema.extend({ id: clientIdSchema }),
    response: createdSchema,
  }),
  getQuiz: defineRoute({
    method: 'GET',
    path: '/quizzes/:quizId',
    summary: 'Get a quiz that the user wrote or is assigned',
    access: ['student', 'teacher'],
    params: quizParamsSchema,
    response: quizSchema,
  }),
  getEditableQuiz: defineRoute({
    method: 'GET',
    path: '/quizzes/:quizId/draft',
    summary: 'Get an upcoming quiz as saving it again would store it',
    access: ['teacher'],
    params: quizParamsSchema,
    response: editableQuizSchema,
  }),
  updateQuiz: defineRoute({
    method: 'PUT',
    path: '/quizzes/:quizId',
    summary: 'Replace a quiz that has not opened',
    access: ['teacher'],
    params: quizParamsSchema,
    body: quizFieldsSchema,
  }),
  extendQuiz: defineRoute({
    method: 'PATCH',
    path: '/quizzes/:quizId',
    summary: 'Extend a due time that has not passed',
    access: ['teacher'],
    params: quizParamsSchema,
    body: quizFieldsSchema.pick({ dueAt: true }),
  }),
  deleteQuiz: defineRoute({
    method: 'DELETE',
    path: '/quizzes/:quizId',
    summary: 'Delete a quiz and its attempts',
    access: ['teacher'],
    params: quizParamsSchema,
  }),
  getQuizResults: defineRoute({
    method: 'GET',
    path: '/quizzes/:quizId/results',
    summary: "Get each assignee's attempt and each question's answer distribution",
    access: ['teacher'],
    params: quizParamsSchema,
    response: quizResultsSchema,
  }),
  submitAttempt: defineRoute({
    method: 'POST',
    path: '/quizzes/:quizId/attempts',
    summary: 'Submit answers once; already_submitted has the stored attempt as its details',
    access: ['student'],
    params: quizParamsSchema,
    body: z.object({ answers: quizAnswersSchema }),
    response: quizAttemptSchema,
  }),
};
