import type { ChoreGraph, ChoreSlice, EarningsGraph, Entry } from '@/api/generated/api.schemas';

import { buildEntry, buildId, buildPeriod, KEN_ID, MIA_ID } from '../../dev/memory-api';
import type { EntryWrite } from './outboxStorage';
import { applyWritesToChoreGraph, applyWritesToEarningsGraph } from './pendingGraphs';

function buildEarnings(ownAmount: number) {
  return [
    { userId: MIA_ID, amount: ownAmount },
    { userId: KEN_ID, amount: 0 },
  ];
}

function buildWrite(entry: Entry, changes?: Partial<Entry>): EntryWrite {
  if (!changes) return { kind: 'create', entry, previousEntry: null };
  return { kind: 'edit', entry: { ...entry, ...changes }, previousEntry: entry };
}

describe('applyWritesToEarningsGraph', () => {
  const storedEntry = buildEntry({ doneAt: '2026-01-18T08:00:00.000Z' });
  const newEntry = buildEntry({ quantity: 2 });
  const graph: EarningsGraph = {
    start: '2026-01-18',
    end: '2026-01-19',
    hasEarlierPage: false,
    buckets: [
      { start: '2026-01-18', end: '2026-01-18', earnings: buildEarnings(100) },
      { start: '2026-01-19', end: '2026-01-19', earnings: buildEarnings(0) },
    ],
  };

  it.each([
    ['adds a new entry to its day', [buildWrite(newEntry)], [100, 200]],
    ['counts a repeated write once', [buildWrite(newEntry), buildWrite(newEntry)], [100, 200]],
    ['moves an edited entry', [buildWrite(storedEntry, { localDate: '2026-01-19' })], [0, 100]],
    ['subtracts a deleted entry', [buildWrite(storedEntry, { deleted: true })], [0, 0]],
    [
      'ignores an entry that was created and deleted',
      [buildWrite(newEntry), buildWrite(newEntry, { deleted: true })],
      [100, 0],
    ],
  ])('%s', (_description, writes, expectedAmounts) => {
    const { buckets } = applyWritesToEarningsGraph(graph, writes);

    expect(buckets.map(({ earnings }) => earnings)).toEqual(expectedAmounts.map(buildEarnings));
  });
});

describe('applyWritesToChoreGraph', () => {
  /** Builds a graph whose slices are named "0", "1" and so on, and all done by Mia. */
  function buildGraph(counts: number[]): ChoreGraph {
    const slices = counts.map((count, index): ChoreSlice => ({
      choreTypeId: buildId(index),
      name: String(index),
      count,
      memberCounts: [{ userId: MIA_ID, count }],
    }));
    const totalCount = counts.reduce((sum, count) => sum + count, 0);
    return { totalCount, earnings: buildEarnings(totalCount * 100), slices };
  }

  function buildChoreEntry(index: number, overrides: Partial<Entry> = {}) {
    return buildEntry({ choreTypeId: buildId(index), choreName: String(index), ...overrides });
  }

  function listSlices(graph: ChoreGraph, write: EntryWrite) {
    const { slices } = applyWritesToChoreGraph(graph, [write], buildPeriod());
    return slices.map(({ name, count }) => `${name}: ${count}`);
  }

  it('adds an entry to the total, its slice and its author', () => {
    const write = buildWrite(buildChoreEntry(0, { quantity: 2 }));

    expect(applyWritesToChoreGraph(buildGraph([1]), [write], buildPeriod())).toEqual(
      buildGraph([3]),
    );
  });

  it('sorts a new slice by its count', () => {
    const write = buildWrite(buildChoreEntry(1, { quantity: 4 }));

    expect(listSlices(buildGraph([3]), write)).toEqual(['1: 4', '0: 3']);
  });

  it('puts a sixth chore in the merged slice, which stays last', () => {
    const write = buildWrite(buildChoreEntry(5, { quantity: 2 }));

    expect(listSlices(buildGraph([5, 4, 3, 2, 1]), write).slice(4)).toEqual(['4: 1', 'null: 2']);
  });

  it('drops a slice whose last entry is deleted', () => {
    const write = buildWrite(buildChoreEntry(1), { deleted: true });

    expect(listSlices(buildGraph([3, 1]), write)).toEqual(['0: 3']);
  });

  it('ignores an entry of another period', () => {
    const write = buildWrite(buildChoreEntry(0, { doneAt: '2025-12-31T23:59:59.000Z' }));

    expect(listSlices(buildGraph([3]), write)).toEqual(['0: 3']);
  });
});
