import { createEntry, deleteEntry, updateEntry } from '@/api/generated/api';
import type { Entry } from '@/api/generated/api.schemas';
import { RequestError } from '@/api/RequestError';

import { entrySchema, type EntryWrite } from './outboxStorage';

function requestWrite({ kind, entry }: EntryWrite): Promise<Entry> {
  const { id, choreTypeId, choreTypeRevision, quantity, doneAt, updatedAt } = entry;
  const body = { id, choreTypeId, choreTypeRevision, quantity, doneAt, updatedAt };
  switch (kind) {
    case 'create':
      return createEntry(body);
    case 'edit':
      return updateEntry(id, body);
    case 'delete':
      return deleteEntry(id, { updatedAt });
  }
}

/** Sends a write and returns the stored entry. A captive portal's 200 is not an acknowledgement. */
export async function sendWrite(write: EntryWrite): Promise<Entry> {
  const { data: storedEntry } = entrySchema.safeParse(await requestWrite(write));
  if (!storedEntry) {
    throw new RequestError('network', `response to ${write.kind} ${write.entry.id} is no entry`);
  }
  return storedEntry;
}
