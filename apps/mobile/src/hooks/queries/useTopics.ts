import { topicRoutes, type Topic } from '@netrota/core/api/topics';
import { BUILT_IN_TOPICS } from '@netrota/core/domain/curriculum';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useOwnTopics(): ApiQuery<typeof topicRoutes.listOwnTopics> {
  return useApiQuery(topicRoutes.listOwnTopics);
}

/** A subject's built-in topics, followed by the institution's own once they have loaded. */
export function useSubjectTopics(subjectId: string | null): Topic[] {
  const ownTopics = useOwnTopics().data?.items ?? [];
  const builtInTopics = BUILT_IN_TOPICS.map((topic) => ({
    topicId: topic.id,
    topicName: topic.names.tr,
    subjectId: topic.subjectId,
  }));
  return [...builtInTopics, ...ownTopics].filter((topic) => topic.subjectId === subjectId);
}

export function useCreateTopic(): ApiMutation<typeof topicRoutes.createTopic> {
  return useApiMutation(topicRoutes.createTopic, INLINE_ERROR_OPTIONS);
}

export function useRenameTopic(): ApiMutation<typeof topicRoutes.renameTopic> {
  return useApiMutation(topicRoutes.renameTopic, INLINE_ERROR_OPTIONS);
}

export function useDeleteTopic(): ApiMutation<typeof topicRoutes.deleteTopic> {
  return useApiMutation(topicRoutes.deleteTopic);
}
