import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  getGetHomeQueryKey,
  getListEntriesQueryKey,
  listEntries,
  useGetEntry,
} from '@/api/generated/api';
import type { Entry, EntryList, Home, ListEntriesParams } from '@/api/generated/api.schemas';
import type { RequestError } from '@/api/RequestError';
import { findHomeEntry, mergeEntries } from '@/outbox/pendingEntries';

import { usePendingChanges } from './useOutbox';

const filterNames = ['periodId', 'userId', 'choreTypeId'] as const;

export type EntryFilters = Pick<ListEntriesParams, (typeof filterNames)[number]>;

function findCachedEntry(queryClient: QueryClient, entryId: string): Entry | undefined {
  const home = queryClient.getQueryData<Home>(getGetHomeQueryKey());
  return (
    (home && findHomeEntry(home, entryId)) ??
    queryClient
      .getQueriesData<InfiniteData<EntryList>>({ queryKey: getListEntriesQueryKey() })
      .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
      .findLast(({ id }) => id === entryId)
  );
}

export type EntryQuery = Pick<
  UseQueryResult<Entry, RequestError>,
  'data' | 'error' | 'isFetching' | 'refetch'
>;

/** One entry, deleted or not, with its pending writes. A listed entry opens offline too. */
export function useEntry(entryId: string): EntryQuery {
  const queryClient = useQueryClient();
  const change = usePendingChanges().find(({ pending }) => pending.id === entryId);
  const { data, error, isFetching, refetch } = useGetEntry<Entry, RequestError>(entryId, {
    query: {
      enabled: !change,
      initialData: () => findCachedEntry(queryClient, entryId),
      staleTime: 0,
    },
  });
  return { data: change?.pending ?? data, error, isFetching, refetch };
}

/** The entries that match `filters`, newest first and in pages, pending writes included. */
export function useEntryList(filters: EntryFilters): UseInfiniteQueryResult<Entry[], RequestError> {
  const pendingChanges = usePendingChanges();
  return useInfiniteQuery({
    queryKey: getListEntriesQueryKey(filters),
    queryFn: ({ pageParam, signal }) =>
      listEntries({ ...filters, cursor: pageParam ?? undefined }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: useCallback(
      ({ pages }: InfiniteData<EntryList>) =>
        mergeEntries([
          ...pages.flatMap(({ items }) => items),
          ...pendingChanges.map(({ pending }) => pending),
        ]).filter((entry) =>
          filterNames.every((name) => !filters[name] || filters[name] === entry[name]),
        ),
      [filters, pendingChanges],
    ),
  });
}
