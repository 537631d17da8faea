import type { Amount } from '@/lib/amounts';
import {
  calculateIncomePercentages,
  calculateShares,
  type ShareBreakdown,
  type ShareInputs,
} from '@/lib/shares';

import { useMembers, type MemberProfile } from './useMembers';

/** One partner's side of a settlement or of its preview. */
export interface Party extends Pick<MemberProfile, 'userId' | 'name' | 'label'> {
  /** Which of the API's numbered fields (`in1`, `in2`) are this partner's. */
  fieldSuffix: 1 | 2;
  memberIndex: number;
  /** Selects the translation: "You pay" or "Ken pays". */
  role: 'self' | 'partner';
  income: Amount;
  incomePercentage: number;
  essentialCost: Amount;
  choreEarnings: Amount;
  breakdown: ShareBreakdown;
}

/** The signed-in user, then their partner. */
export type Parties = [Party, Party];

interface PartyFigures extends ShareInputs {
  user1Id: string | null;
  user2Id: string | null;
}

/** Turns the formula's numbered figures into the two columns that the screens show. */
export function useParties(figures: PartyFigures): Parties {
  const { getMember } = useMembers();
  const breakdowns = calculateShares(figures);
  const incomePercentages = calculateIncomePercentages(figures.in1, figures.in2);

  function createParty(memberIndex: 0 | 1): Party {
    const fieldSuffix = memberIndex === 0 ? 1 : 2;
    const { userId, name, label, isSelf } = getMember(figures[`user${fieldSuffix}Id`]);
    return {
      userId,
      name,
      label,
      fieldSuffix,
      memberIndex,
      role: isSelf ? 'self' : 'partner',
      income: figures[`in${fieldSuffix}`],
      incomePercentage: incomePercentages[memberIndex],
      essentialCost: figures[`pay${fieldSuffix}`],
      choreEarnings: figures[`hw${fieldSuffix}`],
      breakdown: breakdowns[memberIndex],
    };
  }

  const [first, second] = [createParty(0), createParty(1)];
  return second.role === 'self' ? [second, first] : [first, second];
}
