import { userRoutes } from '@netrota/core/api/users';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useTeachers(): ApiQuery<typeof userRoutes.listTeachers> {
  return useApiQuery(userRoutes.listTeachers);
}
