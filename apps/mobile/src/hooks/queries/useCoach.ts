import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';
import {
  coachRoutes,
  type CoachErrorCode,
  type CoachMessage,
  type CoachQuestion,
} from '@netrota/core/api/coach';
import type { Page } from '@netrota/core/api/schemas';
import { REPLY_TIMEOUT_MS } from '@netrota/core/domain/coach';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';
import { useSocket } from '../api/useSocket';

export type CoachFailureCode = CoachErrorCode | 'timeout' | 'connection_needed';
type CoachOutcome = { type: 'reply'; text: string } | { type: 'error'; code: CoachFailureCode };

const CONNECTION_NEEDED: CoachOutcome = { type: 'error', code: 'connection_needed' };
const MESSAGES_FILTER = { queryKey: [coachRoutes.listMessages.path] };
const STATUS_FILTER = { queryKey: [coachRoutes.getStatus.path] };

export function useCoachStatus(): ApiQuery<typeof coachRoutes.getStatus> {
  return useApiQuery(coachRoutes.getStatus);
}

export function useCoachMessages(): PagedQuery<CoachMessage> {
  return usePagedQuery(coachRoutes.listMessages);
}

/** Shows an exchange in the thread before the refetch returns it. */
function cacheExchange(queryClient: QueryClient, question: string, reply: string): void {
  const createdAt = new Date().toISOString();
  const messages: CoachMessage[] = [
    { id: generateUuid(), role: 'assistant', text: reply, createdAt },
    { id: generateUuid(), role: 'user', text: question, createdAt },
  ];
  queryClient.setQueriesData<InfiniteData<Page<CoachMessage>>>(MESSAGES_FILTER, (data) => {
    const [newestPage, ...olderPages] = data?.pages ?? [];
    if (!data || !newestPage) return data;
    return { ...data, pages: [{ ...newestPage, items: [...messages, ...newestPage.items] }, ...olderPages] };
  });
}

/** Sends one question at a time over the coach socket. A refusal, a timeout or a lost connection is an outcome. */
export function useAskCoach(): UseMutationResult<CoachOutcome, Error, CoachQuestion> {
  const queryClient = useQueryClient();
  const resolveOutcomeRef = useRef<(outcome: CoachOutcome) => void>(null);
  const socketRef = useSocket(coachRoutes.openSocket, {
    onMessage: (answer) => resolveOutcomeRef.current?.(answer),
    onClose: () => resolveOutcomeRef.current?.(CONNECTION_NEEDED),
  });

  async function sendQuestion(question: CoachQuestion): Promise<CoachOutcome> {
    const socket = socketRef.current;
    if (!socket) return CONNECTION_NEEDED;
    const outcome = new Promise<CoachOutcome>((resolve) => {
      resolveOutcomeRef.current = resolve;
    });
    const timer = setTimeout(() => {
      resolveOutcomeRef.current?.({ type: 'error', code: 'timeout' });
      // Closing cancels the question on the server, and keeps a late reply from answering the next one.
      socket.reconnect();
    }, REPLY_TIMEOUT_MS);
    socket.sendMessage(question);
    return outcome.finally(() => clearTimeout(timer));
  }

  return useMutation({
    mutationFn: sendQuestion,
    onSuccess: (outcome, question) => {
      if (outcome.type === 'reply') cacheExchange(queryClient, question.text, outcome.text);
      void queryClient.invalidateQueries(MESSAGES_FILTER);
      void queryClient.invalidateQueries(STATUS_FILTER);
    },
  });
}
