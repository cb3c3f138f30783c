import { lessonRoutes, type LessonKey } from '@netrota/core/api/schoolLessons';
import { coveredTopicRoutes, type CoveredTopic } from '@netrota/core/api/schoolTopics';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';

export function useLessons(startDate: string, dayCount: number): ApiQuery<typeof lessonRoutes.listLessons> {
  return useApiQuery(lessonRoutes.listLessons, { query: { startDate, dayCount } });
}

export function useLesson({ slotId, date }: LessonKey): ApiQuery<typeof lessonRoutes.getLesson> {
  return useApiQuery(lessonRoutes.getLesson, { params: { slotId, date } });
}

export function useCoveredTopics(studentId: string): PagedQuery<CoveredTopic> {
  return usePagedQuery(coveredTopicRoutes.listCoveredTopics, { params: { studentId } });
}

export function useSaveCoveredTopic(): ApiMutation<typeof coveredTopicRoutes.saveCoveredTopic> {
  return useApiMutation(coveredTopicRoutes.saveCoveredTopic);
}
