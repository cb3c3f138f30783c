import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { examRoutes, type ExamSummary } from '@netrota/core/api/exams';
import { resultRoutes, type ResultDetail } from '@netrota/core/api/results';
import type { ExamType } from '@netrota/core/domain/curriculum';
import { hasErrorCode } from '../../services/RequestError';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { TRANSIENT_QUERY_OPTIONS, useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';
import { useServices } from '../useServices';

export function useExams(examType?: ExamType): PagedQuery<ExamSummary> {
  return usePagedQuery(examRoutes.listExams, { query: { examType } });
}

export function useExam(examId: string): ApiQuery<typeof examRoutes.getExam> {
  return useApiQuery(examRoutes.getExam, { params: { examId } });
}

export function useExamParticipants(examId: string): ApiQuery<typeof examRoutes.listParticipants> {
  return useApiQuery(examRoutes.listParticipants, { params: { examId } }, TRANSIENT_QUERY_OPTIONS);
}

/** The stored result, or `null` if there is none. It is never cached: a form must not start from stale counts. */
export function useEditableResult(studentId: string, examId: string): UseQueryResult<ResultDetail | null> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['editableResult', studentId, examId],
    queryFn: () =>
      api.callRoute(resultRoutes.getResult, { params: { studentId, examId } }).catch((error: unknown) => {
        if (hasErrorCode(error, 'not_found')) return null;
        throw error;
      }),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useCreateExam(): ApiMutation<typeof examRoutes.createExam> {
  return useApiMutation(examRoutes.createExam);
}

export function useUpdateExam(): ApiMutation<typeof examRoutes.updateExam> {
  return useApiMutation(examRoutes.updateExam);
}

/** It stays pending until the exam is refetched, so that a control does not show the old state in between. */
export function useUpdateExamVisibility(): ApiMutation<typeof examRoutes.updateExam> {
  const queryClient = useQueryClient();
  return useApiMutation(examRoutes.updateExam, { onSuccess: () => queryClient.invalidateQueries() });
}

export function useDeleteExam(): ApiMutation<typeof examRoutes.deleteExam> {
  return useApiMutation(examRoutes.deleteExam);
}

export function useSaveResult(): ApiMutation<typeof examRoutes.saveResult> {
  return useApiMutation(examRoutes.saveResult);
}

export function useDeleteResult(): ApiMutation<typeof examRoutes.deleteResult> {
  return useApiMutation(examRoutes.deleteResult);
}
