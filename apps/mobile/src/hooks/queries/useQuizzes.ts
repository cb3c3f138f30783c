import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import {
  quizAttemptSchema,
  type AssignedQuiz,
  type AuthoredQuiz,
  type QuizAttempt,
} from '@netrota/core/api/quizSchemas';
import { quizRoutes } from '@netrota/core/api/quizzes';
import type { QuizAnswer, QuizStatus } from '@netrota/core/domain/quizzes';
import { RequestError } from '../../services/RequestError';
import { deleteQuizDraft } from '../../store/quizDraftStore';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';
import { useServices } from '../useServices';

// A quiz's status changes with time, and the phone's clock cannot be trusted to say how old a response is.
const ALWAYS_REFETCH_OPTIONS = {
  refetchOnMount: 'always',
  refetchOnReconnect: 'always',
  refetchOnWindowFocus: 'always',
} as const;

export function useAuthoredQuizzes(status: QuizStatus): PagedQuery<AuthoredQuiz> {
  return usePagedQuery(quizRoutes.listAuthoredQuizzes, { query: { status } });
}

export function useAssignedQuizzes(): PagedQuery<AssignedQuiz> {
  return usePagedQuery(quizRoutes.listAssignedQuizzes);
}

export function useQuiz(quizId: string): ApiQuery<typeof quizRoutes.getQuiz> {
  return useApiQuery(quizRoutes.getQuiz, { params: { quizId } }, ALWAYS_REFETCH_OPTIONS);
}

export function useQuizResults(quizId: string): ApiQuery<typeof quizRoutes.getQuizResults> {
  return useApiQuery(quizRoutes.getQuizResults, { params: { quizId } }, ALWAYS_REFETCH_OPTIONS);
}

export function useCreateQuiz(): ApiMutation<typeof quizRoutes.createQuiz> {
  return useApiMutation(quizRoutes.createQuiz, INLINE_ERROR_OPTIONS);
}

export function useUpdateQuiz(): ApiMutation<typeof quizRoutes.updateQuiz> {
  return useApiMutation(quizRoutes.updateQuiz, INLINE_ERROR_OPTIONS);
}

export function useExtendQuiz(): ApiMutation<typeof quizRoutes.extendQuiz> {
  return useApiMutation(quizRoutes.extendQuiz, INLINE_ERROR_OPTIONS);
}

export function useDeleteQuiz(): ApiMutation<typeof quizRoutes.deleteQuiz> {
  return useApiMutation(quizRoutes.deleteQuiz);
}

export type AttemptMutation = UseMutationResult<QuizAttempt, Error, QuizAnswer[]>;

/** A retry after a lost response succeeds with the attempt that the server stored. */
export function useSubmitAttempt(quizId: string): AttemptMutation {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answers: QuizAnswer[]) =>
      api
        .callRoute(quizRoutes.submitAttempt, { params: { quizId }, body: { answers } })
        .catch((error: unknown) => {
          if (error instanceof RequestError && error.code === 'already_submitted')
            return quizAttemptSchema.parse(error.details);
          throw error;
        }),
    onSuccess: () => deleteQuizDraft(quizId),
    // A refusal means that the quiz's status has changed too.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
