import { randomUUID } from 'node:crypto';
import { partition, pull } from 'es-toolkit';
import type { TaskInput } from '@netrota/core/api/program';
import { PLANNED_FIELDS } from './queries';

type IdentifiedTask = TaskInput & { id: string };

export function hasEqualPlannedFields(task: TaskInput, storedTask: TaskInput | undefined): boolean {
  return PLANNED_FIELDS.every((field) => task[field] === storedTask?.[field]);
}

/**
 * Gives each of `tasks` the id of the stored task that it replaces, which keeps the student's progress:
 * the one with its `id`, or else an unmatched one with equal planned fields. Any other task gets a new id.
 */
export function assignTaskIds(tasks: TaskInput[], storedTasks: IdentifiedTask[]): IdentifiedTask[] {
  const [referencedTasks, unmatchedTasks] = partition(storedTasks, ({ id }) =>
    tasks.some((task) => task.id === id),
  );
  return tasks.map((task) => {
    const storedTask =
      referencedTasks.find(({ id }) => id === task.id) ??
      unmatchedTasks.find((candidate) => hasEqualPlannedFields(task, candidate));
    if (!storedTask) return { ...task, id: randomUUID() };
    pull(unmatchedTasks, [storedTask]);
    return { ...task, id: storedTask.id };
  });
}
