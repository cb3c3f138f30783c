import { topicRoutes, type Topic } from '@netrota/core/api/topics';
import { BUILT_IN_TOPICS } from '@netrota/core/domain/curriculum';
import { useApiQuery } from '../api/useApiQuery';

/** A subject's built-in topics, followed by the institution's own once they have loaded. */
export function useSubjectTopics(subjectId: string | null): Topic[] {
  const ownTopics = useApiQuery(topicRoutes.listOwnTopics).data?.items ?? [];
  const builtInTopics = BUILT_IN_TOPICS.map((topic) => ({
    topicId: topic.id,
    topicName: topic.names.tr,
    subjectId: topic.subjectId,
  }));
  return [...builtInTopics, ...ownTopics].filter((topic) => topic.subjectId === subjectId);
}
