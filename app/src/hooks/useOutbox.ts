import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useOutbox } from '@/context/OutboxContext';
import type { Notice, OutboxState } from '@/outbox/outboxStorage';
import { getPendingChanges, type PendingChange } from '@/outbox/pendingEntries';

/** Returns the queued writes and the notices. */
export function useOutboxState(): OutboxState {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getState);
}

/** Returns the net change of each entry that has queued writes. */
export function usePendingChanges(): PendingChange[] {
  const { writes } = useOutboxState();
  return useMemo(() => getPendingChanges(writes), [writes]);
}

/** Whether the entry has writes that have not synced. Other entries' writes cause no render. */
export function useIsEntryPending(entryId: string): boolean {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, () =>
    outbox.getState().writes.some(({ entry }) => entry.id === entryId),
  );
}

/** Returns the number of entries that have not synced. */
export function usePendingCount(): number {
  return usePendingChanges().length;
}

/** Returns the refused writes that the user has not dismissed. */
export function useNotices(): Notice[] {
  return useOutboxState().notices;
}

/** Returns a function that sends every queued write, and rejects if one remains. */
export function useFlushOutbox(): () => Promise<void> {
  const outbox = useOutbox();
  return useCallback(() => outbox.flush(), [outbox]);
}
