import { max } from 'date-fns/max';
import { useShallow } from 'zustand/react/shallow';
import type { ProgramTask } from '@netrota/core/api/program';
import { calculateTaskTotals, deriveTaskStatus, type TaskTotals } from '@netrota/core/domain/program';
import {
  applyTaskQueue,
  enqueueTaskChange,
  getTaskQueue,
  useTaskQueueStore,
  type LiveTask,
  type TaskQueue,
} from '../store/taskQueueStore';
import { useToday } from './useTurkeyClock';
import { useUser } from './useUser';

export interface TaskEntry {
  isDone: boolean;
  solved: number | null;
}

/** The component renders again only when a field of the selected value changes. */
function useQueueSelector<Value>(selectValue: (queue: TaskQueue) => Value): Value {
  const user = useUser();
  return useTaskQueueStore(useShallow((state) => selectValue(getTaskQueue(user.id, state))));
}

function getLiveTask(task: ProgramTask, queue: TaskQueue, today: string): LiveTask {
  const liveTask = applyTaskQueue(task, queue);
  return { ...liveTask, status: deriveTaskStatus(liveTask, today) };
}

export function useLiveTask(task: ProgramTask): LiveTask {
  const today = useToday();
  return useQueueSelector((queue) => getLiveTask(task, queue, today));
}

export function useTaskTotals(tasks: readonly ProgramTask[]): TaskTotals {
  const today = useToday();
  return useQueueSelector((queue) =>
    calculateTaskTotals(tasks.map((task) => getLiveTask(task, queue, today))),
  );
}

export function useQueuedTaskCount(): number {
  return useQueueSelector(({ queued }) => new Set(queued.map((change) => change.taskId)).size);
}

/** Returns a function that queues a change of `task`, online or not. */
export function useTaskUpdater(task: LiveTask): (entry: TaskEntry) => void {
  const user = useUser();
  return ({ isDone, solved }) =>
    enqueueTaskChange(user.id, {
      taskId: task.id,
      status: isDone ? 'done' : 'pending',
      solved,
      // The server ignores an earlier changedAt, which a phone with a slow clock would otherwise send.
      changedAt: max([new Date(), task.changedAt ?? 0]).toISOString(),
    });
}
