import { keepPreviousData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import type { UserFilter, UserSummary } from '@netrota/core/api/people';
import { userRoutes } from '@netrota/core/api/users';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { TRANSIENT_QUERY_OPTIONS, useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';

const SEARCH_DELAY_MS = 250;

/** Only the unfiltered list stays in the offline cache. */
export function useUsers({
  search = '',
  ...filter
}: UserFilter & { limit?: number }): PagedQuery<UserSummary> {
  const [debouncedSearch] = useDebounce(search.trim(), SEARCH_DELAY_MS);
  const query = { ...filter, search: debouncedSearch || undefined };
  const isFiltered = Object.values(query).some(Boolean);
  const options = { placeholderData: keepPreviousData, ...(isFiltered && TRANSIENT_QUERY_OPTIONS) };
  return usePagedQuery(userRoutes.listUsers, { query }, options);
}

export function useTeachers(): ApiQuery<typeof userRoutes.listTeachers> {
  return useApiQuery(userRoutes.listTeachers);
}

export function useUserDetail(userId: string): ApiQuery<typeof userRoutes.getUser> {
  return useApiQuery(userRoutes.getUser, { params: { userId } }, TRANSIENT_QUERY_OPTIONS);
}

export function useCreateUser(): ApiMutation<typeof userRoutes.createUser> {
  return useApiMutation(userRoutes.createUser, INLINE_ERROR_OPTIONS);
}

export function useUpdateUser(): ApiMutation<typeof userRoutes.updateUser> {
  return useApiMutation(userRoutes.updateUser, INLINE_ERROR_OPTIONS);
}

export function useDeactivateUsers(): ApiMutation<typeof userRoutes.deactivateUsers> {
  return useApiMutation(userRoutes.deactivateUsers);
}

export function useReactivateUser(): ApiMutation<typeof userRoutes.reactivateUser> {
  return useApiMutation(userRoutes.reactivateUser);
}

export function useLinkChild(): ApiMutation<typeof userRoutes.linkChild> {
  return useApiMutation(userRoutes.linkChild);
}

export function useUnlinkChild(): ApiMutation<typeof userRoutes.unlinkChild> {
  return useApiMutation(userRoutes.unlinkChild);
}
