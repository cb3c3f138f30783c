import { useEffect, useState } from 'react';
import { i18n } from '../i18n';
import { createTaskQueueReplayer } from '../services/taskQueueReplay';
import { showToast } from '../utils/toast';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useQueuedTaskCount } from './useTaskQueue';
import { useUser } from './useUser';

const RETRY_INTERVAL_MS = 15_000;

function showDroppedChangeToast(): void {
  showToast(i18n.t('queue.dropped', { ns: 'program' }), 'error');
}

/** Sends the user's queued task changes whenever the app is online. */
export function useTaskQueueReplay(): void {
  const { api } = useServices();
  const user = useUser();
  const isOnline = useIsOnline();
  const queuedTaskCount = useQueuedTaskCount();
  const [replayQueue] = useState(() => createTaskQueueReplayer(api, user.id, showDroppedChangeToast));

  useEffect(() => {
    if (!isOnline || queuedTaskCount === 0) return;
    void replayQueue();
    const timer = setInterval(() => void replayQueue(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, queuedTaskCount, replayQueue]);
}
