import { sortBy, uniq } from 'es-toolkit';
import type { ProgramInput, TaskInput } from '@netrota/core/api/program';
import { listWeekDates } from '@netrota/core/domain/dates';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { ApiError } from '../../http/ApiError';
import { resolveTopics } from '../topics/queries';
import { notifyProgramsSaved } from './notification';
import { incrementVersions, listStoredWeeks, replaceTasks, type StoredWeek } from './storedWeeks';
import { hasEqualPlannedFields } from './taskIdentity';

async function validateTasks(db: Database, tasks: TaskInput[], weekStart: string): Promise<void> {
  const weekDates = listWeekDates(weekStart);
  const invalidTask = tasks.find((task) => !weekDates.includes(task.day));
  if (invalidTask)
    throw new ApiError('day_outside_week', `day ${invalidTask.day} is not in the week of ${weekStart}`);
  await resolveTopics(
    db,
    tasks.flatMap(({ topicId }) => (topicId ? [{ topicId }] : [])),
  );
}

function hasSameTasks({ storedTasks }: StoredWeek, tasks: TaskInput[]): boolean {
  return (
    storedTasks.length === tasks.length &&
    tasks.every((task, index) => hasEqualPlannedFields(task, storedTasks[index]))
  );
}

/** A student whose stored tasks equal `input.tasks` is skipped, so a retry neither conflicts nor notifies again. */
export async function saveProgram(
  transaction: UserTransaction,
  studentId: string,
  weekStart: string,
  input: ProgramInput,
): Promise<void> {
  const { db, user } = transaction;
  if (!user.isGuidance) throw new ApiError('forbidden', 'only a guidance teacher may save a program');
  const tasks = sortBy(input.tasks, ['day']);
  await validateTasks(db, tasks, weekStart);

  const weeks = await listStoredWeeks(db, uniq([studentId, ...input.copyStudentIds]), weekStart);
  const changedWeeks = weeks.filter((week) => !hasSameTasks(week, tasks));
  if (changedWeeks.length === 0) return;

  const versions = await incrementVersions(transaction, changedWeeks, weekStart);
  const newVersion = versions.get(studentId);
  if (input.version !== undefined && newVersion !== undefined && newVersion !== input.version + 1) {
    throw new ApiError('program_changed', `version must be ${newVersion - 1}, received ${input.version}`);
  }
  await replaceTasks(transaction, changedWeeks, weekStart, tasks);
  if (tasks.length > 0) await notifyProgramsSaved(transaction, versions, weekStart);
}
