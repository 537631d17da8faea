import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { getGetHomeQueryKey } from '@/api/generated/api';
import type { ChoreType, Entry, Home } from '@/api/generated/api.schemas';
import { setApiConfig, setCredentials } from '@/api/httpClient';
import { createQueryClient } from '@/api/queryClient';
import { getServerNow, loadClockOffset } from '@/api/serverClock';
import { createOutbox, fetchHome } from '@/outbox/entryCache';
import { buildCreateWrite, convertToEntryChore, type EntryFields } from '@/outbox/entryWrites';
import type { Outbox } from '@/outbox/Outbox';
import { applyChangeToHome, getPendingChanges } from '@/outbox/pendingEntries';

import {
  buildSampleChoreTypes,
  buildToken,
  createMemoryApi,
  generateId,
  HOUSEHOLD_ID,
  MIA_ID,
  PERIOD_ID,
  type MemoryApi,
} from '../../dev/memory-api';

export const [dishes, laundry] = buildSampleChoreTypes() as [ChoreType, ChoreType];

/** Builds the fields of one dishes entry, done now. */
export function buildFields(overrides: Partial<EntryFields> = {}): EntryFields {
  const { doneAt = getServerNow().toISOString() } = overrides;
  const time = { doneAt, localDate: doneAt.slice(0, 10), periodId: PERIOD_ID };
  return { ...convertToEntryChore(dishes), quantity: 1, ...time, ...overrides };
}

/** Mia's real outbox, cache and HTTP client over the in-memory API, without any screen. */
export class OutboxHarness {
  readonly queryClient: QueryClient = createQueryClient();
  outbox: Outbox = createOutbox(MIA_ID, this.queryClient);

  private constructor(readonly api: MemoryApi) {}

  /** Starts from empty storage, with Home fetched once. Requires fake timers. */
  static async create(api = createMemoryApi()): Promise<OutboxHarness> {
    await AsyncStorage.clear();
    await loadClockOffset();
    setApiConfig({ baseURL: 'https://api.test', adapter: api.adapter });
    setCredentials({ token: buildToken(MIA_ID), onUnauthorized: () => undefined });
    const harness = new OutboxHarness(api);
    await harness.outbox.start(HOUSEHOLD_ID);
    await harness.refreshHome();
    return harness;
  }

  /** Queues a create and returns the entry as the user sees it. */
  async logEntry(overrides: Partial<EntryFields> = {}): Promise<Entry> {
    const identity = { id: generateId(), householdId: HOUSEHOLD_ID, userId: MIA_ID };
    const write = buildCreateWrite(identity, buildFields(overrides));
    await this.outbox.enqueueWrite(write);
    return write.entry;
  }

  /** Replaces the outbox with a new instance over the same storage. */
  async restart(): Promise<void> {
    this.outbox.stop();
    await loadClockOffset();
    this.outbox = createOutbox(MIA_ID, this.queryClient);
    await this.outbox.start(HOUSEHOLD_ID);
  }

  async refreshHome(): Promise<void> {
    await this.queryClient.prefetchQuery({
      queryKey: getGetHomeQueryKey(),
      queryFn: ({ signal }) => fetchHome(this.outbox, signal),
      staleTime: 0,
      retry: false,
    });
  }

  /** Returns Mia's earnings as Home shows them. */
  getShownEarnings(): number | undefined {
    const cachedHome = this.queryClient.getQueryData<Home>(getGetHomeQueryKey()) as Home;
    const changes = getPendingChanges(this.outbox.getState().writes);
    const { earnings } = changes.reduce(applyChangeToHome, cachedHome);
    return earnings.find(({ userId }) => userId === MIA_ID)?.amount;
  }

  listServerEntries(): Entry[] {
    return this.api.state.entries.filter(({ deleted }) => !deleted);
  }
}
