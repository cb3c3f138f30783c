import { reportCardRoutes } from '@netrota/core/api/reportCards';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useReportCards(studentId: string): ApiQuery<typeof reportCardRoutes.listReportCards> {
  return useApiQuery(reportCardRoutes.listReportCards, { params: { studentId } });
}

export function useSaveReportCard(): ApiMutation<typeof reportCardRoutes.saveReportCard> {
  return useApiMutation(reportCardRoutes.saveReportCard);
}

export function useDeleteReportCard(): ApiMutation<typeof reportCardRoutes.deleteReportCard> {
  return useApiMutation(reportCardRoutes.deleteReportCard);
}
