import { useTranslation } from 'react-i18next';

import type { MemberAmount } from '@/api/generated/api.schemas';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useMembers } from '@/hooks/useMembers';

/** Returns a function that words earnings for a screen reader: "Jan 17: You ¥700, Ken ¥900". */
export function useEarningsSummary(): (subject: string, earnings: MemberAmount[]) => string {
  const { t } = useTranslation('graphs');
  const { formatAmount } = useAmountFormat();
  const { getMember } = useMembers();

  return (subject, earnings) => {
    const values = earnings
      .map(({ userId, amount }) => `${getMember(userId).label} ${formatAmount(amount)}`)
      .join(t('separator'));
    return t('summary', { subject, values });
  };
}
