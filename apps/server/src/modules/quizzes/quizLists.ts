import { and, count, desc, eq, isNull, sql } from 'drizzle-orm';
import type { AssignedQuiz, AuthoredQuiz } from '@netrota/core/api/quizSchemas';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import type { QuizStatus } from '@netrota/core/domain/quizzes';
import { compareTurkishText } from '@netrota/core/domain/text';
import { fetchPage } from '../../db/pagination';
import type { UserTransaction } from '../../db/runUserTransaction';
import { classes, users } from '../../db/schema/people';
import { quizAssignees, quizAttempts, quizzes } from '../../db/schema/quizzes';
import { isCountedAssignee } from './assignees';
import { hasStatus, isAssigneeAttempt, serializeQuiz } from './queries';

export async function listAuthoredQuizzes(
  { db, user, now }: UserTransaction,
  { status, quizId, ...pageQuery }: PageQuery & { status?: QuizStatus; quizId?: string },
): Promise<Page<AuthoredQuiz>> {
  const statistics = db
    .select({
      classNames: sql<string[]>`coalesce(array_agg(distinct ${classes.name}), '{}')`.as('class_names'),
      assigneeCount: count().as('assignee_count'),
      attemptCount: count(quizAttempts.score).as('attempt_count'),
      averageScore: sql<number | null>`round(avg(${quizAttempts.score}), 2)::float`.as('average_score'),
    })
    .from(quizAssignees)
    .innerJoin(users, eq(users.id, quizAssignees.studentId))
    .innerJoin(classes, eq(classes.id, users.classId))
    .leftJoin(quizAttempts, isAssigneeAttempt)
    .where(and(eq(quizAssignees.quizId, quizzes.id), isCountedAssignee))
    .as('statistics');
  const query = db
    .select()
    .from(quizzes)
    .crossJoinLateral(statistics)
    .where(
      and(
        eq(quizzes.authorId, user.id),
        status && hasStatus(status, now),
        quizId ? eq(quizzes.id, quizId) : undefined,
      ),
    )
    .orderBy(status === 'closed' ? desc(quizzes.dueAt) : quizzes.dueAt, quizzes.id);
  const page = await fetchPage(query, pageQuery);
  const items = page.items.map((row) => ({
    ...serializeQuiz(row.quizzes, now),
    ...row.statistics,
    classNames: row.statistics.classNames.toSorted(compareTurkishText),
  }));
  return { ...page, items };
}

export async function listAssignedQuizzes(
  { db, user, now }: UserTransaction,
  pageQuery: PageQuery,
): Promise<Page<AssignedQuiz>> {
  const isPending = and(hasStatus('open', now), isNull(quizAttempts.quizId));
  const query = db
    .select({ quiz: quizzes, score: quizAttempts.score })
    .from(quizAssignees)
    .innerJoin(quizzes, eq(quizzes.id, quizAssignees.quizId))
    .leftJoin(quizAttempts, isAssigneeAttempt)
    .where(eq(quizAssignees.studentId, user.id))
    // Each CASE is null for the other groups, and nulls sort last.
    .orderBy(
      sql`case when ${isPending} then ${quizzes.dueAt} end`,
      sql`case when ${hasStatus('upcoming', now)} then ${quizzes.opensAt} end`,
      desc(quizzes.dueAt),
      quizzes.id,
    );
  const page = await fetchPage(query, pageQuery);
  return { ...page, items: page.items.map(({ quiz, score }) => ({ ...serializeQuiz(quiz, now), score })) };
}
