import { v4 as generateUuid } from 'uuid';
import { addDaysToDate } from '@netrota/core/domain/dates';
import type { PlannedTask, TaskStatus } from '@netrota/core/domain/program';

export interface DraftTask extends PlannedTask {
  id: string;
  status: TaskStatus;
}

export type TaskContent = Omit<PlannedTask, 'day'>;

function createDraftTask(task: PlannedTask): DraftTask {
  return { ...task, id: generateUuid(), status: 'pending' };
}

export function addTasks(tasks: DraftTask[], content: TaskContent, days: string[]): DraftTask[] {
  return [...tasks, ...days.map((day) => createDraftTask({ ...content, day }))];
}

/** `editedTask` stays on its day if `days` includes it and otherwise moves to the first; the other days get copies. */
export function editTask(
  tasks: DraftTask[],
  editedTask: DraftTask,
  content: TaskContent,
  days: string[],
): DraftTask[] {
  const [firstDay = editedTask.day] = days;
  const day = days.includes(editedTask.day) ? editedTask.day : firstDay;
  const editedTasks = tasks.map((task) =>
    task.id === editedTask.id ? { ...content, id: task.id, status: task.status, day } : task,
  );
  const otherDays = days.filter((otherDay) => otherDay !== day);
  return addTasks(editedTasks, content, otherDays);
}

function isSameActivity(left: PlannedTask, right: PlannedTask): boolean {
  return (
    left.day === right.day &&
    left.subjectId === right.subjectId &&
    left.topicId === right.topicId &&
    left.kind === right.kind
  );
}

/** Replaces the tasks of `days` with `newTasks`. A done task stays, and is not added again. */
export function replaceUnfinishedTasks(
  tasks: DraftTask[],
  days: string[],
  newTasks: PlannedTask[],
): DraftTask[] {
  const keptTasks = tasks.filter((task) => task.status === 'done' || !days.includes(task.day));
  const addedTasks = newTasks.filter((task) => !keptTasks.some((keptTask) => isSameActivity(keptTask, task)));
  return [...keptTasks, ...addedTasks.map(createDraftTask)];
}

export function shiftToNextWeek(tasks: PlannedTask[]): PlannedTask[] {
  return tasks.map((task) => ({ ...task, day: addDaysToDate(task.day, 7) }));
}
