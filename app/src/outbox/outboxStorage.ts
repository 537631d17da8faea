import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { ErrorCode } from '@/api/generated/api.schemas';
import { getEntryResponse } from '@/api/generated/api.zod';

const formatVersion = 1;

const writeKindSchema = z.enum(['create', 'edit', 'delete']);

/** An icon that a newer server added must not make an entry, and so the queue, unreadable. */
export const entrySchema = getEntryResponse.extend({
  choreIcon: getEntryResponse.shape.choreIcon.catch('sparkles'),
});

export const writeSchema = z.object({
  kind: writeKindSchema,
  /** The entry as this write leaves it. */
  entry: entrySchema,
  /** The entry as the user saw it before this write; null for a create. */
  previousEntry: entrySchema.nullable(),
});

const noticeSchema = z.object({
  kind: writeKindSchema,
  entry: entrySchema,
  code: z.enum(ErrorCode),
});

const outboxSchema = z.object({
  version: z.literal(formatVersion),
  writes: z.array(writeSchema),
  notices: z.array(noticeSchema),
});

/** A queued change to an entry. */
export type EntryWrite = z.infer<typeof writeSchema>;
/** A write that the server refused with `code`. An entry has at most one notice. */
export type Notice = z.infer<typeof noticeSchema>;

export interface OutboxState {
  /** Oldest first, which is the order in which they are sent. */
  writes: EntryWrite[];
  notices: Notice[];
}

export const emptyOutboxState: OutboxState = { writes: [], notices: [] };

function getStorageKeys(userId: string): [key: string, backupKey: string] {
  return [`evenkeep.outbox.${userId}`, `evenkeep.outbox.${userId}.unreadable`];
}

/** Reads a user's outbox. Unreadable text is moved to a backup key, and never overwritten. */
export async function readOutboxState(userId: string): Promise<OutboxState> {
  const [key, backupKey] = getStorageKeys(userId);
  const text = await AsyncStorage.getItem(key);
  if (text === null) return emptyOutboxState;
  try {
    const { writes, notices } = outboxSchema.parse(JSON.parse(text));
    return { writes, notices };
  } catch {
    await AsyncStorage.setItem(backupKey, text);
    return emptyOutboxState;
  }
}

export function writeOutboxState(userId: string, state: OutboxState): Promise<void> {
  const [key] = getStorageKeys(userId);
  return AsyncStorage.setItem(key, JSON.stringify({ version: formatVersion, ...state }));
}

export function removeOutboxState(userId: string): Promise<void> {
  return AsyncStorage.multiRemove(getStorageKeys(userId));
}
