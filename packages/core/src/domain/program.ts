import type { StudyItem } from './priorities';

export const TASK_KINDS = ['study', 'questions', 'review'] as const;
export type TaskKind = (typeof TASK_KINDS)[number];

/** The statuses that a student sets. `missed` is derived and never stored. */
export const STORED_TASK_STATUSES = ['pending', 'done'] as const;
export const TASK_STATUSES = [...STORED_TASK_STATUSES, 'missed'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const MAX_WEEK_TASK_COUNT = 100;
export const MAX_TASK_QUESTION_COUNT = 999;
export const MAX_TASK_NOTE_LENGTH = 200;

/** The part of a task that the guidance teacher writes. */
export interface PlannedTask extends StudyItem {
  day: string;
  kind: TaskKind;
  targetQuestions: number;
  note: string | null;
}

interface TaskState {
  status: TaskStatus;
  targetQuestions: number;
  solved: number | null;
}

export interface TaskTotals {
  taskCount: number;
  doneCount: number;
  missedCount: number;
  targetQuestionCount: number;
  solvedQuestionCount: number;
}

export function deriveTaskStatus(
  { status, day }: { status: TaskStatus; day: string },
  today: string,
): TaskStatus {
  return status === 'pending' && day < today ? 'missed' : status;
}

export function sumTargetQuestions(tasks: readonly { targetQuestions: number }[]): number {
  return tasks.reduce((total, task) => total + task.targetQuestions, 0);
}

/** A done task without a `solved` count is taken to have met its target. */
function countSolvedQuestions({ status, targetQuestions, solved }: TaskState): number {
  return solved ?? (status === 'done' ? targetQuestions : 0);
}

export function calculateTaskTotals(tasks: readonly TaskState[]): TaskTotals {
  return {
    taskCount: tasks.length,
    doneCount: tasks.filter((task) => task.status === 'done').length,
    missedCount: tasks.filter((task) => task.status === 'missed').length,
    targetQuestionCount: sumTargetQuestions(tasks),
    solvedQuestionCount: tasks.reduce((total, task) => total + countSolvedQuestions(task), 0),
  };
}
