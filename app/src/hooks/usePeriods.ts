import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getListPeriodsQueryKey, listPeriods } from '@/api/generated/api';
import type { Period, PeriodList } from '@/api/generated/api.schemas';
import { listPeriodsQueryLimitMax } from '@/api/generated/api.zod';
import type { RequestError } from '@/api/RequestError';

/** One page holds eight years of monthly periods, so this is nearly always one request. */
async function fetchAllPeriods(signal: AbortSignal): Promise<PeriodList> {
  const items: Period[] = [];
  let cursor: string | undefined;
  do {
    const page = await listPeriods({ cursor, limit: listPeriodsQueryLimitMax }, signal);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { items, nextCursor: null };
}

/** Every period of the household, newest first. */
export function usePeriods(): UseQueryResult<Period[], RequestError> {
  return useQuery<PeriodList, RequestError, Period[]>({
    queryKey: getListPeriodsQueryKey(),
    queryFn: ({ signal }) => fetchAllPeriods(signal),
    select: ({ items }) => items,
  });
}
