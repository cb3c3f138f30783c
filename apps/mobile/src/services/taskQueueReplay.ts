import { programRoutes } from '@netrota/core/api/program';
import { useSessionStore } from '../store/sessionStore';
import { dequeueTaskChange, getTaskQueue, type TaskChange } from '../store/taskQueueStore';
import type { ApiClient } from './apiClient';
import { RequestError } from './RequestError';

const PERMANENT_FAILURE_STATUSES = [400, 403, 404];

function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof RequestError && PERMANENT_FAILURE_STATUSES.some((status) => status === error.status)
  );
}

async function sendTaskChange(api: ApiClient, { taskId, ...body }: TaskChange): Promise<TaskChange> {
  const { status, solved, changedAt } = await api.callRoute(programRoutes.updateTask, {
    params: { taskId },
    body,
  });
  return {
    taskId,
    solved,
    status: status === 'done' ? 'done' : 'pending',
    changedAt: changedAt ?? body.changedAt,
  };
}

/**
 * Returns a function that sends the queued changes of `userId` in order, one at a time. It stops
 * when that user is no longer signed in, and at a failure that a later call can retry.
 */
export function createTaskQueueReplayer(
  api: ApiClient,
  userId: string,
  onChangeDropped: () => void,
): () => Promise<void> {
  let isReplaying = false;

  function getNextChange(): TaskChange | undefined {
    return useSessionStore.getState().user?.id === userId ? getTaskQueue(userId).queued[0] : undefined;
  }

  return async function replayQueue() {
    if (isReplaying) return;
    isReplaying = true;
    for (let change = getNextChange(); change; change = getNextChange()) {
      try {
        dequeueTaskChange(userId, change, await sendTaskChange(api, change));
      } catch (error) {
        if (!isPermanentFailure(error)) break;
        dequeueTaskChange(userId, change, null);
        onChangeDropped();
      }
    }
    isReplaying = false;
  };
}
