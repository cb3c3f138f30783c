import type { ProgramTask, TaskProgress } from '@netrota/core/api/program';
import { createPersistedStore } from './createPersistedStore';

const MAX_CONFIRMED_CHANGE_COUNT = 200;

export interface TaskChange extends TaskProgress {
  taskId: string;
}

export interface TaskQueue {
  /** Changes that the server has not answered, oldest first. */
  queued: TaskChange[];
  /** The server's latest answers. They override a task that was read before the change was stored. */
  confirmed: TaskChange[];
}

interface TaskQueueState {
  queuesByUserId: Partial<Record<string, TaskQueue>>;
}

export interface LiveTask extends ProgramTask {
  isQueued: boolean;
}

const EMPTY_QUEUE: TaskQueue = { queued: [], confirmed: [] };

export const useTaskQueueStore = createPersistedStore<TaskQueueState>('task-queue', { queuesByUserId: {} });

export function getTaskQueue(userId: string, state = useTaskQueueStore.getState()): TaskQueue {
  return state.queuesByUserId[userId] ?? EMPTY_QUEUE;
}

function setTaskQueue(userId: string, queue: TaskQueue | undefined): void {
  useTaskQueueStore.setState((state) => ({ queuesByUserId: { ...state.queuesByUserId, [userId]: queue } }));
}

export function enqueueTaskChange(userId: string, change: TaskChange): void {
  const { queued, confirmed } = getTaskQueue(userId);
  setTaskQueue(userId, { queued: [...queued, change], confirmed });
}

/** Removes `change` from the queue. `confirmedChange` is the server's resulting state, or `null` after a refusal. */
export function dequeueTaskChange(
  userId: string,
  change: TaskChange,
  confirmedChange: TaskChange | null,
): void {
  const { queued, confirmed } = getTaskQueue(userId);
  // Signing out deletes the queue, possibly while a request is in flight.
  if (queued[0] !== change) return;
  setTaskQueue(userId, {
    queued: queued.slice(1),
    confirmed: confirmedChange
      ? [...confirmed, confirmedChange].slice(-MAX_CONFIRMED_CHANGE_COUNT)
      : confirmed,
  });
}

export function deleteTaskQueue(userId: string): void {
  setTaskQueue(userId, undefined);
}

/** Returns `task` with its last queued change, or else with a confirmed change that `task` predates. */
export function applyTaskQueue(task: ProgramTask, { queued, confirmed }: TaskQueue): LiveTask {
  const queuedChanges = queued.filter(({ taskId }) => taskId === task.id);
  const confirmedChanges = confirmed.filter(
    ({ taskId, changedAt }) => taskId === task.id && changedAt >= (task.changedAt ?? ''),
  );
  const { status, solved, changedAt } = queuedChanges.at(-1) ?? confirmedChanges.at(-1) ?? task;
  return { ...task, status, solved, changedAt, isQueued: queuedChanges.length > 0 };
}
