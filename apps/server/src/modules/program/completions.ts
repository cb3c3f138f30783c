import { count, eq, sql } from 'drizzle-orm';
import type { ClassProgram } from '@netrota/core/api/program';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import type { UserTransaction } from '../../db/runUserTransaction';
import { programTasks, taskProgress } from '../../db/schema/program';
import { getVisibleClass } from '../people/classQueries';
import { listRosterStudents } from '../users/listRosterStudents';
import { isTaskInWeek } from './queries';

const EMPTY_COMPLETION = { taskCount: 0, doneCount: 0, missedCount: 0 };

export async function listClassPrograms(
  { db, now }: UserTransaction,
  classId: string,
  weekStart: string,
): Promise<ClassProgram[]> {
  await getVisibleClass(db, classId);
  const students = await listRosterStudents(db, classId);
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
