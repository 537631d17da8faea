import type {
  ChoreGraph,
  ChoreSlice,
  EarningsGraph,
  Entry,
  MemberAmount,
  Period,
} from '@/api/generated/api.schemas';

import type { EntryWrite } from './outboxStorage';
import { getEntryAmount, getPendingChanges, isWithinPeriod } from './pendingEntries';

/** How many chore types the server names before it merges the rest into one slice. */
const namedSliceLimit = 5;

/** Returns entries to add to a total: each new version, and each old one with its quantity negated. */
function listDeltas(writes: EntryWrite[]): Entry[] {
  return getPendingChanges(writes)
    .flatMap(({ stored, pending }) =>
      stored ? [{ ...stored, quantity: -stored.quantity }, pending] : [pending],
    )
    .filter((entry) => !entry.deleted);
}

function addToEarnings(earnings: MemberAmount[], deltas: Entry[]): MemberAmount[] {
  return earnings.map(({ userId, amount }) => ({
    userId,
    amount: deltas
      .filter((delta) => delta.userId === userId)
      .reduce((sum, delta) => sum + getEntryAmount(delta), amount),
  }));
}

function addToSlice(slice: ChoreSlice, { userId, quantity }: Entry): ChoreSlice {
  return {
    ...slice,
    count: slice.count + quantity,
    memberCounts: slice.memberCounts.map((member) =>
      member.userId === userId ? { ...member, count: member.count + quantity } : member,
    ),
  };
}

function addToChoreGraph(graph: ChoreGraph, delta: Entry): ChoreGraph {
  const isNamed =
    graph.slices.length < namedSliceLimit ||
    graph.slices.some(({ choreTypeId }) => choreTypeId === delta.choreTypeId);
  const choreTypeId = isNamed ? delta.choreTypeId : null;
  const slice = graph.slices.find((candidate) => candidate.choreTypeId === choreTypeId) ?? {
    choreTypeId,
    name: isNamed ? delta.choreName : null,
    count: 0,
    memberCounts: graph.earnings.map(({ userId }) => ({ userId, count: 0 })),
  };
  return {
    totalCount: graph.totalCount + delta.quantity,
    earnings: addToEarnings(graph.earnings, [delta]),
    slices: [...graph.slices.filter((other) => other !== slice), addToSlice(slice, delta)],
  };
}

/** Largest first, with the merged slice last. */
function compareSlices(first: ChoreSlice, second: ChoreSlice): number {
  const mergedOrder = Number(first.choreTypeId === null) - Number(second.choreTypeId === null);
  return mergedOrder || second.count - first.count;
}

/** Adds `writes`, none of which `graph` contains. A write that is listed twice counts once. */
export function applyWritesToEarningsGraph<Graph extends EarningsGraph>(
  graph: Graph,
  writes: EntryWrite[],
): Graph {
  const deltas = listDeltas(writes);
  return {
    ...graph,
    hasEarlierPage: graph.hasEarlierPage || deltas.some(({ localDate }) => localDate < graph.start),
    buckets: graph.buckets.map(({ start, end, earnings }) => ({
      start,
      end,
      earnings: addToEarnings(
        earnings,
        deltas.filter(({ localDate }) => start <= localDate && localDate <= end),
      ),
    })),
  };
}

/** Adds those of `writes` that fall in `period`, under the terms of `applyWritesToEarningsGraph`. */
export function applyWritesToChoreGraph(
  graph: ChoreGraph,
  writes: EntryWrite[],
  period: Period,
): ChoreGraph {
  const { slices, ...totals } = listDeltas(writes)
    .filter(({ doneAt }) => isWithinPeriod(doneAt, period))
    .reduce(addToChoreGraph, graph);
  return { ...totals, slices: slices.filter(({ count }) => count > 0).sort(compareSlices) };
}
