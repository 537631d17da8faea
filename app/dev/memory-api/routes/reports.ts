import {
  add,
  type Day,
  type Duration,
  format,
  parseISO,
  startOfMonth,
  startOfWeek,
} from 'date-fns';

import type {
  ChoreGraph,
  EarningsGraph,
  Entry,
  GraphInterval,
  Home,
  Period,
} from '@/api/generated/api.schemas';

import type { MemoryRequest, Routes } from '../routing';
import {
  getById,
  getHousehold,
  getToday,
  listLiveEntries,
  type MemoryState,
  sumEarnings,
} from '../state';

function isDuePeriod(period: Period): boolean {
  return period.hasEnded && period.state === 'open' && !period.endedBeforePairing;
}

function getHome({ query }: MemoryRequest, state: MemoryState): Home {
  const period = getById(state.periods, state.periods[0]?.id);
  const includedIds = Array.isArray(query.includeEntryIds) ? query.includeEntryIds : [];
  return {
    period,
    duePeriod: state.periods.filter(isDuePeriod).at(-1) ?? null,
    today: getToday(state),
    utcOffsetMinutes: 0,
    earnings: sumEarnings(state, (entry) => entry.periodId === period.id),
    entries: listLiveEntries(state).slice(0, 20),
    includedEntries: state.entries.filter(({ id }) => includedIds.includes(id)),
  };
}

function getEarningsGraph({ query }: MemoryRequest, state: MemoryState): EarningsGraph {
  const interval = query.interval as GraphInterval;
  const today = parseISO(getToday(state));
  const bucketCount = interval === 'day' ? 7 : 6;
  const weekStart = startOfWeek(today, { weekStartsOn: Number(query.weekStart ?? 1) as Day });
  const lastBucketStart = {
    day: add(weekStart, { days: 6 }),
    week: weekStart,
    month: startOfMonth(today),
  }[interval];
  const firstOffset = 1 - bucketCount * (Number(query.pageIndex ?? 0) + 1);

  function getBucketDate(bucketIndex: number, duration: Duration = {}): string {
    const bucketStart = add(lastBucketStart, { [`${interval}s`]: firstOffset + bucketIndex });
    return format(add(bucketStart, duration), 'yyyy-MM-dd');
  }

  const buckets = Array.from({ length: bucketCount }, (_, index) => {
    const start = getBucketDate(index);
    const end = getBucketDate(index + 1, { days: -1 });
    const earnings = sumEarnings(state, ({ localDate }) => start <= localDate && localDate <= end);
    return { start, end, earnings };
  });
  return {
    start: getBucketDate(0),
    end: getBucketDate(bucketCount, { days: -1 }),
    buckets,
    hasEarlierPage: listLiveEntries(state).some(({ localDate }) => localDate < getBucketDate(0)),
  };
}

function sumQuantities(entries: Entry[]): number {
  return entries.reduce((sum, entry) => sum + entry.quantity, 0);
}

/** Gives every chore type its own slice: the server's "Other" slice needs an override. */
function getChoreGraph({ query }: MemoryRequest, state: MemoryState): ChoreGraph {
  const isInPeriod = (entry: Entry): boolean => entry.periodId === query.periodId;
  const entries = listLiveEntries(state).filter(isInPeriod);
  const slices = state.choreTypes.map(({ id, name }) => {
    const typeEntries = entries.filter((entry) => entry.choreTypeId === id);
    const memberCounts = getHousehold(state).memberIds.map((userId) => ({
      userId,
      count: sumQuantities(typeEntries.filter((entry) => entry.userId === userId)),
    }));
    return { choreTypeId: id, name, count: sumQuantities(typeEntries), memberCounts };
  });
  return {
    totalCount: sumQuantities(entries),
    earnings: sumEarnings(state, isInPeriod),
    slices: slices.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count),
  };
}

export const reportRoutes: Routes = {
  'GET /home': getHome,
  'GET /graphs/earnings': getEarningsGraph,
  'GET /graphs/chores': getChoreGraph,
};
