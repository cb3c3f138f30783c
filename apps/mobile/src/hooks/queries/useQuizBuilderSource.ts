import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { questionRoutes, type Question } from '@netrota/core/api/quizQuestions';
import type { AssignableClass, EditableQuiz } from '@netrota/core/api/quizSchemas';
import { quizRoutes } from '@netrota/core/api/quizzes';
import { topicRoutes, type Topic } from '@netrota/core/api/topics';
import { BUILT_IN_TOPICS } from '@netrota/core/domain/curriculum';
import type { ApiClient } from '../../services/apiClient';
import { useServices } from '../useServices';

interface QuizBuilderSource {
  classes: AssignableClass[];
  quiz: EditableQuiz | null;
  topic: Topic | null;
  topicQuestions: Question[];
}

async function findTopic(api: ApiClient, topicId: string): Promise<Topic | null> {
  const builtInTopic = BUILT_IN_TOPICS.find(({ id }) => id === topicId);
  if (builtInTopic) return { topicId, topicName: builtInTopic.names.tr, subjectId: builtInTopic.subjectId };
  const ownTopics = await api.callRoute(topicRoutes.listOwnTopics);
  return ownTopics.items.find((topic) => topic.topicId === topicId) ?? null;
}

/** What the builder starts from. It loads once and is never cached, so a refetch cannot reset the form. */
export function useQuizBuilderSource({
  quizId,
  topicId,
}: {
  quizId?: string;
  topicId?: string;
}): UseQueryResult<QuizBuilderSource> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['quizBuilderSource', quizId, topicId],
    queryFn: async () => {
      const [classes, quiz, topic, topicQuestions] = await Promise.all([
        api.callRoute(quizRoutes.listAssignableClasses),
        quizId ? api.callRoute(quizRoutes.getEditableQuiz, { params: { quizId } }) : null,
        topicId ? findTopic(api, topicId) : null,
        topicId ? api.callRoute(questionRoutes.listQuestions, { query: { topicId } }) : null,
      ]);
      return { classes: classes.items, quiz, topic, topicQuestions: topicQuestions?.items ?? [] };
    },
    staleTime: 'static',
    gcTime: 0,
  });
}
