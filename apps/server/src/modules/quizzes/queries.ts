import { and, eq, gt, lte, type Placeholder, type SQL } from 'drizzle-orm';
import type { QuizAttempt, QuizMetadata } from '@netrota/core/api/quizSchemas';
import { getQuizStatus, type QuizStatus } from '@netrota/core/domain/quizzes';
import type { UserTransaction } from '../../db/runUserTransaction';
import { quizAssignees, quizAttempts, quizzes } from '../../db/schema/quizzes';
import { ApiError } from '../../http/ApiError';

export const isAssigneeAttempt = and(
  eq(quizAttempts.quizId, quizAssignees.quizId),
  eq(quizAttempts.studentId, quizAssignees.studentId),
);

/** The SQL form of `getQuizStatus`. */
export function hasStatus(status: QuizStatus, now: Date | Placeholder): SQL | undefined {
  const conditions = {
    upcoming: gt(quizzes.opensAt, now),
    open: and(lte(quizzes.opensAt, now), gt(quizzes.dueAt, now)),
    closed: lte(quizzes.dueAt, now),
  };
  return conditions[status];
}

export function serializeQuiz(quiz: typeof quizzes.$inferSelect, now: Date): QuizMetadata {
  return {
    ...quiz,
    opensAt: quiz.opensAt.toISOString(),
    dueAt: quiz.dueAt.toISOString(),
    status: getQuizStatus(quiz, now),
  };
}

export function serializeAttempt({
  answers,
  correctCount,
  score,
  submittedAt,
}: typeof quizAttempts.$inferSelect): QuizAttempt {
  return { answers, correctCount, score, submittedAt: submittedAt.toISOString() };
}

/** Answers 404 unless the user is the quiz's author or, as row-level security ensures, an assigned student. */
export async function getQuizMetadata(
  { db, user, now }: UserTransaction,
  quizId: string,
): Promise<QuizMetadata> {
  const [quiz] = await db
    .select()
    .from(quizzes)
    .where(and(eq(quizzes.id, quizId), user.role === 'student' ? undefined : eq(quizzes.authorId, user.id)));
  if (!quiz) throw new ApiError('not_found', `quiz ${quizId} does not exist`);
  return serializeQuiz(quiz, now);
}
