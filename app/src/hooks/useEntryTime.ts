import { NIL as nilUuid } from 'uuid';

import type { Entry, ErrorCode, Period } from '@/api/generated/api.schemas';
import { getServerNow } from '@/api/serverClock';
import { getCalendarDate } from '@/lib/dates';
import { isWithinPeriod } from '@/outbox/pendingEntries';

import { useHousehold } from './useAccount';
import { useHome } from './useHome';
import { usePeriods } from './usePeriods';

/** A picker has no seconds, so the present minute must not count as the future. */
const futureToleranceMs = 60_000;

export interface EntryTime {
  /** Returns the fields that the server will derive from `doneAt`, for display until it has. */
  resolveTimeFields: (doneAt: Date) => Pick<Entry, 'doneAt' | 'localDate' | 'periodId'>;
  /** Returns why the server would refuse `doneAt`, as far as the cached periods tell. */
  findTimeError: (doneAt: Date) => ErrorCode | undefined;
}

/** Places an entry's time on the household's calendar, without a request. */
export function useEntryTime(): EntryTime {
  const { earliestDoneAt } = useHousehold();
  const { data: home } = useHome();
  const { data: periods = [] } = usePeriods();

  function findPeriod(doneAt: Date): Period | undefined {
    return [...(home ? [home.period] : []), ...periods].find((period) =>
      isWithinPeriod(doneAt.toISOString(), period),
    );
  }

  return {
    resolveTimeFields: (doneAt) => ({
      doneAt: doneAt.toISOString(),
      localDate: getCalendarDate(doneAt, home?.utcOffsetMinutes),
      // A period that began while the phone was offline has no known id yet.
      periodId: findPeriod(doneAt)?.id ?? nilUuid,
    }),
    findTimeError: (doneAt) => {
      if (doneAt.getTime() > getServerNow().getTime() + futureToleranceMs) return 'done_at_future';
      if (doneAt.getTime() < Date.parse(earliestDoneAt)) return 'done_at_too_early';
      return findPeriod(doneAt)?.state === 'settled' ? 'period_closed' : undefined;
    },
  };
}
