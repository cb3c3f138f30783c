import { count, eq, sql } from 'drizzle-orm';
import type { ClassProgram, WeekCompletion } from '@netrota/core/api/program';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import type { UserTransaction } from '../../db/runUserTransaction';
import { programTasks, taskProgress } from '../../db/schema/program';
import { getVisibleClass } from '../people/classQueries';
import { listRosterStudents } from '../users/listRosterStudents';
import { isTaskInWeek } from './queries';

const EMPTY_COMPLETION = { taskCount: 0, doneCount: 0, missedCount: 0 };

/** Adds the week's task counts to each of `students`, with one query. */
export async function addWeekCompletions<Row extends { studentId: string }>(
  { db, now }: UserTransaction,
  students: readonly Row[],
  weekStart: string,
): Promise<(Row & WeekCompletion)[]> {
  const studentIds = students.map((student) => student.studentId);
  const isDone = sql`${taskProgress.status} is not distinct from 'done'`;
  const completions = await db
    .select({
      studentId: programTasks.studentId,
      taskCount: count(),
      doneCount: sql`count(*) filter (where ${isDone})`.mapWith(Number),
      missedCount:
        sql`count(*) filter (where not ${isDone} and ${programTasks.day} < ${getTurkeyDate(now)})`.mapWith(
          Number,
        ),
    })
    .from(programTasks)
    .leftJoin(taskProgress, eq(taskProgress.taskId, programTasks.id))
    .where(isTaskInWeek(studentIds, weekStart))
    .groupBy(programTasks.studentId);
  const completionsByStudentId = new Map(completions.map((completion) => [completion.studentId, completion]));
  return students.map((student) => ({
    ...student,
    ...(completionsByStudentId.get(student.studentId) ?? EMPTY_COMPLETION),
  }));
}

export async function listClassPrograms(
  transaction: UserTransaction,
  classId: string,
  weekStart: string,
): Promise<ClassProgram[]> {
  const { db } = transaction;
  await getVisibleClass(db, classId);
  return addWeekCompletions(transaction, await listRosterStudents(db, classId), weekStart);
}
