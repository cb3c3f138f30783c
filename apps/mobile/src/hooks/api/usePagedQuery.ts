import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type keepPreviousData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import type { RouteDefinition } from '@netrota/core/api/route';
import type { Page } from '@netrota/core/api/schemas';
import type { RequestInput } from '../../services/sendRequest';
import { useServices } from '../useServices';
import { createQueryKey } from './useApiQuery';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PagedRoute<Item> = RouteDefinition<
  z.ZodType,
  z.ZodType<unknown, object>,
  z.ZodType,
  z.ZodType<Page<Item>>
>;

const FIRST_PAGE_CURSOR = '';

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Reads a paged list route as one array. Inside `QueryView`, `ScreenList` loads the next page on scroll. */
export function usePagedQuery<Item, Route extends PagedRoute<Item>>(
  route: Route & PagedRoute<Item>,
  input: RequestInput<Route> = {},
  options: { gcTime?: number; placeholderData?: typeof keepPreviousData } = {},
): PagedQuery<Item> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...createQueryKey<Route>(route, input), 'pages'],
    queryFn: ({ pageParam }) =>
      api.callRoute<PagedRoute<Item>>(route, {
        params: input.params,
        query: { ...input.query, cursor: pageParam || undefined },
      }),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    subscribed: useIsFocused(),
    ...options,
  });
}
