import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getGetHomeQueryKey } from '@/api/generated/api';
import type { Home } from '@/api/generated/api.schemas';
import type { RequestError } from '@/api/RequestError';
import { getServerNow } from '@/api/serverClock';
import { useOutbox } from '@/context/OutboxContext';
import { countDaysBetween, getCalendarDate } from '@/lib/dates';
import { fetchHome } from '@/outbox/entryCache';
import { applyChangeToHome } from '@/outbox/pendingEntries';

import { usePendingChanges } from './useOutbox';

/** Moves a snapshot that was cached on an earlier day to the present one. */
function advanceToToday(home: Home): Home {
  const today = getCalendarDate(getServerNow(), home.utcOffsetMinutes);
  if (today <= home.today) return home;
  const daysLeft = countDaysBetween(today, home.period.end);
  const period = { ...home.period, daysLeft: Math.max(daysLeft, 0), hasEnded: daysLeft < 0 };
  return { ...home, today, period };
}

/** The current period with its earnings and latest entries, pending writes included. */
export function useHome(): UseQueryResult<Home, RequestError> {
  const outbox = useOutbox();
  const pendingChanges = usePendingChanges();
  return useQuery<Home, RequestError>({
    queryKey: getGetHomeQueryKey(),
    queryFn: ({ signal }) => fetchHome(outbox, signal),
    // Sharing goes by array index, so a new entry would give every row below it a new identity.
    structuralSharing: false,
    select: useCallback(
      (home: Home) => pendingChanges.reduce(applyChangeToHome, advanceToToday(home)),
      [pendingChanges],
    ),
  });
}
