import type {
  CreateHouseholdRequest,
  Household,
  JoinHouseholdRequest,
  LeavePreview,
} from '@/api/generated/api.schemas';

import { buildLoneHousehold, buildMember } from '../builders';
import { Created, type MemoryRequest, Refusal, type Routes } from '../routing';
import {
  getById,
  getHousehold,
  getServerTime,
  listLiveEntries,
  type MemoryState,
  sumEarnings,
} from '../state';

function createHousehold(
  { body, userId }: MemoryRequest<CreateHouseholdRequest>,
  state: MemoryState,
): Created<Household> {
  const user = getById(state.users, userId);
  state.household = buildLoneHousehold({ ...body, members: [buildMember(user, 0)] });
  user.householdId = state.household.id;
  return new Created(state.household);
}

function joinHousehold(
  { body, userId }: MemoryRequest<JoinHouseholdRequest>,
  state: MemoryState,
): Household {
  const { household } = state;
  if (household?.inviteCode !== body.inviteCode) throw new Refusal(404, 'invite_not_found');
  if (Date.parse(household.inviteExpiresAt ?? '') < Date.parse(getServerTime(state))) {
    throw new Refusal(409, 'invite_expired');
  }
  const user = getById(state.users, userId);
  user.householdId = household.id;
  household.memberIds.push(userId);
  household.members.push(buildMember(user, 1));
  household.essentialCosts.push({ userId, monthlyAmount: 0, items: [] });
  return Object.assign(household, { inviteCode: null, inviteExpiresAt: null });
}

function renewInvite(_request: MemoryRequest, state: MemoryState): Household {
  const { inviteExpiresAt } = buildLoneHousehold();
  return Object.assign(getHousehold(state), { inviteCode: 'P3WZ8N', inviteExpiresAt });
}

function getLeavePreview({ userId }: MemoryRequest, state: MemoryState): LeavePreview {
  const earnings = sumEarnings(state, (entry) => !entry.periodSettled);
  return {
    unsettledEarnings: earnings.find((earning) => earning.userId === userId)?.amount ?? 0,
    entryCount: listLiveEntries(state).filter((entry) => entry.userId === userId).length,
    isLastMember: getHousehold(state).members.length === 1,
  };
}

function leaveHousehold({ userId }: MemoryRequest, state: MemoryState): void {
  const household = getHousehold(state);
  getById(state.users, userId).householdId = null;
  household.memberIds = household.memberIds.filter((memberId) => memberId !== userId);
  household.members = household.members.filter((member) => member.userId !== userId);
}

export const householdRoutes: Routes = {
  'POST /households': createHousehold,
  'POST /households/join': joinHousehold,
  'POST /households/invite': renewInvite,
  'GET /households/leave-preview': getLeavePreview,
  'POST /households/leave': leaveHousehold,
};
