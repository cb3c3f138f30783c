import { and, count, eq, isNull, sql } from 'drizzle-orm';
import type { QuizSummary } from '@netrota/core/api/quizzes';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import type { UserTransaction } from '../../db/runUserTransaction';
import { quizAssignees, quizAttempts, quizzes } from '../../db/schema/quizzes';
import type { Student } from '../users/getVisibleStudent';
import { hasStatus, isAssigneeAttempt } from './queries';

const getPendingCountQuery = definePreparedQuery((db) =>
  db
    .select({ pendingCount: count() })
    .from(quizAssignees)
    .innerJoin(quizzes, eq(quizzes.id, quizAssignees.quizId))
    .leftJoin(quizAttempts, isAssigneeAttempt)
    .where(
      and(
        eq(quizAssignees.studentId, sql.placeholder('studentId')),
        hasStatus('open', sql.placeholder('now')),
        isNull(quizAttempts.quizId),
      ),
    )
    .prepare('count_pending_quizzes'),
);

export async function getQuizSummary({ db, now }: UserTransaction, student: Student): Promise<QuizSummary> {
  const [summary] = await getPendingCountQuery(db).execute({ studentId: student.id, now });
  return { pendingCount: summary?.pendingCount ?? 0 };
}
