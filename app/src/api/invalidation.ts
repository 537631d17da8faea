import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { EventType } from './generated/api.schemas';

const entryPaths = [
  '/home',
  '/entries',
  '/chore-types',
  '/graphs',
  '/periods/',
  '/activity',
  '/households/leave-preview',
];

/** The path prefixes whose responses each kind of change can affect. */
const affectedPaths: Record<EventType, string[]> = {
  entry_created: entryPaths,
  entry_updated: entryPaths,
  entry_deleted: entryPaths,
  entry_thanked: ['/home', '/entries'],
  chore_types_changed: ['/chore-types', '/home', '/entries', '/graphs', '/agreements', '/activity'],
  settlements_changed: ['/settlements', '/periods', '/account', ...entryPaths],
  household_changed: ['/'],
  resync: ['/'],
};

/** Returns the API path of a query, which is the first element of its key. */
export function getQueryPath(queryKey: QueryKey): string {
  return String(queryKey[0]);
}

/** Refetches what a change affects, whether this phone made it or a live event reported it. */
export function invalidateQueriesFor(queryClient: QueryClient, change: EventType): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      affectedPaths[change].some((prefix) => getQueryPath(queryKey).startsWith(prefix)),
  });
}
