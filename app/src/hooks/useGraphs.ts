import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getChoreGraph,
  getEarningsGraph,
  getGetChoreGraphQueryKey,
  getGetEarningsGraphQueryKey,
} from '@/api/generated/api';
import type { ChoreGraph, EarningsGraph, GraphInterval, Period } from '@/api/generated/api.schemas';
import { useOutbox } from '@/context/OutboxContext';
import { fetchGraphSnapshot } from '@/outbox/graphCache';
import { applyWritesToChoreGraph, applyWritesToEarningsGraph } from '@/outbox/pendingGraphs';

import { useDateFormat } from './useDateFormat';
import { useOutboxState } from './useOutbox';

/** The page that was last shown stays up while another loads, so it names its own interval. */
export type EarningsPage = EarningsGraph & { interval: GraphInterval };

/** One page of earnings per member, pending writes included. Page 0 contains today. */
export function useEarningsGraph(
  interval: GraphInterval,
  pageIndex: number,
): UseQueryResult<EarningsPage> {
  const outbox = useOutbox();
  const { writes } = useOutboxState();
  const params = { interval, pageIndex, weekStart: useDateFormat().weekStart };
  return useQuery({
    queryKey: getGetEarningsGraphQueryKey(params),
    queryFn: ({ signal }) =>
      fetchGraphSnapshot(outbox, async () => ({
        ...(await getEarningsGraph(params, signal)),
        interval,
      })),
    select: ({ graph, syncedWrites }) =>
      applyWritesToEarningsGraph(graph, [...syncedWrites, ...writes]),
    placeholderData: keepPreviousData,
  });
}

/** The count per chore type and the earnings of `period`, pending writes included. */
export function useChoreGraph(period: Period): UseQueryResult<ChoreGraph> {
  const outbox = useOutbox();
  const { writes } = useOutboxState();
  const params = { periodId: period.id };
  return useQuery({
    queryKey: getGetChoreGraphQueryKey(params),
    queryFn: ({ signal }) => fetchGraphSnapshot(outbox, () => getChoreGraph(params, signal)),
    select: ({ graph, syncedWrites }) =>
      applyWritesToChoreGraph(graph, [...syncedWrites, ...writes], period),
  });
}
