import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  approveReopenRequest,
  dismissReopenRequest,
  getGetSettlementQueryKey,
  getListSettlementsQueryKey,
  listSettlements,
  requestReopen,
  setPeriodSkipped,
  setSettlementPaid,
  settlePeriod,
  useListSettlements,
} from '@/api/generated/api';
import type { Period, Settlement, SettleRequest } from '@/api/generated/api.schemas';
import { invalidateQueriesFor } from '@/api/invalidation';
import type { RequestError } from '@/api/RequestError';

import { useFlushOutbox } from './useOutbox';

type SettlementMutation<Variables> = UseMutationResult<Settlement, RequestError, Variables>;

/** The user's settlements, last confirmed first, a page at a time. */
export function useSettlementHistory(): UseInfiniteQueryResult<Settlement[], RequestError> {
  return useInfiniteQuery({
    queryKey: [...getListSettlementsQueryKey(), 'infinite'],
    queryFn: ({ pageParam, signal }) => listSettlements({ cursor: pageParam ?? undefined }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

/** The last confirmed settlement, which is the only one that can be reopened. */
export function useLatestSettlement(): UseQueryResult<Settlement | undefined, RequestError> {
  return useListSettlements<Settlement | undefined, RequestError>(
    { limit: 1 },
    { query: { select: ({ items }) => items[0] } },
  );
}

/** The number of the user's settlements, without replaced ones. It shares the query above. */
export function useSettlementCount(): UseQueryResult<number, RequestError> {
  return useListSettlements<number, RequestError>(
    { limit: 1 },
    { query: { select: ({ totalCount }) => totalCount } },
  );
}

/** Stores the returned settlement. It refetches after a refusal too, which means the screen was stale. */
function useSettlementMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Settlement>,
): SettlementMutation<Variables> {
  const queryClient = useQueryClient();
  const refreshSettlements = useRefreshSettlements();
  return useMutation({
    mutationFn,
    onSuccess: (settlement) => {
      queryClient.setQueryData(getGetSettlementQueryKey(settlement.id), settlement);
      void refreshSettlements();
    },
    // Awaited, so that the error appears together with the new figures.
    onError: (error: RequestError) => (error.isTransient ? undefined : refreshSettlements()),
  });
}

/** Sends the queued entries first, so that no chore is left out of the settlement. */
export function useConfirmSettlement(periodId: string): SettlementMutation<SettleRequest> {
  const flushOutbox = useFlushOutbox();
  return useSettlementMutation(async (request) => {
    await flushOutbox();
    return settlePeriod(periodId, request);
  });
}

export function useSetPaid(settlementId: string): SettlementMutation<boolean> {
  return useSettlementMutation((paid) => setSettlementPaid(settlementId, { paid }));
}

export function useRequestReopen(): SettlementMutation<string> {
  return useSettlementMutation((settlementId) => requestReopen(settlementId));
}

export function useApproveReopen(): SettlementMutation<string> {
  return useSettlementMutation((settlementId) => approveReopenRequest(settlementId));
}

/** Declines the partner's request, or withdraws the user's own. */
export function useDismissReopen(): SettlementMutation<string> {
  return useSettlementMutation((settlementId) => dismissReopenRequest(settlementId));
}

export function useSetSkipped(periodId: string): UseMutationResult<Period, RequestError, boolean> {
  return useMutation({
    mutationFn: (skipped) => setPeriodSkipped(periodId, { skipped }),
    onSettled: useRefreshSettlements(),
  });
}

/** Returns a function that refetches periods, previews and settlements. */
export function useRefreshSettlements(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateQueriesFor(queryClient, 'settlements_changed');
}
