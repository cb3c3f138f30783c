import { priorityRoutes } from '@netrota/core/api/programPriorities';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function usePriorities(studentId: string): ApiQuery<typeof priorityRoutes.listPriorities> {
  return useApiQuery(priorityRoutes.listPriorities, { params: { studentId } });
}
