import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { getListActivityQueryKey, listActivity } from '@/api/generated/api';
import type { Activity } from '@/api/generated/api.schemas';

/** Returns the loaded pages of the change log as one list, newest first. */
export function useActivity(): UseInfiniteQueryResult<Activity[]> {
  return useInfiniteQuery({
    queryKey: [...getListActivityQueryKey(), 'infinite'],
    queryFn: ({ pageParam, signal }) => listActivity({ cursor: pageParam ?? undefined }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
