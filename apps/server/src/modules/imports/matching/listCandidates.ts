import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { ImportStudent } from '@netrota/core/api/importSchemas';
import { collateTurkish } from '../../../db/expressions';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { classes, users } from '../../../db/schema/people';
import { examResults } from '../../../db/schema/results';
import type { UserRow } from '../../users/insertUsers';

export type Candidate = ImportStudent & Pick<UserRow, 'email' | 'classId' | 'studyField'>;

/**
 * The active students. With `examId`, also the deactivated ones who have a result in it, and
 * `className` is the class in which the student took the exam.
 */
export function listCandidates({ db, user }: UserTransaction, examId?: string): Promise<Candidate[]> {
  const { id, fullName, studentNumber, email, classId, studyField } = users;
  return db
    .select({ id, fullName, studentNumber, email, classId, studyField, className: classes.name })
    .from(users)
    .leftJoin(
      examResults,
      examId ? and(eq(examResults.studentId, id), eq(examResults.examId, examId)) : sql`false`,
    )
    .leftJoin(classes, eq(classes.id, sql`coalesce(${examResults.classId}, ${classId})`))
    .where(
      and(
        eq(users.institutionId, user.institutionId),
        eq(users.role, 'student'),
        or(isNull(users.deactivatedAt), isNotNull(examResults.examId)),
      ),
    )
    .orderBy(classes.gradeLevel, collateTurkish(classes.name), collateTurkish(fullName));
}
