import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '@/components/AdBanner';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { IncomingReopenRequest } from '@/components/ReopenRequestCard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useMembers } from '@/hooks/useMembers';
import { usePeriods } from '@/hooks/usePeriods';
import { useRefreshSettlements } from '@/hooks/useSettlements';
import { findDefaultPeriod } from '@/lib/periods';
import type { TabScreenProps } from '@/navigation/types';

import { PeriodContent } from './PeriodContent';
import { PeriodSwitcher } from './PeriodSwitcher';
import { SettleSkeleton } from './SettleSkeleton';

/**
 * Settles one period. The `periodId` param selects it; without one the screen follows the
 * oldest period that waits.
 */
export function SettleScreen({ navigation, route }: TabScreenProps<'Settle'>): ReactNode {
  const { t } = useTranslation('settle');
  const { partner } = useMembers();
  const periodsQuery = usePeriods();
  const refreshSettlements = useRefreshSettlements();

  const periods = periodsQuery.data ?? [];
  const period =
    periods.find(
      ({ id, endedBeforePairing }) => id === route.params?.periodId && !endedBeforePairing,
    ) ?? findDefaultPeriod(periods);

  const isOpen = partner !== null && period?.state === 'open';
  const openTitleKey = period?.hasEnded ? 'ended' : 'current';

  function selectPeriod(periodId: string | undefined): void {
    if (periodId !== route.params?.periodId) navigation.setParams({ periodId });
  }

  return (
    <Screen onRefresh={refreshSettlements} footer={<AdBanner placement="settle" />}>
      <ScreenHeader
        label={
          partner && period ? (
            <PeriodSwitcher periods={periods} period={period} onSelect={selectPeriod} />
          ) : (
            t('label')
          )
        }
        title={t(`title.${isOpen ? openTitleKey : 'inactive'}`)}
        accessory={
          <IconButton
            icon={History}
            label={t('openHistory')}
            variant="muted"
            onPress={() => navigation.navigate('History')}
          />
        }
      />
      <OfflineBanner />
      <IncomingReopenRequest />
      {partner ? (
        <QueryState query={periodsQuery} skeleton={<SettleSkeleton />}>
          {() =>
            period && <PeriodContent key={period.id} period={period} onSelect={selectPeriod} />
          }
        </QueryState>
      ) : (
        <EmptyState
          message={t('lone.message')}
          description={t('lone.description')}
          action={{ label: t('lone.action'), onPress: () => navigation.navigate('Invite') }}
        />
      )}
    </Screen>
  );
}
