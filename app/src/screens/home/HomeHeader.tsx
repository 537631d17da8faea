import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Home } from '@/api/generated/api.schemas';
import { Mascot } from '@/components/Mascot';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMembers } from '@/hooks/useMembers';

/** On a narrower screen the headline needs the mascot's room. */
const minWidthForMascot = 360;

/** The period, and a headline about what was done in it. */
export function HomeHeader({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation('home');
  const { formatShortAmount } = useAmountFormat();
  const { formatPeriod } = useDateFormat();
  const { self, partner } = useMembers();
  const { width } = useWindowDimensions();
  const { period, earnings, entries } = home;

  function describeTimeLeft(): string {
    if (period.hasEnded) return t('ended');
    return period.daysLeft === 0 ? t('lastDay') : t('daysLeft', { count: period.daysLeft });
  }

  function getHeadline(): string {
    const total = earnings.reduce((sum, { amount }) => sum + amount, 0);
    if (total > 0) {
      return t(partner ? 'headline.paired' : 'headline.lone', { amount: formatShortAmount(total) });
    }
    const hasEntries = entries.some(({ periodId }) => periodId === period.id);
    return t(hasEntries ? 'headline.unpaid' : 'headline.fresh', { name: self.name });
  }

  // Without entries, the empty state below has the mascot.
  const hasMascot = entries.length > 0 && width >= minWidthForMascot;
  return (
    <ScreenHeader
      label={`${formatPeriod(period)} · ${describeTimeLeft()}`}
      title={getHeadline()}
      accessory={hasMascot && <Mascot size={78} halo={false} />}
    />
  );
}
