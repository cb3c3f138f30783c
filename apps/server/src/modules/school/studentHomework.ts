import { and, count, eq, getTableColumns, gte, lt, not, sql } from 'drizzle-orm';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import type { StudentHomework } from '@netrota/core/api/schoolHomework';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import { fetchPage } from '../../db/pagination';
import type { UserTransaction } from '../../db/runUserTransaction';
import { homework, homeworkCompletions } from '../../db/schema/homework';
import { classEnrollments, lessons } from '../../db/schema/lessons';
import { ApiError } from '../../http/ApiError';
import { isEnrolledOn } from './roster';

const isAssigned = isEnrolledOn(homework.classId, homework.dueDate);
const isCompleted = sql<boolean>`exists (
  select from homework_completions
  where homework_id = ${homework.id} and student_id = ${classEnrollments.studentId})`;

export function listStudentHomework(
  { db, now }: UserTransaction,
  studentId: string,
  page: PageQuery,
): Promise<Page<StudentHomework>> {
  const today = getTurkeyDate(now);
  const query = db
    .select({ ...getTableColumns(homework), subjectId: lessons.subjectId, isDone: isCompleted })
    .from(classEnrollments)
    .innerJoin(homework, isAssigned)
    .innerJoin(lessons, eq(lessons.id, homework.lessonId))
    .where(eq(classEnrollments.studentId, studentId))
    .orderBy(lt(homework.dueDate, today), sql`abs(${homework.dueDate} - ${today}::date)`, homework.id);
  return fetchPage(query, page);
}

const getPendingCountQuery = definePreparedQuery((db) =>
  db
    .select({ homeworkCount: count() })
    .from(classEnrollments)
    .innerJoin(homework, isAssigned)
    .where(
      and(
        eq(classEnrollments.studentId, sql.placeholder('studentId')),
        gte(homework.dueDate, sql.placeholder('today')),
        not(isCompleted),
      ),
    )
    .prepare('count_pending_homework'),
);

export async function countPendingHomework({ db, now }: UserTransaction, studentId: string): Promise<number> {
  const [row] = await getPendingCountQuery(db).execute({ studentId, today: getTurkeyDate(now) });
  return row?.homeworkCount ?? 0;
}

export async function setCompletion(
  { db, user }: UserTransaction,
  homeworkId: string,
  isDone: boolean,
): Promise<void> {
  if ((await db.$count(homework, eq(homework.id, homeworkId))) === 0) {
    throw new ApiError('not_found', `homework ${homeworkId} does not exist`);
  }
  if (isDone) {
    await db
      .insert(homeworkCompletions)
      .values({ institutionId: user.institutionId, homeworkId, studentId: user.id })
      .onConflictDoNothing();
  } else {
    await db
      .delete(homeworkCompletions)
      .where(and(eq(homeworkCompletions.homeworkId, homeworkId), eq(homeworkCompletions.studentId, user.id)));
  }
}
