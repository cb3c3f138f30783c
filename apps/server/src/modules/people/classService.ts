import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { ClassFields, NewClass } from '@netrota/core/api/classes';
import type { ExamTrack } from '@netrota/core/domain/curriculum';
import { getDefaultExamTrack } from '@netrota/core/domain/users';
import { FOREIGN_KEY_VIOLATION, mapConstraintErrors } from '../../db/databaseErrors';
import { equalsAny } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { classes, classTeachers, users } from '../../db/schema/people';
import { getVisibleClass } from './classQueries';
import { assertAllUsersFound } from './userService';

const throwClassError = mapConstraintErrors({ classes_name_key: 'class_name_taken' });

async function addTeachers(
  { db, user }: UserTransaction,
  classId: string,
  teacherIds: string[],
): Promise<void> {
  const rows = teacherIds.map((teacherId) => ({ institutionId: user.institutionId, classId, teacherId }));
  await insertRows(db, classTeachers, rows, sql`on conflict do nothing`).catch(
    mapConstraintErrors({ [FOREIGN_KEY_VIOLATION]: 'invalid_class_teacher' }),
  );
}

async function removeTeachers(db: Database, classId: string, teacherIds: string[]): Promise<void> {
  await db
    .delete(classTeachers)
    .where(and(eq(classTeachers.classId, classId), equalsAny(classTeachers.teacherId, teacherIds)))
    .catch(mapConstraintErrors({ class_teachers_without_slots: 'teacher_has_lessons' }));
}

async function setStudentTrack(db: Database, examTrack: ExamTrack, conditions: SQL[]): Promise<void> {
  await db
    .update(users)
    .set(examTrack === 'YKS' ? { examTrack } : { examTrack, studyField: null })
    .where(and(eq(users.role, 'student'), ...conditions));
}

/** Returns the class's id. An `id` that exists already is a retry, and changes nothing. */
export async function createClass(
  transaction: UserTransaction,
  {
    id = randomUUID(),
    name,
    gradeLevel,
    examTrack = getDefaultExamTrack(gradeLevel),
    teacherIds = [],
  }: NewClass,
): Promise<string> {
  const { db, user } = transaction;
  const [createdClass] = await db
    .insert(classes)
    .values({ id, institutionId: user.institutionId, name, gradeLevel, examTrack })
    .onConflictDoNothing({ target: classes.id })
    .returning()
    .catch(throwClassError);
  if (!createdClass) return (await getVisibleClass(db, id)).id;
  await addTeachers(transaction, id, teacherIds);
  return id;
}

/** A new track also applies to the students who were on the class's previous track. */
export async function updateClass(
  transaction: UserTransaction,
  classId: string,
  changes: Partial<ClassFields>,
): Promise<void> {
  const { db } = transaction;
  const storedClass = await getVisibleClass(db, classId);
  const { name, gradeLevel, examTrack, teacherIds } = { ...storedClass, ...changes };
  await db
    .update(classes)
    .set({ name, gradeLevel, examTrack })
    .where(eq(classes.id, classId))
    .catch(throwClassError);
  await removeTeachers(db, classId, difference(storedClass.teacherIds, teacherIds));
  await addTeachers(transaction, classId, teacherIds);
  if (examTrack !== storedClass.examTrack) {
    await setStudentTrack(db, examTrack, [
      eq(users.classId, classId),
      eq(users.examTrack, storedClass.examTrack),
    ]);
  }
}

/** Students who join the class take its track. */
export async function moveStudents(db: Database, classId: string, studentIds: string[]): Promise<void> {
  const { examTrack } = await getVisibleClass(db, classId);
  const isSelected = equalsAny(users.id, studentIds);
  await setStudentTrack(db, examTrack, [isSelected, sql`${users.classId} is distinct from ${classId}`]);
  const movedStudents = await db
    .update(users)
    .set({ classId })
    .where(and(isSelected, eq(users.role, 'student')))
    .returning({ id: users.id });
  assertAllUsersFound(studentIds, movedStudents);
}

export async function deleteClass(db: Database, classId: string): Promise<void> {
  await getVisibleClass(db, classId);
  await db
    .update(users)
    .set({ classId: null })
    .where(and(eq(users.classId, classId), isNotNull(users.deactivatedAt)));
  await db
    .delete(classes)
    .where(eq(classes.id, classId))
    .catch(mapConstraintErrors({ users_class_fk: 'class_not_empty' }));
}
