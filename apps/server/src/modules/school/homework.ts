import { randomUUID } from 'node:crypto';
import { count, eq, getTableColumns, sql } from 'drizzle-orm';
import type { HomeworkDetail, HomeworkFields } from '@netrota/core/api/schoolHomework';
import type { LessonDetail, LessonKey } from '@netrota/core/api/schoolLessons';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { homework, homeworkCompletions } from '../../db/schema/homework';
import { lessons } from '../../db/schema/lessons';
import { classes } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';
import { notifyAboutStudents } from '../notifications/notify';
import { getOrStoreLesson } from './lessons';
import { createHomeworkText, type HomeworkEvent } from './notificationTexts';
import { listClassMembers } from './roster';

const completedStudentIds = sql<string[]>`array(
  select student_id from homework_completions where homework_id = ${homework.id})`;

/** Homework belongs to the students who are in its class on the due date, and to those who have done it. */
export async function getHomework(db: Database, homeworkId: string): Promise<HomeworkDetail> {
  const [row] = await db
    .select({
      ...getTableColumns(homework),
      slotId: lessons.slotId,
      lessonDate: lessons.date,
      subjectId: lessons.subjectId,
      className: classes.name,
      doneBy: completedStudentIds,
    })
    .from(homework)
    .innerJoin(lessons, eq(lessons.id, homework.lessonId))
    .innerJoin(classes, eq(classes.id, homework.classId))
    .where(eq(homework.id, homeworkId));
  if (!row) throw new ApiError('not_found', `homework ${homeworkId} does not exist`);
  const members = await listClassMembers(db, row.classId, row.dueDate);
  return {
    ...row,
    students: members.filter((member) => member.isEnrolled || row.doneBy.includes(member.studentId)),
  };
}

export function listLessonHomework(db: Database, lessonId: string): Promise<LessonDetail['homework']> {
  return db
    .select({ ...getTableColumns(homework), doneCount: count(homeworkCompletions.studentId) })
    .from(homework)
    .leftJoin(homeworkCompletions, eq(homeworkCompletions.homeworkId, homework.id))
    .where(eq(homework.lessonId, lessonId))
    .groupBy(homework.id)
    .orderBy(homework.dueDate, homework.title);
}

function assertDueDate(dueDate: string, lessonDate: string): void {
  if (dueDate < lessonDate) {
    throw new ApiError('due_before_lesson', `dueDate must not be before ${lessonDate}, received ${dueDate}`);
  }
}

function notifyHomework(
  transaction: UserTransaction,
  event: HomeworkEvent,
  detail: HomeworkDetail,
): Promise<void> {
  return notifyAboutStudents(transaction, {
    kind: 'homework',
    studentIds: detail.students
      .map((student) => student.studentId)
      .filter((id) => !detail.doneBy.includes(id)),
    audience: ['student', 'parent'],
    target: { type: 'homework' },
    createText: (recipient) => createHomeworkText(recipient, event, detail),
  });
}

/** Returns the homework's id. An `id` that exists already is a retry, and changes nothing. */
export async function createHomework(
  transaction: UserTransaction,
  key: LessonKey,
  { id = randomUUID(), ...fields }: HomeworkFields & { id?: string },
): Promise<string> {
  const { db, user } = transaction;
  const lesson = await getOrStoreLesson(transaction, key);
  assertDueDate(fields.dueDate, lesson.date);
  const { rowCount } = await db
    .insert(homework)
    .values({
      ...fields,
      id,
      institutionId: user.institutionId,
      lessonId: lesson.id,
      classId: lesson.classId,
    })
    .onConflictDoNothing();
  const detail = await getHomework(db, id);
  if (rowCount) await notifyHomework(transaction, 'assigned', detail);
  return id;
}

export async function updateHomework(
  transaction: UserTransaction,
  homeworkId: string,
  fields: HomeworkFields,
): Promise<void> {
  const { db } = transaction;
  const { lessonDate, dueDate } = await getHomework(db, homeworkId);
  assertDueDate(fields.dueDate, lessonDate);
  await db.update(homework).set(fields).where(eq(homework.id, homeworkId));
  if (fields.dueDate !== dueDate)
    await notifyHomework(transaction, 'rescheduled', await getHomework(db, homeworkId));
}

export async function deleteHomework(db: Database, homeworkId: string): Promise<void> {
  const { rowCount } = await db.delete(homework).where(eq(homework.id, homeworkId));
  if (!rowCount) throw new ApiError('not_found', `homework ${homeworkId} does not exist`);
}
