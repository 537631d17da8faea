import type { ErrorCode } from '@/api/generated/api.schemas';

import type { EntryWrite, Notice, OutboxState } from './outboxStorage';

const timeErrorCodes: readonly ErrorCode[] = [
  'period_closed',
  'done_at_future',
  'done_at_too_early',
];

/**
 * Queues `write` in place of its entry's notice. A second create of the same entry, as from a
 * double tap, changes nothing.
 */
export function appendWrite(state: OutboxState, write: EntryWrite): OutboxState {
  const isRepeatedCreate =
    write.kind === 'create' && state.writes.some(({ entry }) => entry.id === write.entry.id);
  if (isRepeatedCreate) return state;
  return { ...removeNotice(state, write.entry.id), writes: [...state.writes, write] };
}

export function removeWrite(state: OutboxState, write: EntryWrite): OutboxState {
  return { ...state, writes: state.writes.filter((queuedWrite) => queuedWrite !== write) };
}

export function removeNotice(state: OutboxState, entryId: string): OutboxState {
  return { ...state, notices: state.notices.filter(({ entry }) => entry.id !== entryId) };
}

/** Turns `write` into a notice. A refused create takes the entry's later writes with it. */
export function refuseWrite(state: OutboxState, write: EntryWrite, code: ErrorCode): OutboxState {
  const entryId = write.entry.id;
  const droppedWrites =
    write.kind === 'create' ? state.writes.filter(({ entry }) => entry.id === entryId) : [write];
  const { entry } = droppedWrites.at(-1) ?? write;
  const writes = state.writes.filter((queuedWrite) => !droppedWrites.includes(queuedWrite));
  const { notices } = removeNotice(state, entryId);
  // The user deleted an entry that the server never had, so the outcome is the intended one.
  const isAbsent = write.kind === 'create' || code === 'not_found';
  if (entry.deleted && isAbsent) return { writes, notices };
  return { writes, notices: [...notices, { kind: write.kind, entry, code }] };
}

/** Drops what belongs to a household that the user has left. */
export function retainHousehold(state: OutboxState, householdId: string): OutboxState {
  return {
    writes: state.writes.filter(({ entry }) => entry.householdId === householdId),
    notices: state.notices.filter(({ entry }) => entry.householdId === householdId),
  };
}

/** Whether the entry was never saved and only its time was at fault. */
export function canLogAgain({ kind, code }: Notice): boolean {
  return kind === 'create' && timeErrorCodes.includes(code);
}
