import { questionRoutes } from '@netrota/core/api/quizQuestions';
import { quizRoutes } from '@netrota/core/api/quizzes';
import { STUDENTS, TEACHERS } from '../support/callers';
import { defineExample } from '../support/example';
import type { ExampleContext } from '../support/exampleContext';

const QUESTION = {
  subjectId: 'lgs_math',
  topicId: 'lgs_math_data_analysis',
  stem: '2, 4 ve 6 sayılarının ortalaması kaçtır?',
  options: ['3', '4'],
  correctIndex: 1,
};
const FUTURE_OPENS_AT = '2090-01-01T09:00:00Z';
const DUE_AT = '2090-01-02T09:00:00Z';

async function createQuestionParams({ createResource }: ExampleContext) {
  return { questionId: await createResource('teacher', '/questions', QUESTION) };
}

async function createQuizFields(context: ExampleContext, opensAt?: string) {
  const { questionId } = await createQuestionParams(context);
  const assigneeIds = [context.keys.studentId];
  return { title: 'Mini Test', questionIds: [questionId], assigneeIds, opensAt, dueAt: DUE_AT };
}

/** Without `opensAt`, the quiz is open. */
async function createQuizParams(context: ExampleContext, opensAt?: string) {
  const fields = await createQuizFields(context, opensAt);
  return { quizId: await context.createResource('teacher', '/quizzes', fields) };
}

export const quizExamples = [
  defineExample(questionRoutes.listQuestions, TEACHERS),
  defineExample(questionRoutes.createQuestion, TEACHERS, () => ({ body: QUESTION })),
  defineExample(questionRoutes.updateQuestion, ['teacher'], async (context) => ({
    params: await createQuestionParams(context),
    body: { ...QUESTION, options: ['5', '4'] },
  })),
  defineExample(questionRoutes.deleteQuestion, ['teacher'], async (context) => ({
    params: await createQuestionParams(context),
  })),

  defineExample(quizRoutes.listAuthoredQuizzes, TEACHERS),
  defineExample(quizRoutes.listAssignedQuizzes, STUDENTS),
  defineExample(quizRoutes.listAssignableClasses, TEACHERS),
  defineExample(quizRoutes.getQuiz, ['student', 'teacher']),
  defineExample(quizRoutes.getQuizResults, ['teacher']),
  defineExample(quizRoutes.getEditableQuiz, ['teacher'], async (context) => ({
    params: await createQuizParams(context, FUTURE_OPENS_AT),
  })),
  defineExample(quizRoutes.createQuiz, ['teacher', 'guidanceTeacher'], async (context) => ({
    body: await createQuizFields(context),
  })),
  defineExample(quizRoutes.updateQuiz, ['teacher'], async (context) => ({
    params: await createQuizParams(context, FUTURE_OPENS_AT),
    body: await createQuizFields(context, FUTURE_OPENS_AT),
  })),
  defineExample(quizRoutes.extendQuiz, ['teacher'], async (context) => ({
    params: await createQuizParams(context),
    body: { dueAt: '2090-01-03T09:00:00Z' },
  })),
  defineExample(quizRoutes.deleteQuiz, ['teacher'], async (context) => ({
    params: await createQuizParams(context),
  })),
  defineExample(quizRoutes.submitAttempt, ['student'], async (context) => ({
    params: await createQuizParams(context),
    body: { answers: [1] },
  })),
];
