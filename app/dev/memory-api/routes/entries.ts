import type { Entry, EntryList, EntryRequest, Period } from '@/api/generated/api.schemas';

import { buildEntry } from '../builders';
import { Created, type MemoryRequest, Refusal, type Routes, selectPage } from '../routing';
import { getById, getServerTime, listLiveEntries, type MemoryState } from '../state';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

function clampToNow(state: MemoryState, instant: string): string {
  return new Date(Math.min(Date.parse(instant), Date.parse(getServerTime(state)))).toISOString();
}

function assertPeriodOpen(period: Period): void {
  if (period.state === 'settled') throw new Refusal(409, 'period_closed');
}

function resolveTimeFields(state: MemoryState, requestedDoneAt: string): Partial<Entry> {
  const doneAt = clampToNow(state, requestedDoneAt);
  if (Date.parse(requestedDoneAt) - Date.parse(doneAt) > CLOCK_TOLERANCE_MS) {
    throw new Refusal(400, 'done_at_future', 'doneAt');
  }
  const period = state.periods.find(({ startsAt }) => Date.parse(startsAt) <= Date.parse(doneAt));
  if (!period) throw new Refusal(400, 'done_at_too_early', 'doneAt');
  assertPeriodOpen(period);
  return { doneAt, localDate: doneAt.slice(0, 10), periodId: period.id };
}

function resolveChoreFields(state: MemoryState, body: EntryRequest): Partial<Entry> {
  const revisions = [...state.choreTypes, ...state.choreTypeRevisions].filter(
    ({ revision }) => revision === body.choreTypeRevision,
  );
  const choreType = getById(revisions, body.choreTypeId);
  return {
    choreTypeId: choreType.id,
    choreTypeRevision: choreType.revision,
    choreName: choreType.name,
    choreIcon: choreType.icon,
    valueSnapshot: choreType.unitValue,
  };
}

function createEntry(
  { body, userId }: MemoryRequest<EntryRequest>,
  state: MemoryState,
): Entry | Created<Entry> {
  const storedEntry = state.entries.find(({ id }) => id === body.id);
  if (storedEntry) return storedEntry;
  const entry = buildEntry({
    id: body.id,
    userId,
    quantity: body.quantity,
    createdAt: getServerTime(state),
    updatedAt: clampToNow(state, body.updatedAt),
    ...resolveTimeFields(state, body.doneAt),
    ...resolveChoreFields(state, body),
  });
  state.entries.push(entry);
  return new Created(entry);
}

/** Applies the result of `getChanges` when `requestedUpdatedAt` is later than the stored one. */
function applyLastWrite(
  { id, userId }: MemoryRequest,
  state: MemoryState,
  requestedUpdatedAt: string,
  getChanges: (storedEntry: Entry) => Partial<Entry>,
): Entry {
  const entry = getById(state.entries, id);
  if (entry.userId !== userId) throw new Refusal(403, 'not_author');
  const updatedAt = clampToNow(state, requestedUpdatedAt);
  if (Date.parse(updatedAt) <= Date.parse(entry.updatedAt)) return entry;
  assertPeriodOpen(getById(state.periods, entry.periodId));
  return Object.assign(entry, getChanges(entry), { updatedAt });
}

function updateEntry(request: MemoryRequest<EntryRequest>, state: MemoryState): Entry {
  const { body } = request;
  return applyLastWrite(request, state, body.updatedAt, (storedEntry) => ({
    quantity: body.quantity,
    deleted: false,
    ...resolveTimeFields(state, body.doneAt),
    ...(body.choreTypeId === storedEntry.choreTypeId ? {} : resolveChoreFields(state, body)),
  }));
}

function deleteEntry(request: MemoryRequest, state: MemoryState): Entry {
  return applyLastWrite(request, state, String(request.query.updatedAt), () => ({ deleted: true }));
}

function listEntries(request: MemoryRequest, state: MemoryState): EntryList {
  const filterNames = (['periodId', 'userId', 'choreTypeId'] as const).filter(
    (name) => request.query[name],
  );
  const entries = listLiveEntries(state).filter((entry) =>
    filterNames.every((name) => entry[name] === request.query[name]),
  );
  return selectPage(entries, request);
}

function thankEntry({ id }: MemoryRequest, state: MemoryState): Entry {
  return Object.assign(getById(state.entries, id), { thanked: true });
}

export const entryRoutes: Routes = {
  'GET /entries': listEntries,
  'POST /entries': createEntry,
  'GET /entries/:id': ({ id }, state) => getById(state.entries, id),
  'PUT /entries/:id': updateEntry,
  'DELETE /entries/:id': deleteEntry,
  'POST /entries/:id/thanks': thankEntry,
};
