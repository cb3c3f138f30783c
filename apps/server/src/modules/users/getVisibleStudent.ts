import { and, eq, sql } from 'drizzle-orm';
import type { ExamTrack, StudyField } from '@netrota/core/domain/curriculum';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import type { Database } from '../../db/pools';
import { users } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';

export interface Student {
  id: string;
  institutionId: string;
  fullName: string;
  classId: string | null;
  examTrack: ExamTrack | null;
  studyField: StudyField | null;
}

const getStudentQuery = definePreparedQuery((db) => {
  const { id, institutionId, fullName, classId, examTrack, studyField } = users;
  return db
    .select({ id, institutionId, fullName, classId, examTrack, studyField })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('studentId')), eq(users.role, 'student')))
    .prepare('get_student');
});

/** Answers 403 for a student whom row-level security hides, where a plain read would return no rows. */
export async function getVisibleStudent(db: Database, studentId: string): Promise<Student> {
  const [student] = await getStudentQuery(db).execute({ studentId });
  if (!student) throw new ApiError('forbidden', `student ${studentId} is not visible to the user`);
  return student;
}
