import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/generated/api.schemas';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDateFormat } from '@/hooks/useDateFormat';
import { isCalendarMonth } from '@/lib/dates';

interface SettlementHeaderProps {
  settlement: Settlement;
  align?: 'center';
  withYear?: boolean;
}

/** Says "November is even." only when the period was that whole month and the result still stands. */
export function SettlementHeader({
  settlement: { periodStart, periodEnd, state },
  align,
  withYear = false,
}: SettlementHeaderProps): ReactNode {
  const { t } = useTranslation('history');
  const { formatDate, formatDateRange } = useDateFormat();
  const range = { start: periodStart, end: periodEnd };
  const activeKey = isCalendarMonth(range) ? 'month' : 'period';

  return (
    <ScreenHeader
      align={align}
      label={t('header.label', { period: formatDateRange(range, { withYear }) })}
      title={t(`header.${state === 'active' ? activeKey : state}`, {
        month: formatDate(periodStart, 'month'),
      })}
    />
  );
}
