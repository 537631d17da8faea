import type { EssentialCost } from '@/api/generated/api.schemas';

import { useHousehold } from './useAccount';
import { useMembers, type MemberProfile } from './useMembers';

export interface MemberCost extends EssentialCost {
  member: MemberProfile;
}

/** Returns each member's essential costs, the user's own first. */
export function useEssentialCosts(): MemberCost[] {
  const { essentialCosts } = useHousehold();
  const { getMember } = useMembers();
  return essentialCosts
    .map((cost) => ({ ...cost, member: getMember(cost.userId) }))
    .sort((first, second) => Number(second.member.isSelf) - Number(first.member.isSelf));
}
