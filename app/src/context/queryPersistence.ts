import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, Query, QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { GraphInterval } from '@/api/generated/api.schemas';
import * as responses from '@/api/generated/api.zod';
import { getQueryPath } from '@/api/invalidation';
import { settleEditsSchema } from '@/lib/settleDraft';
import { createSnapshotSchema } from '@/outbox/graphCache';

/** Raise this when cached data changes its meaning; a change of shape fails validation anyway. */
const cacheVersion = '1';
const maxUnusedAgeMs = 7 * 24 * 60 * 60 * 1000;

/** Accepts a list, or the first page of an infinite one; later pages are not worth their size. */
function createListSchema(pageSchema: z.ZodType): z.ZodType {
  const infiniteSchema = z.object({
    pages: z.array(pageSchema).transform((pages) => pages.slice(0, 1)),
    pageParams: z.array(z.unknown()).transform((pageParams) => pageParams.slice(0, 1)),
  });
  return z.union([pageSchema, infiniteSchema]);
}

/** What is kept for offline use, by path: responses, and the figures typed into Settle. */
const persistedSchemas: Record<string, z.ZodType> = {
  '/account': responses.getAccountResponse,
  '/home': responses.getHomeResponse,
  '/chore-types': responses.listChoreTypesResponse,
  '/agreements': responses.listAgreementsResponse,
  '/graphs/earnings': createSnapshotSchema(
    responses.getEarningsGraphResponse.extend({ interval: z.enum(GraphInterval) }),
  ),
  '/graphs/chores': createSnapshotSchema(responses.getChoreGraphResponse),
  '/periods': createListSchema(responses.listPeriodsResponse),
  '/periods/:id/preview': responses.getSettlementPreviewResponse,
  '/periods/:id/draft': settleEditsSchema,
  '/entries': createListSchema(responses.listEntriesResponse),
  '/activity': createListSchema(responses.listActivityResponse),
  '/settlements': createListSchema(responses.listSettlementsResponse),
  '/settlements/:id': responses.getSettlementResponse,
};

const storedCacheSchema = z.object({
  buster: z.string(),
  timestamp: z.number(),
  queries: z.array(
    z.object({
      queryKey: z.array(z.unknown()),
      queryHash: z.string(),
      data: z.unknown(),
      dataUpdatedAt: z.number(),
    }),
  ),
});
type StoredCache = z.infer<typeof storedCacheSchema>;

function getPersistedSchema(queryKey: QueryKey): z.ZodType | undefined {
  return persistedSchemas[getQueryPath(queryKey).replace(/[0-9a-f-]{36}/, ':id')];
}

/** Also keeps a query whose last refetch failed, which is every query while offline. */
function shouldDehydrateQuery(query: Query): boolean {
  const isInUse =
    query.getObserversCount() > 0 || Date.now() - query.state.dataUpdatedAt < maxUnusedAgeMs;
  return isInUse && query.state.data !== undefined && !!getPersistedSchema(query.queryKey);
}

function serializeCache({ buster, timestamp, clientState }: PersistedClient): string {
  const queries = clientState.queries.map(({ queryKey, queryHash, state }) => ({
    queryKey: [...queryKey],
    queryHash,
    data: state.data,
    dataUpdatedAt: state.dataUpdatedAt,
  }));
  return JSON.stringify({ buster, timestamp, queries } satisfies StoredCache);
}

/** Returns the query as stale, so that it is refetched, or nothing when its data is invalid. */
function restoreQuery(storedQuery: StoredCache['queries'][number]): DehydratedState['queries'] {
  const { queryKey, queryHash, dataUpdatedAt } = storedQuery;
  const data = getPersistedSchema(queryKey)?.safeParse(storedQuery.data).data;
  if (data === undefined) return [];
  return [
    {
      queryKey,
      queryHash,
      dehydratedAt: dataUpdatedAt,
      state: {
        data,
        dataUpdatedAt,
        dataUpdateCount: 1,
        status: 'success',
        isInvalidated: true,
        error: null,
        errorUpdatedAt: 0,
        errorUpdateCount: 0,
        fetchStatus: 'idle',
        fetchMeta: null,
        fetchFailureCount: 0,
        fetchFailureReason: null,
      },
    },
  ];
}

function deserializeCache(text: string): PersistedClient {
  const { buster, timestamp, queries } = storedCacheSchema.parse(JSON.parse(text));
  return {
    buster,
    timestamp,
    clientState: { mutations: [], queries: queries.flatMap(restoreQuery) },
  };
}

type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

/** Creates the options that keep one user's cache in AsyncStorage. */
export function createPersistOptions(userId: string): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: `evenkeep.cache.${userId}`,
      throttleTime: 500,
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    buster: cacheVersion,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}
