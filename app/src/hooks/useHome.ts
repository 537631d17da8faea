import { focusManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { getGetHomeQueryKey } from '@/api/generated/api';
import type { Home } from '@/api/generated/api.schemas';
import type { RequestError } from '@/api/RequestError';
import { getServerNow } from '@/api/serverClock';
import { useOutbox } from '@/context/OutboxContext';
import { countDaysBetween, getCalendarDate } from '@/lib/dates';
import { fetchHome } from '@/outbox/entryCache';
import { applyChangeToHome } from '@/outbox/pendingEntries';

import { usePendingChanges } from './useOutbox';

/** Midnight falls on a quarter of an hour in every time zone. */
const clockResolutionMs = 15 * 60_000;

function getRoundedNowMs(): number {
  return Math.floor(getServerNow().getTime() / clockResolutionMs) * clockResolutionMs;
}

/** Moves a snapshot that was cached on an earlier day to the present one. */
function advanceToToday(home: Home, nowMs: number): Home {
  const today = getCalendarDate(new Date(nowMs), home.utcOffsetMinutes);
  if (today <= home.today) return home;
  const daysLeft = countDaysBetween(today, home.period.end);
  const period = { ...home.period, daysLeft: Math.max(daysLeft, 0), hasEnded: daysLeft < 0 };
  return { ...home, today, period };
}

/** The current period with its earnings and latest entries, pending writes included. */
export function useHome(): UseQueryResult<Home, RequestError> {
  const outbox = useOutbox();
  const pendingChanges = usePendingChanges();
  // Read on each return to the foreground, as a refetch that fails does not run `select` again.
  const nowMs = useSyncExternalStore(focusManager.subscribe, getRoundedNowMs);
  return useQuery<Home, RequestError>({
    queryKey: getGetHomeQueryKey(),
    queryFn: ({ signal }) => fetchHome(outbox, signal),
    // Sharing goes by array index, so a new entry would give every row below it a new identity.
    structuralSharing: false,
    select: useCallback(
      (home: Home) => pendingChanges.reduce(applyChangeToHome, advanceToToday(home, nowMs)),
      [pendingChanges, nowMs],
    ),
  });
}
