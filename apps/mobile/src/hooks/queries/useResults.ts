import { useQueries } from '@tanstack/react-query';
import { resultRoutes, type ReportScope, type ResultDetail } from '@netrota/core/api/results';
import type { QueryState } from '../api/queryState';
import { createQueryKey, useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { useServices } from '../useServices';

export function useResults(studentId: string): ApiQuery<typeof resultRoutes.listResults> {
  return useApiQuery(resultRoutes.listResults, { params: { studentId } });
}

export function useResult(studentId: string, examId: string): ApiQuery<typeof resultRoutes.getResult> {
  return useApiQuery(resultRoutes.getResult, { params: { studentId, examId } });
}

/** The results of `examIds`, in that order, from the same cache as `useResult`. */
export function useComparedResults(studentId: string, examIds: string[]): QueryState<ResultDetail[]> {
  const { api } = useServices();
  const queries = useQueries({
    queries: examIds.map((examId) => {
      const input = { params: { studentId, examId } };
      return {
        queryKey: createQueryKey(resultRoutes.getResult, input),
        queryFn: () => api.callRoute(resultRoutes.getResult, input),
      };
    }),
  });
  const results = queries.flatMap((query) => query.data ?? []);
  return {
    data: results.length === examIds.length ? results : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
  };
}

export function useProgress(
  studentId: string,
  scope: ReportScope,
): ApiQuery<typeof resultRoutes.getProgress> {
  return useApiQuery(resultRoutes.getProgress, { params: { studentId }, query: scope });
}

export function useTopicHistory(
  studentId: string,
  topicId: string,
): ApiQuery<typeof resultRoutes.listTopicHistory> {
  return useApiQuery(resultRoutes.listTopicHistory, { params: { studentId, topicId } });
}
