import type { RouteDefinition, RouteQuery } from '@netrota/core/api/route';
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

/** A refusal that means the screen is out of date also refetches it. */
function useBatchMutation<Route extends RouteDefinition>(route: Route): ApiMutation<Route> {
  const refetchScreen = useRefetchScreen();
  return useApiMutation(route, {
    onError: (error) => {
      showErrorToast(error);
      if (hasErrorCode(error, 'batch_changed', 'batch_approved', 'not_on_roster')) void refetchScreen();
    },
  });
}

export function useSubmitAttendance(): ApiMutation<typeof attendanceRoutes.submitAttendance> {
  return useBatchMutation(attendanceRoutes.submitAttendance);
}

export function useApproveBatches(): ApiMutation<typeof attendanceRoutes.approveBatches> {
  return useBatchMutation(attendanceRoutes.approveBatches);
}

export function useRejectBatch(): ApiMutation<typeof attendanceRoutes.rejectBatch> {
  return useBatchMutation(attendanceRoutes.rejectBatch);
}

export function useCorrectBatch(): ApiMutation<typeof attendanceRoutes.correctBatch> {
  return useBatchMutation(attendanceRoutes.correctBatch);
}
