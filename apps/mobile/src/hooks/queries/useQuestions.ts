import { keepPreviousData } from '@tanstack/react-query';
import { questionRoutes, type Question, type QuestionFilter } from '@netrota/core/api/quizQuestions';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { TRANSIENT_QUERY_OPTIONS } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';

export function useQuestions(filter: QuestionFilter): PagedQuery<Question> {
  const isFiltered = Object.values(filter).some(Boolean);
  return usePagedQuery(
    questionRoutes.listQuestions,
    { query: filter },
    { placeholderData: keepPreviousData, ...(isFiltered && TRANSIENT_QUERY_OPTIONS) },
  );
}

export function useCreateQuestion(): ApiMutation<typeof questionRoutes.createQuestion> {
  return useApiMutation(questionRoutes.createQuestion);
}

export function useUpdateQuestion(): ApiMutation<typeof questionRoutes.updateQuestion> {
  return useApiMutation(questionRoutes.updateQuestion);
}

export function useDeleteQuestion(): ApiMutation<typeof questionRoutes.deleteQuestion> {
  return useApiMutation(questionRoutes.deleteQuestion);
}
