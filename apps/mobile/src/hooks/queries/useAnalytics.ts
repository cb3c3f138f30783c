import { analyticsRoutes } from '@netrota/core/api/analytics';
import { classAnalyticsRoutes, type ClassAverages } from '@netrota/core/api/analyticsClasses';
import type { ReportScope } from '@netrota/core/api/results';
import type { MissedLesson } from '@netrota/core/domain/missedLessons';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';

// The server aggregates each class of a page, and a screen shows about three.
const CLASS_PAGE_SIZE = 6;

export function useClassAverages(lastExamCount: number): PagedQuery<ClassAverages> {
  return usePagedQuery(classAnalyticsRoutes.listClassAverages, {
    query: { lastExamCount, limit: CLASS_PAGE_SIZE },
  });
}

export function useClassProgress(
  classId: string,
  scope: ReportScope,
): ApiQuery<typeof classAnalyticsRoutes.getClassProgress> {
  return useApiQuery(classAnalyticsRoutes.getClassProgress, { params: { classId }, query: scope });
}

export function useFollowUps(): ApiQuery<typeof analyticsRoutes.listFollowUps> {
  return useApiQuery(analyticsRoutes.listFollowUps);
}

/** Empty until loaded: missed lessons annotate a screen and never delay it. */
export function useMissedLessons(studentId: string): MissedLesson[] {
  return useApiQuery(analyticsRoutes.listMissedLessons, { params: { studentId } }).data?.items ?? [];
}

export function useStudentOverview(studentId: string): ApiQuery<typeof analyticsRoutes.getStudentOverview> {
  return useApiQuery(analyticsRoutes.getStudentOverview, { params: { studentId } });
}
