import type { FastifyInstance } from 'fastify';
import { questionRoutes } from '@netrota/core/api/quizQuestions';
import { quizRoutes } from '@netrota/core/api/quizzes';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { listAssignableClasses } from './assignees';
import { getQuiz, submitAttempt } from './attempts';
import { createQuestion, deleteQuestion, listQuestions, updateQuestion } from './questionBank';
import { listAssignedQuizzes, listAuthoredQuizzes } from './quizLists';
import { getQuizResults } from './results';
import { createQuiz, deleteQuiz, extendQuiz, getEditableQuiz, updateQuiz } from './service';

function registerQuestionRoutes(app: FastifyInstance): void {
  registerRoute(app, questionRoutes.listQuestions, (transaction, { query }) =>
    listQuestions(transaction, query),
  );

  registerRoute(app, questionRoutes.createQuestion, async (transaction, { body }) => ({
    id: await createQuestion(transaction, body),
  }));

  registerRoute(app, questionRoutes.updateQuestion, (transaction, { params, body }) =>
    updateQuestion(transaction, params.questionId, body),
  );

  registerRoute(app, questionRoutes.deleteQuestion, (transaction, { params }) =>
    deleteQuestion(transaction, params.questionId),
  );
}

export function registerQuizRoutes(app: FastifyInstance): void {
  registerQuestionRoutes(app);

  registerRoute(app, quizRoutes.listAuthoredQuizzes, (transaction, { query }) =>
    listAuthoredQuizzes(transaction, query),
  );

  registerRoute(app, quizRoutes.listAssignedQuizzes, (transaction, { query }) =>
    listAssignedQuizzes(transaction, query),
  );

  registerRoute(app, quizRoutes.listAssignableClasses, async (transaction) =>
    createSinglePage(await listAssignableClasses(transaction)),
  );

  registerRoute(app, quizRoutes.createQuiz, async (transaction, { body }) => ({
    id: await createQuiz(transaction, body),
  }));

  registerRoute(app, quizRoutes.getQuiz, (transaction, { params }) => getQuiz(transaction, params.quizId));

  registerRoute(app, quizRoutes.getEditableQuiz, (transaction, { params }) =>
    getEditableQuiz(transaction, params.quizId),
  );

  registerRoute(app, quizRoutes.updateQuiz, (transaction, { params, body }) =>
    updateQuiz(transaction, params.quizId, body),
  );

  registerRoute(app, quizRoutes.extendQuiz, (transaction, { params, body }) =>
    extendQuiz(transaction, params.quizId, new Date(body.dueAt)),
  );

  registerRoute(app, quizRoutes.deleteQuiz, (transaction, { params }) =>
    deleteQuiz(transaction, params.quizId),
  );

  registerRoute(app, quizRoutes.getQuizResults, (transaction, { params }) =>
    getQuizResults(transaction, params.quizId),
  );

  registerRoute(app, quizRoutes.submitAttempt, (transaction, { params, body }) =>
    submitAttempt(transaction, params.quizId, body.answers),
  );
}
