import { z } from 'zod';
import { MAX_OPTION_COUNT } from '../domain/questions';
import { MAX_QUIZ_QUESTION_COUNT, QUIZ_STATUSES } from '../domain/quizzes';
import { questionContentSchema } from './quizQuestions';
import { createRuleOptions, hasUniqueValues, idSchema, instantSchema, nameSchema } from './schemas';

const MAX_ASSIGNEE_COUNT = 2000;

const uniqueIdsSchema = z
  .array(idSchema)
  .min(1)
  .refine(hasUniqueValues, createRuleOptions('duplicate_value'));

export const quizFieldsSchema = z.object({
  title: nameSchema,
  questionIds: uniqueIdsSchema.max(MAX_QUIZ_QUESTION_COUNT),
  assigneeIds: uniqueIdsSchema.max(MAX_ASSIGNEE_COUNT).describe("Students of the teacher's classes"),
  opensAt: instantSchema.nullish().describe('Without a time, or with a past one, the quiz opens at once'),
  dueAt: instantSchema,
});
export type QuizFields = z.output<typeof quizFieldsSchema>;

export const quizAnswersSchema = z
  .array(z.int().min(0).lt(MAX_OPTION_COUNT).nullable())
  .max(MAX_QUIZ_QUESTION_COUNT)
  .describe('One option index per question; null for an unanswered question');

export const quizAttemptSchema = z.object({
  answers: quizAnswersSchema,
  correctCount: z.number(),
  score: z.number(),
  submittedAt: z.string(),
});
export type QuizAttempt = z.output<typeof quizAttemptSchema>;

const quizMetadataSchema = z.object({
  id: z.string(),
  title: z.string(),
  subjectId: z.string().nullable().describe('null when the questions span several subjects'),
  questionCount: z.number(),
  opensAt: z.string(),
  dueAt: z.string(),
  status: z.enum(QUIZ_STATUSES),
});
export type QuizMetadata = z.output<typeof quizMetadataSchema>;

export const assignedQuizSchema = quizMetadataSchema.extend({
  score: z.number().nullable().describe('null until the student submits'),
});
export type AssignedQuiz = z.output<typeof assignedQuizSchema>;

export const authoredQuizSchema = quizMetadataSchema.extend({
  classNames: z.array(z.string()),
  assigneeCount: z.number(),
  attemptCount: z.number(),
  averageScore: z.number().nullable(),
});
export type AuthoredQuiz = z.output<typeof authoredQuizSchema>;

const quizQuestionSchema = questionContentSchema.partial({ correctIndex: true });
export type QuizQuestion = z.output<typeof quizQuestionSchema>;

export const quizSchema = quizMetadataSchema.extend({
  serverTime: z.string(),
  questions: z
    .array(quizQuestionSchema)
    .describe('For a student: empty before opensAt, and without correctIndex before dueAt'),
  attempt: quizAttemptSchema.nullable().describe("The user's own attempt"),
});
export type Quiz = z.output<typeof quizSchema>;

export const editableQuizSchema = quizMetadataSchema.extend({
  questions: z.array(questionContentSchema),
  assigneeIds: z.array(z.string()),
});
export type EditableQuiz = z.output<typeof editableQuizSchema>;

const quizStudentSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  studentNumber: z.string().nullable(),
});

export const assignableClassSchema = z.object({
  id: z.string(),
  name: z.string(),
  students: z.array(quizStudentSchema),
});
export type AssignableClass = z.output<typeof assignableClassSchema>;

const quizAssigneeSchema = quizStudentSchema.extend({
  className: z.string(),
  attempt: quizAttemptSchema.nullable(),
});
export type QuizAssignee = z.output<typeof quizAssigneeSchema>;

const questionResultSchema = questionContentSchema.extend({
  correctPercent: z.number().describe('Of the attempts, rounded down'),
  optionCounts: z.array(z.number()),
  blankCount: z.number(),
});
export type QuestionResult = z.output<typeof questionResultSchema>;

export const quizResultsSchema = authoredQuizSchema.extend({
  assignees: z.array(quizAssigneeSchema),
  questions: z.array(questionResultSchema),
});
export type QuizResults = z.output<typeof quizResultsSchema>;
