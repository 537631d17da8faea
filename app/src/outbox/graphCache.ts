import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { getQueryPath } from '@/api/invalidation';

import type { Outbox } from './Outbox';
import { writeSchema, type EntryWrite } from './outboxStorage';

/** A cached graph, with the writes that the server has acknowledged since it was fetched. */
interface GraphSnapshot<Graph> {
  graph: Graph;
  syncedWrites: EntryWrite[];
}

/** Validates a persisted `GraphSnapshot`. */
export function createSnapshotSchema(graphSchema: z.ZodType): z.ZodType {
  return z.object({ graph: graphSchema, syncedWrites: z.array(writeSchema) });
}

/**
 * Fetches a graph while the outbox is empty. Totals do not say which entries they contain, so only
 * then is every write that is queued later known to be missing from them.
 */
export async function fetchGraphSnapshot<Graph>(
  outbox: Outbox,
  fetchGraph: () => Promise<Graph>,
): Promise<GraphSnapshot<Graph>> {
  await outbox.flush();
  const { writes } = outbox.getState();
  const graph = await fetchGraph();
  const wasOutboxIdle = outbox.getState().writes === writes;
  return wasOutboxIdle ? { graph, syncedWrites: [] } : fetchGraphSnapshot(outbox, fetchGraph);
}

/** Keeps an acknowledged write counted in each cached graph until that graph is fetched again. */
export function storeWriteInGraphs(queryClient: QueryClient, write: EntryWrite): void {
  queryClient.setQueriesData<GraphSnapshot<unknown>>(
    { predicate: ({ queryKey }) => getQueryPath(queryKey).startsWith('/graphs') },
    (snapshot) => snapshot && { ...snapshot, syncedWrites: [...snapshot.syncedWrites, write] },
  );
}
