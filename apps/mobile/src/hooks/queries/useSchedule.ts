import { scheduleRoutes } from '@netrota/core/api/schedule';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useClassSchedule(classId: string): ApiQuery<typeof scheduleRoutes.getClassSchedule> {
  return useApiQuery(scheduleRoutes.getClassSchedule, { params: { classId } });
}

export function useCreateSlot(): ApiMutation<typeof scheduleRoutes.createSlot> {
  return useApiMutation(scheduleRoutes.createSlot, INLINE_ERROR_OPTIONS);
}

export function useUpdateSlot(): ApiMutation<typeof scheduleRoutes.updateSlot> {
  return useApiMutation(scheduleRoutes.updateSlot, INLINE_ERROR_OPTIONS);
}

export function useDeleteSlot(): ApiMutation<typeof scheduleRoutes.deleteSlot> {
  return useApiMutation(scheduleRoutes.deleteSlot);
}
