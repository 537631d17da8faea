import AsyncStorage from '@react-native-async-storage/async-storage';

import { removeChoreType, saveChoreType } from '@/api/generated/api';
import { buildFields, dishes, laundry, OutboxHarness } from '@/testing/outboxHarness';

import { buildEntry, buildId, createMemoryApi, MIA_ID, START_TIME } from '../../dev/memory-api';
import { buildDeleteWrite, buildEditWrite, convertToEntryChore } from './entryWrites';

const hourMs = 3_600_000;
const storageKey = `evenkeep.outbox.${MIA_ID}`;

let harness: OutboxHarness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await OutboxHarness.create();
});

afterEach(() => harness.outbox.stop());

async function reconnect() {
  await jest.advanceTimersByTimeAsync(10);
  harness.api.setOffline(false);
  await harness.outbox.flush();
}

describe('storage', () => {
  it('keeps a queued write across a restart', async () => {
    harness.api.setOffline(true);
    const { id } = await harness.logEntry();

    await harness.restart();
    await reconnect();

    expect(harness.listServerEntries()).toMatchObject([{ id }]);
  });

  it('rejects a write that it could not store, and does not show it', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

    await expect(harness.logEntry()).rejects.toThrow('disk full');
    expect(harness.getShownEarnings()).toBe(0);
  });

  it('moves an unreadable outbox aside instead of overwriting it', async () => {
    await AsyncStorage.setItem(storageKey, '{"version":2}');

    await harness.restart();

    expect(await AsyncStorage.getItem(`${storageKey}.unreadable`)).toBe('{"version":2}');
  });

  it('drops the writes of a household that the user has left', async () => {
    harness.api.setOffline(true);
    await harness.logEntry();

    await harness.outbox.start(buildId(99));

    expect(harness.outbox.getState().writes).toEqual([]);
  });

  it('queues a repeated create once', async () => {
    harness.api.setOffline(true);
    const entry = await harness.logEntry();

    await harness.outbox.enqueueWrite({ kind: 'create', entry, previousEntry: null });

    expect(harness.outbox.getState().writes).toHaveLength(1);
  });
});

describe('transient failures', () => {
  it.each([
    ['a timeout', (api) => api.timeOut('POST /entries', { times: 1 })],
    ['a 429', (api) => api.refuse('POST /entries', 429, 'rate_limited', { times: 1 })],
    ['a 500', (api) => api.fail('POST /entries', { times: 1 })],
    ["a captive portal's 200", (api) => api.override('POST /entries', () => 'Hi', { times: 1 })],
    ['a lost response', (api) => api.loseResponse('POST /entries', { times: 1 })],
  ])('ends with one entry after %s', async (_fault, injectFault) => {
    injectFault(harness.api);

    await harness.logEntry();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(harness.api.getRequests('POST /entries')).toHaveLength(2);
    expect(harness.listServerEntries()).toHaveLength(1);
    expect(harness.outbox.getState()).toEqual({ writes: [], notices: [] });
  });

  it('doubles the delay between attempts', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);
    harness.api.fail('POST /entries');

    await harness.logEntry();
    await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000 + 7_999);
    random.mockRestore();

    expect(harness.api.getRequests('POST /entries')).toHaveLength(4);
  });

  it('rejects a flush that leaves a write in the queue', async () => {
    harness.api.setOffline(true);
    await harness.logEntry();

    await expect(harness.outbox.flush()).rejects.toMatchObject({ code: 'network' });
  });

  it('counts a write once when its response was lost and Home has it already', async () => {
    harness.api.loseResponse('POST /entries');
    await harness.logEntry();
    await jest.advanceTimersByTimeAsync(0);

    await harness.refreshHome();

    expect(harness.getShownEarnings()).toBe(100);
  });
});

describe('refusals', () => {
  it('sends the next write after refusing the head of the queue', async () => {
    harness.api.setOffline(true);
    const refusedEntry = await harness.logEntry({ doneAt: '2020-01-01T00:00:00.000Z' });
    const nextEntry = await harness.logEntry();

    await reconnect();

    expect(harness.listServerEntries()).toMatchObject([{ id: nextEntry.id }]);
    expect(harness.outbox.getState().notices).toMatchObject([
      { kind: 'create', code: 'done_at_too_early', entry: { id: refusedEntry.id } },
    ]);
  });

  it("drops a refused create's later writes, and keeps their result in the notice", async () => {
    harness.api.setOffline(true);
    harness.api.refuse('POST /entries', 409, 'period_closed');
    const entry = await harness.logEntry();
    await harness.outbox.enqueueWrite(buildEditWrite(entry, buildFields({ quantity: 3 })));

    await reconnect();

    expect(harness.api.getRequests('PUT /entries/:id')).toEqual([]);
    expect(harness.outbox.getState().notices).toMatchObject([{ entry: { quantity: 3 } }]);
  });

  it('leaves no notice for a refused create that the user had deleted', async () => {
    harness.api.setOffline(true);
    harness.api.refuse('POST /entries', 409, 'period_closed');
    await harness.outbox.enqueueWrite(buildDeleteWrite(await harness.logEntry()));

    await reconnect();

    expect(harness.outbox.getState()).toEqual({ writes: [], notices: [] });
  });
});

