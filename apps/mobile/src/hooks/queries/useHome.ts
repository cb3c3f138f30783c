import { homeRoutes } from '@netrota/core/api/home';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useStudentHome(studentId: string): ApiQuery<typeof homeRoutes.getStudentHome> {
  return useApiQuery(homeRoutes.getStudentHome, { params: { studentId } });
}

export function useTeacherHome(): ApiQuery<typeof homeRoutes.getTeacherHome> {
  return useApiQuery(homeRoutes.getTeacherHome);
}

export function useAdminHome(): ApiQuery<typeof homeRoutes.getAdminHome> {
  return useApiQuery(homeRoutes.getAdminHome);
}
