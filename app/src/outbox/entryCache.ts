import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import {
  getGetEntryQueryKey,
  getGetHomeQueryKey,
  getHome,
  getListEntriesQueryKey,
} from '@/api/generated/api';
import type { Entry, EntryList, Home } from '@/api/generated/api.schemas';
import { getHomeQueryIncludeEntryIdsMax } from '@/api/generated/api.zod';
import { invalidateQueriesFor } from '@/api/invalidation';

import { storeWriteInGraphs } from './graphCache';
import { Outbox } from './Outbox';
import { applyChangeToHome, findHomeEntry, getPendingChanges } from './pendingEntries';

function listQueuedEntryIds(outbox: Outbox): string[] {
  // Writes are sent in order, so the server cannot have any entry beyond the limit.
  return getPendingChanges(outbox.getState().writes)
    .slice(0, getHomeQueryIncludeEntryIdsMax)
    .map(({ pending }) => pending.id);
}

/** Fetches a Home snapshot that reports the stored version of every queued entry. */
export async function fetchHome(outbox: Outbox, signal?: AbortSignal): Promise<Home> {
  await outbox.load();
  const includeEntryIds = listQueuedEntryIds(outbox);
  const home = await getHome({ includeEntryIds }, signal);
  // A write that was queued during the request may or may not be in these totals.
  const isAmbiguous = listQueuedEntryIds(outbox).some(
    (entryId) => !includeEntryIds.includes(entryId) && !findHomeEntry(home, entryId),
  );
  return isAmbiguous ? fetchHome(outbox, signal) : home;
}

/** Puts an entry that the server returned into each cached response that can show it. */
export function storeEntryInCache(
  queryClient: QueryClient,
  entry: Entry,
  previousEntry: Entry | null,
): void {
  queryClient.setQueryData<Home>(
    getGetHomeQueryKey(),
    (home) => home && applyChangeToHome(home, { stored: previousEntry, pending: entry }),
  );
  queryClient.setQueryData(getGetEntryQueryKey(entry.id), entry);
  // The list's reader filters, deduplicates and sorts, so appending is enough.
  queryClient.setQueriesData<InfiniteData<EntryList>>(
    { queryKey: getListEntriesQueryKey() },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: [...page.items, entry] })),
      },
  );
}

/** Creates a user's outbox, which keeps `queryClient` in step with the writes that it sends. */
export function createOutbox(userId: string, queryClient: QueryClient): Outbox {
  return new Outbox(userId, {
    onWriteSynced: async (write, storedEntry) => {
      // A response that is still on its way may predate the write.
      await queryClient.cancelQueries({ queryKey: getGetHomeQueryKey() });
      storeEntryInCache(queryClient, storedEntry, write.previousEntry);
      storeWriteInGraphs(queryClient, write);
    },
    onFlushed: () => void invalidateQueriesFor(queryClient, 'entry_updated'),
  });
}
