import type { QuestionContent } from '@netrota/core/api/quizQuestions';
import type { QuestionResult, QuizAttempt, QuizResults } from '@netrota/core/api/quizSchemas';
import type { QuizAnswer } from '@netrota/core/domain/quizzes';
import { calculatePercent } from '@netrota/core/domain/successRate';
import type { UserTransaction } from '../../db/runUserTransaction';
import { ApiError } from '../../http/ApiError';
import { listAssignees } from './assignees';
import { listQuestionCopies } from './questionCopies';
import { listAuthoredQuizzes } from './quizLists';

function summarizeQuestion(
  question: QuestionContent,
  questionIndex: number,
  attempts: QuizAttempt[],
): QuestionResult {
  const countAnswers = (answer: QuizAnswer): number =>
    attempts.filter((attempt) => attempt.answers[questionIndex] === answer).length;
  return {
    ...question,
    correctPercent: calculatePercent(countAnswers(question.correctIndex), attempts.length),
    optionCounts: question.options.map((_, optionIndex) => countAnswers(optionIndex)),
    blankCount: countAnswers(null),
  };
}

export async function getQuizResults(transaction: UserTransaction, quizId: string): Promise<QuizResults> {
  const [quiz] = (await listAuthoredQuizzes(transaction, { quizId, limit: 1 })).items;
  if (!quiz) throw new ApiError('not_found', `quiz ${quizId} does not exist`);
  const assignees = await listAssignees(transaction.db, quizId);
  const attempts = assignees.flatMap((assignee) => assignee.attempt ?? []);
  const questions = await listQuestionCopies(transaction.db, quizId);
  return {
    ...quiz,
    assignees,
    questions: questions.map((question, index) => summarizeQuestion(question, index, attempts)),
  };
}
