import { institutionRoutes } from '@netrota/core/api/institution';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useInstitution(): ApiQuery<typeof institutionRoutes.getInstitution> {
  return useApiQuery(institutionRoutes.getInstitution);
}
