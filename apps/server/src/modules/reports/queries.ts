import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Locale } from '@netrota/core/domain/curriculum';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import { collateTurkish } from '../../db/expressions';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { classes, users } from '../../db/schema/people';
import { examResults } from '../../db/schema/results';
import { ApiError } from '../../http/ApiError';
import { getInstitution } from '../institution/queries';
import { getVisibleClass } from '../people/classQueries';
import type { UserRow } from '../users/insertUsers';

export interface ReportStudent extends Pick<UserRow, 'id' | 'fullName' | 'studentNumber' | 'studyField'> {
  className: string | null;
}

export interface ReportMetadata {
  institutionName: string;
  locale: Locale;
  creationDate: string;
}

/** The content of one file. Each of its `handouts` goes to a different family or person. */
export interface Report<Handout> extends ReportMetadata {
  handouts: Handout[];
}

export async function getReportMetadata({ db, user, now }: UserTransaction): Promise<ReportMetadata> {
  const institution = await getInstitution(db, user.institutionId);
  return { institutionName: institution.name, locale: user.locale, creationDate: getTurkeyDate(now) };
}

function listStudents(db: Database, ...conditions: SQL[]): Promise<ReportStudent[]> {
  const { id, fullName, studentNumber, studyField } = users;
  return db
    .select({ id, fullName, studentNumber, studyField, className: classes.name })
    .from(users)
    .leftJoin(classes, eq(classes.id, users.classId))
    .where(and(eq(users.role, 'student'), ...conditions))
    .orderBy(collateTurkish(fullName), id);
}

export async function getReportStudent(db: Database, studentId: string): Promise<ReportStudent> {
  const [student] = await listStudents(db, eq(users.id, studentId));
  if (!student) throw new ApiError('forbidden', `student ${studentId} is not visible to the user`);
  return student;
}

export async function listClassStudents(db: Database, classId: string): Promise<ReportStudent[]> {
  await getVisibleClass(db, classId);
  return listStudents(db, eq(users.classId, classId), isNull(users.deactivatedAt));
}

/** The students who took the exam in this class. A result without a class counts for the current one. */
export async function listClassParticipants(
  db: Database,
  { classId, examId }: { classId: string; examId: string },
): Promise<ReportStudent[]> {
  await getVisibleClass(db, classId);
  const participantIds = db
    .select({ id: users.id })
    .from(examResults)
    .innerJoin(users, eq(users.id, examResults.studentId))
    .where(
      and(
        eq(examResults.examId, examId),
        eq(sql`coalesce(${examResults.classId}, ${users.classId})`, classId),
      ),
    );
  return listStudents(db, inArray(users.id, participantIds), isNull(users.deactivatedAt));
}