describe('writes made offline', () => {
  it('ends with no entry after a create, an edit and a delete', async () => {
    harness.api.setOffline(true);
    const edit = buildEditWrite(await harness.logEntry(), buildFields({ quantity: 2 }));
    await harness.outbox.enqueueWrite(edit);
    await harness.outbox.enqueueWrite(buildDeleteWrite(edit.entry));

    await reconnect();

    expect(harness.api.state.entries).toMatchObject([{ deleted: true }]);
  });

  it('counts the value that the user saw after the partner raised it', async () => {
    await saveChoreType(dishes.id, { name: 'Dishes', unitValue: 200, note: '', active: true });

    await harness.logEntry(convertToEntryChore(dishes));
    await reconnect();

    expect(harness.listServerEntries()).toMatchObject([{ valueSnapshot: 100 }]);
  });

  it('keeps a chore whose type was removed meanwhile', async () => {
    await removeChoreType(dishes.id);

    await harness.logEntry(convertToEntryChore(dishes));
    await reconnect();

    expect(harness.listServerEntries()).toMatchObject([{ choreName: 'Dishes' }]);
  });
});

describe('edits', () => {
  it('keeps the value snapshot while the chore type stays', async () => {
    const entry = await harness.logEntry();

    const write = buildEditWrite(entry, buildFields({ choreTypeRevision: 2, valueSnapshot: 200 }));

    expect(write.entry).toMatchObject({ choreTypeRevision: 1, valueSnapshot: 100 });
  });

  it('takes a new value snapshot when the chore type changes', async () => {
    const entry = await harness.logEntry();

    const write = buildEditWrite(entry, buildFields(convertToEntryChore(laundry)));

    expect(write.entry.valueSnapshot).toBe(150);
  });

  it('stamps an edit 1 ms after an updatedAt that is ahead of the clock', async () => {
    const entry = { ...(await harness.logEntry()), updatedAt: '2026-01-19T13:00:00.000Z' };

    expect(buildEditWrite(entry, buildFields()).entry.updatedAt).toBe('2026-01-19T13:00:00.001Z');
  });

  it.each([
    ['fast', hourMs],
    ['slow', -hourMs],
  ])('logs and edits after an offline start with a clock an hour %s', async (_name, errorMs) => {
    jest.setSystemTime(Date.parse(START_TIME) + errorMs);
    harness.outbox.stop();
    harness = await OutboxHarness.create(createMemoryApi());
    harness.api.setOffline(true);
    await harness.restart();

    const entry = await harness.logEntry();
    await harness.outbox.enqueueWrite(buildEditWrite(entry, { ...entry, quantity: 2 }));
    await reconnect();

    expect(harness.listServerEntries()).toMatchObject([{ quantity: 2, doneAt: START_TIME }]);
  });
});

describe('a newer server', () => {
  it('does not block the queue with a refusal code that the app does not know', async () => {
    harness.api.refuse('POST /entries', 409, 'added_in_a_later_version', { times: 1 });
    harness.api.setOffline(true);
    await harness.logEntry();
    const { id } = await harness.logEntry();

    await reconnect();

    expect(harness.listServerEntries()).toMatchObject([{ id }]);
  });

  it('keeps a queued write with an icon that the app does not know across a restart', async () => {
    harness.api.setOffline(true);
    const { id } = await harness.logEntry({ choreIcon: 'added-in-a-later-version' });

    await harness.restart();
    await reconnect();

    expect(harness.listServerEntries()).toMatchObject([{ id }]);
  });

  it('has a write acknowledged by an entry with an icon that the app does not know', async () => {
    harness.api.override('POST /entries', ({ body }) =>
      buildEntry({ ...body, choreIcon: 'added-in-a-later-version' }),
    );
    await harness.logEntry();

    await harness.outbox.flush();

    expect(harness.outbox.getState().writes).toEqual([]);
  });
});
