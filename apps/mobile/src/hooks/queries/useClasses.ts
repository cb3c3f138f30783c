import { classRoutes } from '@netrota/core/api/classes';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useClasses(): ApiQuery<typeof classRoutes.listClasses> {
  return useApiQuery(classRoutes.listClasses);
}

export function useClass(classId: string): ApiQuery<typeof classRoutes.getClass> {
  return useApiQuery(classRoutes.getClass, { params: { classId } });
}

export function useCreateClass(): ApiMutation<typeof classRoutes.createClass> {
  return useApiMutation(classRoutes.createClass, INLINE_ERROR_OPTIONS);
}

export function useUpdateClass(): ApiMutation<typeof classRoutes.updateClass> {
  return useApiMutation(classRoutes.updateClass, INLINE_ERROR_OPTIONS);
}

export function useDeleteClass(): ApiMutation<typeof classRoutes.deleteClass> {
  return useApiMutation(classRoutes.deleteClass);
}

export function useMoveStudents(): ApiMutation<typeof classRoutes.moveStudents> {
  return useApiMutation(classRoutes.moveStudents);
}
