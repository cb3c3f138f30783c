import { useQueryClient } from '@tanstack/react-query';
import { homeRoutes } from '@netrota/core/api/home';
import { programRoutes } from '@netrota/core/api/program';
import type { RouteResponse } from '@netrota/core/api/route';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { createQueryKey, TRANSIENT_QUERY_OPTIONS, useApiQuery, type ApiQuery } from '../api/useApiQuery';

/** Starts from the week in the cached home screen, so the program opens offline even on its first visit. */
export function useProgram(studentId: string, weekStart: string): ApiQuery<typeof programRoutes.getProgram> {
  const homeKey = createQueryKey(homeRoutes.getStudentHome, { params: { studentId } });
  const home = useQueryClient().getQueryState<RouteResponse<typeof homeRoutes.getStudentHome>>(homeKey);
  const homeWeek = home?.data?.program.week;
  return useApiQuery(
    programRoutes.getProgram,
    { params: { studentId, weekStart } },
    {
      initialData: homeWeek?.weekStart === weekStart ? homeWeek : undefined,
      initialDataUpdatedAt: home?.dataUpdatedAt,
      staleTime: 0,
    },
  );
}

export function useSaveProgram(): ApiMutation<typeof programRoutes.saveProgram> {
  return useApiMutation(programRoutes.saveProgram, INLINE_ERROR_OPTIONS);
}

export function useClassPrograms(
  classId: string,
  weekStart: string,
): ApiQuery<typeof programRoutes.listClassPrograms> {
  return useApiQuery(
    programRoutes.listClassPrograms,
    { params: { classId, weekStart } },
    TRANSIENT_QUERY_OPTIONS,
  );
}
