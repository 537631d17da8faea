import type {
  Period,
  PeriodList,
  PeriodSkippedRequest,
  Settlement,
  SettlementList,
  SettlementPreview,
  SettleRequest,
} from '@/api/generated/api.schemas';
import { calculateShares } from '@/lib/shares';

import { buildSettlement } from '../builders';
import { Created, type MemoryRequest, Refusal, type Routes, selectPage } from '../routing';
import { getById, getHousehold, getServerTime, type MemoryState, sumEarnings } from '../state';

function findSettlement(
  state: MemoryState,
  periodId: string,
  settlementState: Settlement['state'],
): Settlement | undefined {
  return state.settlements.find(
    (settlement) => settlement.periodId === periodId && settlement.state === settlementState,
  );
}

function getPreview({ id }: MemoryRequest, state: MemoryState): SettlementPreview {
  const [earnings1, earnings2] = sumEarnings(state, (entry) => entry.periodId === id);
  if (!earnings1 || !earnings2) throw new Refusal(409, 'partner_required');
  const [cost1, cost2] = getHousehold(state).essentialCosts;
  const [latest] = state.settlements;
  return {
    period: getById(state.periods, id),
    user1Id: earnings1.userId,
    user2Id: earnings2.userId,
    hw1: earnings1.amount,
    hw2: earnings2.amount,
    pay1: cost1?.monthlyAmount ?? 0,
    pay2: cost2?.monthlyAmount ?? 0,
    prefill: latest
      ? { total: latest.total, in1: latest.in1, in2: latest.in2, budgetItems: latest.budgetItems }
      : null,
    settlementId: findSettlement(state, id, 'active')?.id ?? null,
    reopenedSettlementId: findSettlement(state, id, 'reopened')?.id ?? null,
  };
}

function settlePeriod(
  request: MemoryRequest<SettleRequest>,
  state: MemoryState,
): Settlement | Created<Settlement> {
  const { id, body, userId } = request;
  const storedSettlement = findSettlement(state, id, 'active');
  if (storedSettlement) return storedSettlement;
  const { period, hw1, hw2 } = getPreview(request, state);
  if (body.hw1 !== hw1 || body.hw2 !== hw2) throw new Refusal(409, 'settlement_stale');
  const [breakdown1, breakdown2] = calculateShares(body);
  const settlement = buildSettlement({
    ...body,
    share1: breakdown1.share,
    share2: breakdown2.share,
    periodId: id,
    periodStart: period.displayStart,
    periodEnd: period.displayEnd,
    settledBy: userId,
    settledAt: getServerTime(state),
  });
  state.settlements.unshift(settlement);
  period.state = 'settled';
  for (const entry of state.entries) entry.periodSettled ||= entry.periodId === id;
  return new Created(settlement);
}

function setPeriodSkipped(
  { id, body }: MemoryRequest<PeriodSkippedRequest>,
  state: MemoryState,
): Period {
  const period = getById(state.periods, id);
  period.state = body.skipped ? 'skipped' : 'open';
  return period;
}

function listSettlements(request: MemoryRequest, state: MemoryState): SettlementList {
  return {
    ...selectPage(state.settlements, request),
    totalCount: state.settlements.filter((settlement) => settlement.state !== 'replaced').length,
  };
}

export const settlementRoutes: Routes = {
  'GET /periods': (request, state): PeriodList => selectPage(state.periods, request),
  'PUT /periods/:id/skipped': setPeriodSkipped,
  'GET /periods/:id/preview': getPreview,
  'POST /periods/:id/settle': settlePeriod,
  'GET /settlements': listSettlements,
  'GET /settlements/:id': ({ id }, state) => getById(state.settlements, id),
};
