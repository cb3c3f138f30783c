import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { ClassDetail, ClassStudent, ClassSummary } from '@netrota/core/api/classes';
import { collateTurkish } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { classes, users } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';
import { userStatus } from './userQueries';

const classSummaryColumns = {
  ...getTableColumns(classes),
  studentCount: sql<number>`(select count(*)::int from users where class_id = classes.id and deactivated_at is null)`,
  teacherIds: sql<string[]>`array(select id from app.list_class_teachers(classes.id))`,
};

/** The user is a student or teacher of the class, or a parent of a student in it who is not deactivated. */
export function belongsToClass(classId: string): SQL {
  return sql`${users.id} in (
    with students as (select id, deactivated_at from users where class_id = ${classId})
    select id from students
    union all select parent_id from parent_children join students on id = student_id where deactivated_at is null
    union all select teacher_id from class_teachers where class_id = ${classId})`;
}

export function listClasses(db: Database, institutionId: string): Promise<ClassSummary[]> {
  return db
    .select(classSummaryColumns)
    .from(classes)
    .where(eq(classes.institutionId, institutionId))
    .orderBy(classes.gradeLevel, collateTurkish(classes.name));
}

/** Answers 403 for a class that row-level security hides, where a plain read would return no rows. */
export async function getVisibleClass(db: Database, classId: string): Promise<ClassSummary> {
  const [visibleClass] = await db.select(classSummaryColumns).from(classes).where(eq(classes.id, classId));
  if (!visibleClass) throw new ApiError('forbidden', `class ${classId} is not visible to the user`);
  return visibleClass;
}

function listClassStudents(db: Database, classId: string): Promise<ClassStudent[]> {
  const { id, fullName, studentNumber, examTrack, studyField } = users;
  return db
    .select({ id, fullName, studentNumber, examTrack, studyField, status: userStatus })
    .from(users)
    .where(and(eq(users.classId, classId), isNull(users.deactivatedAt)))
    .orderBy(collateTurkish(fullName));
}

function listClassTeachers(db: Database, classId: string): Promise<ClassDetail['teachers']> {
  const fullName = sql<string>`full_name`;
  return db
    .select({ id: sql<string>`id`, fullName })
    .from(sql`app.list_class_teachers(${classId})`)
    .orderBy(collateTurkish(fullName));
}

export async function getClassDetail(db: Database, classId: string): Promise<ClassDetail> {
  return {
    ...(await getVisibleClass(db, classId)),
    students: await listClassStudents(db, classId),
    teachers: await listClassTeachers(db, classId),
  };
}
