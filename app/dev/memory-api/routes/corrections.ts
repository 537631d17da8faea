import type { Settlement, SettlementPaidRequest } from '@/api/generated/api.schemas';

import { type MemoryRequest, Refusal, type Routes } from '../routing';
import { getById, getServerTime, type MemoryState } from '../state';

function setPaid(
  { id, body, userId }: MemoryRequest<SettlementPaidRequest>,
  state: MemoryState,
): Settlement {
  const settlement = getById(state.settlements, id);
  const paidAt = body.paid ? getServerTime(state) : null;
  if (settlement.transfer || settlement.user1Id === userId) settlement.paidAt1 = paidAt;
  if (settlement.transfer || settlement.user2Id === userId) settlement.paidAt2 = paidAt;
  return settlement;
}

function setReopenRequester(state: MemoryState, id: string, userId: string | null): Settlement {
  const settlement = getById(state.settlements, id);
  settlement.reopenRequestedBy = userId;
  return settlement;
}

function approveReopenRequest({ id }: MemoryRequest, state: MemoryState): Settlement {
  const settlement = getById(state.settlements, id);
  if (settlement.reopenRequestedBy === null) throw new Refusal(409, 'reopen_not_requested');
  getById(state.periods, settlement.periodId).state = 'open';
  settlement.state = 'reopened';
  settlement.canRequestReopen = false;
  return setReopenRequester(state, id, null);
}

export const correctionRoutes: Routes = {
  'PUT /settlements/:id/paid': setPaid,
  'POST /settlements/:id/reopen-request': ({ id, userId }, state) =>
    setReopenRequester(state, id, userId),
  'DELETE /settlements/:id/reopen-request': ({ id }, state) => setReopenRequester(state, id, null),
  'POST /settlements/:id/reopen-request/approve': approveReopenRequest,
};
