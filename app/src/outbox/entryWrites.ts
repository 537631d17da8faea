import type { ChoreType, Entry } from '@/api/generated/api.schemas';
import { getServerNow } from '@/api/serverClock';

import type { EntryWrite } from './outboxStorage';

/** The chore type as the user saw it, which fixes the entry's value. */
export type EntryChore = Pick<
  Entry,
  'choreTypeId' | 'choreTypeRevision' | 'choreName' | 'choreIcon' | 'valueSnapshot'
>;

/** The fields of an entry that the user chooses, and those that follow from its time. */
export type EntryFields = EntryChore &
  Pick<Entry, 'quantity' | 'doneAt' | 'localDate' | 'periodId'>;

export function convertToEntryChore(choreType: ChoreType): EntryChore {
  return {
    choreTypeId: choreType.id,
    choreTypeRevision: choreType.revision,
    choreName: choreType.name,
    choreIcon: choreType.icon,
    valueSnapshot: choreType.unitValue,
  };
}

export function pickEntryChore(source: EntryChore): EntryChore {
  const { choreTypeId, choreTypeRevision, choreName, choreIcon, valueSnapshot } = source;
  return { choreTypeId, choreTypeRevision, choreName, choreIcon, valueSnapshot };
}

/** A tie keeps the stored row, so a change is stamped at least 1 ms after the last one. */
function getNextUpdatedAt(entry: Entry): string {
  const time = Math.max(getServerNow().getTime(), Date.parse(entry.updatedAt) + 1);
  return new Date(time).toISOString();
}

export function buildCreateWrite(
  identity: Pick<Entry, 'id' | 'householdId' | 'userId'>,
  fields: EntryFields,
): EntryWrite {
  const now = getServerNow().toISOString();
  const flags = { periodSettled: false, thanked: false, deleted: false };
  const entry = { ...identity, ...fields, ...flags, createdAt: now, updatedAt: now };
  return { kind: 'create', entry, previousEntry: null };
}

/** Builds an edit. The value snapshot stays unless the chore type changes. */
export function buildEditWrite(previousEntry: Entry, fields: EntryFields): EntryWrite {
  const isSameChore = fields.choreTypeId === previousEntry.choreTypeId;
  const entry = {
    ...previousEntry,
    ...fields,
    ...pickEntryChore(isSameChore ? previousEntry : fields),
    updatedAt: getNextUpdatedAt(previousEntry),
  };
  return { kind: 'edit', entry, previousEntry };
}

export function buildDeleteWrite(previousEntry: Entry): EntryWrite {
  const entry = { ...previousEntry, deleted: true, updatedAt: getNextUpdatedAt(previousEntry) };
  return { kind: 'delete', entry, previousEntry };
}
