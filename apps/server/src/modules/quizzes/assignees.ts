import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { AssignableClass, QuizAssignee } from '@netrota/core/api/quizSchemas';
import { collateTurkish, selectJsonRows } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { classes, classTeachers, users } from '../../db/schema/people';
import { quizAssignees, quizAttempts } from '../../db/schema/quizzes';
import { isAssigneeAttempt, serializeAttempt } from './queries';

/** A deactivated student is no longer expected to submit, but their attempt stays in the results. */
export const isCountedAssignee = or(isNull(users.deactivatedAt), isNotNull(quizAttempts.quizId));

export function listAssignableClasses({ db, user }: UserTransaction): Promise<AssignableClass[]> {
  const students = selectJsonRows<AssignableClass['students'][number]>(sql`
    select ${users.id}, ${users.fullName} as "fullName", ${users.studentNumber} as "studentNumber" from ${users}
    where ${users.classId} = ${classes.id} and ${users.deactivatedAt} is null
    order by ${collateTurkish(users.fullName)}`);
  return db
    .select({ id: classes.id, name: classes.name, students })
    .from(classTeachers)
    .innerJoin(classes, eq(classes.id, classTeachers.classId))
    .where(eq(classTeachers.teacherId, user.id))
    .orderBy(classes.gradeLevel, collateTurkish(classes.name));
}

/** The assignees in the teacher's current classes, highest score first. */
export async function listAssignees(db: Database, quizId: string): Promise<QuizAssignee[]> {
  const { id, fullName, studentNumber } = users;
  const rows = await db
    .select({ id, fullName, studentNumber, className: classes.name, attempt: quizAttempts })
    .from(quizAssignees)
    .innerJoin(users, eq(users.id, quizAssignees.studentId))
    .innerJoin(classes, eq(classes.id, users.classId))
    .leftJoin(quizAttempts, isAssigneeAttempt)
    .where(and(eq(quizAssignees.quizId, quizId), isCountedAssignee))
    .orderBy(sql`${quizAttempts.score} desc nulls last`, collateTurkish(fullName));
  return rows.map((row) => ({ ...row, attempt: row.attempt && serializeAttempt(row.attempt) }));
}

/** Row-level security answers 403 unless each of `studentIds` is an active student of the teacher's classes. */
export async function replaceAssignees(
  { db, user }: UserTransaction,
  quizId: string,
  studentIds: string[],
): Promise<void> {
  const { institutionId } = user;
  await db.delete(quizAssignees).where(eq(quizAssignees.quizId, quizId));
  await insertRows(
    db,
    quizAssignees,
    studentIds.map((studentId) => ({ institutionId, quizId, studentId })),
  );
}
