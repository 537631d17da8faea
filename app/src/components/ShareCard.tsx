import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAmountFormat } from '@/hooks/useAmountFormat';
import type { Parties } from '@/hooks/useParties';

import { HeroCard } from './HeroCard';
import { MemberAmounts, type MemberAmount } from './MemberAmounts';
import { Text } from './Text';

interface ShareCardProps {
  parties: Parties;
  /** Shows dashes, while the incomes or the budget are missing. */
  isIncomplete?: boolean;
}

/** Labels each share as "pays" or "receives", with an amount that is never negative. */
export function useShareColumns(parties: Parties, isIncomplete = false): MemberAmount[] {
  const { t } = useTranslation('settle');
  const { formatAmount } = useAmountFormat();

  return parties.map(({ memberIndex, role, name, breakdown }) => {
    const share = isIncomplete ? 0 : breakdown.share;
    return {
      memberIndex,
      label: t(`share.${role}.${share < 0 ? 'receives' : 'pays'}`, { name }),
      formattedAmount: isIncomplete ? '–' : formatAmount(Math.abs(share)),
      amount: share,
    };
  });
}

/** What each partner pays. A negative share reads as "receives" and is explained. */
export function ShareCard({ parties, isIncomplete = false }: ShareCardProps): ReactNode {
  const { t } = useTranslation('settle');
  const { format, formatAmount } = useAmountFormat();
  const members = useShareColumns(parties, isIncomplete);
  const receiver = isIncomplete ? undefined : parties.find(({ breakdown }) => breakdown.share < 0);

  return (
    <HeroCard>
      <MemberAmounts
        members={members}
        fractionDigits={format.currencyDigits}
        showSplitBar={!receiver}
      />
      {receiver && (
        <Text variant="caption">
          {t(`share.${receiver.role}.negative`, {
            name: receiver.name,
            amount: formatAmount(-receiver.breakdown.share),
          })}
        </Text>
      )}
    </HeroCard>
  );
}
