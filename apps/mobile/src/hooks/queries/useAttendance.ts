import { useQueryClient } from '@tanstack/react-query';
import type { RouteQuery } from '@netrota/core/api/route';
import { absenceRoutes, type Absence } from '@netrota/core/api/schoolAbsences';
import { attendanceRoutes, type BatchSummary } from '@netrota/core/api/schoolAttendance';
import { hasErrorCode } from '../../services/RequestError';
import { showErrorToast } from '../../utils/toast';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { TRANSIENT_QUERY_OPTIONS, useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';
import { useRefetchScreen } from '../api/useRefetchScreen';

export function useAbsences(studentId: string): PagedQuery<Absence> {
  return usePagedQuery(absenceRoutes.listAbsences, { params: { studentId } });
}

export function useAbsenceTotals(studentId: string): ApiQuery<typeof absenceRoutes.listAbsenceTotals> {
  return useApiQuery(absenceRoutes.listAbsenceTotals, { params: { studentId } });
}

export function useBatches(query: RouteQuery<typeof attendanceRoutes.listBatches>): PagedQuery<BatchSummary> {
  return usePagedQuery(attendanceRoutes.listBatches, { query }, query.search ? TRANSIENT_QUERY_OPTIONS : {});
}

/** Returns a handler that shows the error, and refetches the screen if the error means that it is out of date. */
function useBatchErrorHandler(): (error: Error) => void {
  const refetchScreen = useRefetchScreen();
  return (error) => {
    showErrorToast(error);
    if (hasErrorCode(error, 'batch_changed', 'batch_approved', 'not_on_roster')) void refetchScreen();
  };
}

export function useSubmitAttendance(): ApiMutation<typeof attendanceRoutes.submitAttendance> {
  return useApiMutation(attendanceRoutes.submitAttendance, { onError: useBatchErrorHandler() });
}

export function useApproveBatches(): ApiMutation<typeof attendanceRoutes.approveBatches> {
  const queryClient = useQueryClient();
  return useApiMutation(attendanceRoutes.approveBatches, {
    // The returned promise keeps the buttons busy until the approved batches have left the list.
    onSuccess: () => queryClient.invalidateQueries(),
    onError: useBatchErrorHandler(),
  });
}

export function useRejectBatch(): ApiMutation<typeof attendanceRoutes.rejectBatch> {
  return useApiMutation(attendanceRoutes.rejectBatch, { onError: useBatchErrorHandler() });
}

export function useCorrectBatch(): ApiMutation<typeof attendanceRoutes.correctBatch> {
  return useApiMutation(attendanceRoutes.correctBatch, { onError: useBatchErrorHandler() });
}
