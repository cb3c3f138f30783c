import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import type { Page } from '@netrota/core/api/schemas';
import { homeworkRoutes, type StudentHomework } from '@netrota/core/api/schoolHomework';
import { showErrorToast } from '../../utils/toast';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';

export function useHomework(homeworkId: string): ApiQuery<typeof homeworkRoutes.getHomework> {
  return useApiQuery(homeworkRoutes.getHomework, { params: { homeworkId } });
}

export function useStudentHomework(studentId: string): PagedQuery<StudentHomework> {
  return usePagedQuery(homeworkRoutes.listStudentHomework, { params: { studentId } });
}

export function useCreateHomework(): ApiMutation<typeof homeworkRoutes.createHomework> {
  return useApiMutation(homeworkRoutes.createHomework, INLINE_ERROR_OPTIONS);
}

export function useUpdateHomework(): ApiMutation<typeof homeworkRoutes.updateHomework> {
  return useApiMutation(homeworkRoutes.updateHomework, INLINE_ERROR_OPTIONS);
}

export function useDeleteHomework(): ApiMutation<typeof homeworkRoutes.deleteHomework> {
  return useApiMutation(homeworkRoutes.deleteHomework);
}

/** Updates the list optimistically, and rolls back if the request fails. */
export function useSetCompletion(): ApiMutation<typeof homeworkRoutes.setCompletion> {
  const queryClient = useQueryClient();
  const listFilter = { queryKey: [homeworkRoutes.listStudentHomework.path] };

  function setCachedCompletion(homeworkId: string | undefined, isDone: boolean): void {
    const updatePage = (page: Page<StudentHomework>): Page<StudentHomework> => ({
      ...page,
      items: page.items.map((item) => (item.id === homeworkId ? { ...item, isDone } : item)),
    });
    queryClient.setQueriesData<InfiniteData<Page<StudentHomework>>>(
      listFilter,
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
    );
  }

  return useApiMutation(homeworkRoutes.setCompletion, {
    // Mutations of one scope run in order, so a quick tick and untick cannot overtake each other.
    scope: { id: homeworkRoutes.setCompletion.path },
    onMutate: async ({ params, body }) => {
      await queryClient.cancelQueries(listFilter);
      setCachedCompletion(params?.homeworkId, Boolean(body?.isDone));
    },
    // A refetch before the last mutation would undo the optimistic updates of the later ones.
    onSuccess: () => {
      if (queryClient.isMutating() === 1) void queryClient.invalidateQueries();
    },
    onError: (error, { params, body }) => {
      setCachedCompletion(params?.homeworkId, !body?.isDone);
      showErrorToast(error);
    },
  });
}
