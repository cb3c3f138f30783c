import { z } from 'zod';
import { ANSWER_OPTIONS, BOOKLETS } from '../domain/answerKey';
import { ANSWER_OUTCOMES } from '../domain/markScoring';
import { STAFF_ROLES, USER_ROLES } from '../domain/users';
import { keyQuestionSchema } from './answerKeys';
import { examParamsSchema } from './exams';
import { defineRoute } from './route';
import { idSchema } from './schemas';

const studentAnswerSchema = keyQuestionSchema.pick({ answer: true, cancellation: true }).extend({
  number: z.number().describe("The question's number in the student's booklet"),
  mark: z.string().describe('An option, a space for a blank, or * for a double mark'),
  outcome: z.enum(ANSWER_OUTCOMES),
});
export type StudentAnswer = z.output<typeof studentAnswerSchema>;

const answeredSectionSchema = z.object({
  subjectId: z.string(),
  booklet: z.enum(BOOKLETS),
  answers: z.array(studentAnswerSchema),
});
export type AnsweredSection = z.output<typeof answeredSectionSchema>;

const questionStatisticsSchema = keyQuestionSchema.extend({
  correct: z.number(),
  wrong: z.number(),
  blank: z.number(),
  optionCounts: z.array(z.object({ option: z.enum(ANSWER_OPTIONS), count: z.number() })),
  topWrongOptions: z.array(z.enum(ANSWER_OPTIONS)).describe('The most chosen wrong option; several in a tie'),
});
export type QuestionStatistics = z.output<typeof questionStatisticsSchema>;

const questionAnalysisSchema = z.object({
  classes: z
    .array(z.object({ id: z.string(), name: z.string() }))
    .describe('The values that `classId` can take'),
  sections: z.array(
    z.object({ subjectId: z.string(), sheetCount: z.number(), questions: z.array(questionStatisticsSchema) }),
  ),
});
export type QuestionAnalysis = z.output<typeof questionAnalysisSchema>;

export const answerSheetRoutes = {
  getAnswers: defineRoute({
    method: 'GET',
    path: '/students/:studentId/results/:examId/answers',
    summary: "Get a student's marks beside the correct answers, for the sections that have marks",
    access: USER_ROLES,
    params: examParamsSchema.extend({ studentId: idSchema }),
    response: z.object({ sections: z.array(answeredSectionSchema) }),
  }),
  getQuestionAnalysis: defineRoute({
    method: 'GET',
    path: '/exams/:examId/question-analysis',
    summary: 'Count the marks per question, over the students whom the user can see',
    access: STAFF_ROLES,
    params: examParamsSchema,
    query: z.object({ classId: idSchema.optional() }),
    response: questionAnalysisSchema,
  }),
};
