import { classRoutes } from '@netrota/core/api/classes';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useClasses(): ApiQuery<typeof classRoutes.listClasses> {
  return useApiQuery(classRoutes.listClasses);
}

export function useClass(classId: string): ApiQuery<typeof classRoutes.getClass> {
  return useApiQuery(classRoutes.getClass, { params: { classId } });
}
