import { min } from 'date-fns/min';
import { eq, lte } from 'drizzle-orm';
import type { ProgramTask, TaskProgress } from '@netrota/core/api/program';
import type { UserTransaction } from '../../db/runUserTransaction';
import { programTasks, taskProgress } from '../../db/schema/program';
import { ApiError } from '../../http/ApiError';
import { listTasks } from './queries';

function createNotFoundError(taskId: string): ApiError {
  return new ApiError('not_found', `task ${taskId} is not in the student's programs`);
}

/** Stores `progress` unless the stored change is later, and returns the task's resulting state. */
export async function updateTask(
  transaction: UserTransaction,
  taskId: string,
  progress: TaskProgress,
): Promise<ProgramTask> {
  const { db, user, now } = transaction;
  const [task] = await db
    .select({ weekStart: programTasks.weekStart })
    .from(programTasks)
    .where(eq(programTasks.id, taskId));
  if (!task) throw createNotFoundError(taskId);

  // Without the clamp, a phone whose clock is ahead would block every later change.
  const values = { ...progress, changedAt: min([progress.changedAt, now]) };
  await db
    .insert(taskProgress)
    .values({ ...values, taskId, studentId: user.id, institutionId: user.institutionId })
    .onConflictDoUpdate({
      target: taskProgress.taskId,
      set: values,
      setWhere: lte(taskProgress.changedAt, values.changedAt),
    });

  const weekTasks = await listTasks(transaction, user.id, task.weekStart);
  const updatedTask = weekTasks.find(({ id }) => id === taskId);
  if (!updatedTask) throw createNotFoundError(taskId);
  return updatedTask;
}
