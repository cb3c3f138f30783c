import { and, eq, sql } from 'drizzle-orm';
import type { Quiz, QuizAttempt, QuizQuestion } from '@netrota/core/api/quizSchemas';
import type { QuizAnswer } from '@netrota/core/domain/quizzes';
import type { UserTransaction } from '../../db/runUserTransaction';
import { quizAttempts } from '../../db/schema/quizzes';
import { ApiError } from '../../http/ApiError';
import { getQuizMetadata, serializeAttempt } from './queries';
import { listVisibleQuestions } from './questionCopies';

async function findOwnAttempt({ db, user }: UserTransaction, quizId: string): Promise<QuizAttempt | null> {
  const [attempt] = await db
    .select()
    .from(quizAttempts)
    .where(and(eq(quizAttempts.quizId, quizId), eq(quizAttempts.studentId, user.id)));
  return attempt ? serializeAttempt(attempt) : null;
}

export async function getQuiz(transaction: UserTransaction, quizId: string): Promise<Quiz> {
  return {
    ...(await getQuizMetadata(transaction, quizId)),
    serverTime: transaction.now.toISOString(),
    questions: await listVisibleQuestions(transaction.db, quizId),
    attempt: await findOwnAttempt(transaction, quizId),
  };
}

function createAlreadySubmittedError(quizId: string, attempt: QuizAttempt): ApiError {
  return new ApiError('already_submitted', `quiz ${quizId} was submitted at ${attempt.submittedAt}`, attempt);
}

function assertAcceptsAttempt({ id, attempt, status, opensAt, dueAt }: Quiz): void {
  // This comes before the deadline, so that a retry gets the stored score even after dueAt.
  if (attempt) throw createAlreadySubmittedError(id, attempt);
  if (status === 'upcoming') throw new ApiError('quiz_not_open', `quiz ${id} opens at ${opensAt}`);
  if (status === 'closed') throw new ApiError('deadline_passed', `quiz ${id} closed at ${dueAt}`);
}

function assertAnswersFitQuestions(answers: QuizAnswer[], questions: QuizQuestion[]): void {
  if (answers.length !== questions.length)
    throw new ApiError(
      'invalid_answers',
      `answers must have ${questions.length} elements, received ${answers.length}`,
    );
  for (const [index, { options }] of questions.entries()) {
    const answer = answers[index] ?? null;
    if (answer !== null && answer >= options.length)
      throw new ApiError(
        'invalid_answers',
        `answers[${index}] must be below ${options.length}, received ${answer}`,
      );
  }
}

export async function submitAttempt(
  transaction: UserTransaction,
  quizId: string,
  answers: QuizAnswer[],
): Promise<QuizAttempt> {
  const quiz = await getQuiz(transaction, quizId);
  assertAcceptsAttempt(quiz);
  assertAnswersFitQuestions(answers, quiz.questions);
  const { rows } = await transaction.db.execute<{ isStored: boolean }>(
    sql`select app.submit_quiz_attempt(${quizId}, ${sql.param(answers)}) as "isStored"`,
  );
  const attempt = await findOwnAttempt(transaction, quizId);
  if (!attempt) throw new Error(`quiz ${quizId} has no attempt after app.submit_quiz_attempt`);
  // A concurrent request stored its attempt first.
  if (!rows[0]?.isStored) throw createAlreadySubmittedError(quizId, attempt);
  return attempt;
}
