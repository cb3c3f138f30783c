import { userRoutes } from '@netrota/core/api/people';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useTeachers(): ApiQuery<typeof userRoutes.listTeachers> {
  return useApiQuery(userRoutes.listTeachers);
}
