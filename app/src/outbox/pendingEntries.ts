import type { Entry, Home, Period } from '@/api/generated/api.schemas';

import type { EntryWrite } from './outboxStorage';

const homeEntryLimit = 20;

/** The net effect of an entry's queued writes. */
export interface PendingChange {
  /** The entry before its first queued write; null when that write creates it. */
  stored: Entry | null;
  pending: Entry;
}

/** Returns one change per entry, in the order in which the entries will first be sent. */
export function getPendingChanges(writes: EntryWrite[]): PendingChange[] {
  const changes = new Map<string, PendingChange>();
  for (const { entry, previousEntry } of writes) {
    const change = changes.get(entry.id);
    changes.set(entry.id, { stored: change ? change.stored : previousEntry, pending: entry });
  }
  return [...changes.values()];
}

/** Whether `instant` lies in the period's half-open range. */
export function isWithinPeriod(instant: string, { startsAt, endsAt }: Period): boolean {
  const time = Date.parse(instant);
  return Date.parse(startsAt) <= time && time < Date.parse(endsAt);
}

export function getEntryAmount({ valueSnapshot, quantity }: Entry): number {
  return valueSnapshot * quantity;
}

/** Returns the live entries, newest first. Of two versions of one entry, the later listed wins. */
export function mergeEntries(entries: Entry[]): Entry[] {
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()]
    .filter((entry) => !entry.deleted)
    .sort((first, second) => Date.parse(second.doneAt) - Date.parse(first.doneAt));
}

function getEarnedAmount(entry: Entry | null, userId: string, period: Period): number {
  const isCounted =
    entry?.userId === userId && !entry.deleted && isWithinPeriod(entry.doneAt, period);
  return isCounted ? getEntryAmount(entry) : 0;
}

/** Returns the version of an entry that the snapshot counted, if the snapshot names it. */
export function findHomeEntry(home: Home, entryId: string): Entry | undefined {
  return [...home.includedEntries, ...home.entries].find(({ id }) => id === entryId);
}

/**
 * Replaces the version of an entry that `home` counted with `change.pending`. Applying a change
 * that the snapshot already has alters nothing, which is what counts each write exactly once.
 */
export function applyChangeToHome(home: Home, { stored, pending }: PendingChange): Home {
  const countedEntry = findHomeEntry(home, pending.id) ?? stored;
  if (countedEntry && Date.parse(countedEntry.updatedAt) > Date.parse(pending.updatedAt)) {
    return home;
  }
  return {
    ...home,
    earnings: home.earnings.map(({ userId, amount }) => ({
      userId,
      amount:
        amount -
        getEarnedAmount(countedEntry, userId, home.period) +
        getEarnedAmount(pending, userId, home.period),
    })),
    entries: mergeEntries([...home.entries, pending]).slice(0, homeEntryLimit),
    includedEntries: [...home.includedEntries.filter(({ id }) => id !== pending.id), pending],
  };
}
