import { useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GraphInterval } from '@/api/generated/api.schemas';
import { invalidateQueriesFor } from '@/api/invalidation';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useChoreTypes } from '@/hooks/useChoreTypes';
import { useEarningsGraph } from '@/hooks/useGraphs';
import type { TabScreenProps } from '@/navigation/types';

import { ChoreCountSection } from './ChoreCountSection';
import { EarningsCard } from './EarningsCard';
import { useEarningsHeadline } from './useEarningsHeadline';

/** Earnings per partner over time, and the count per chore in a period. */
export function GraphsScreen({ navigation }: TabScreenProps<'Graphs'>): ReactNode {
  const { t } = useTranslation(['graphs', 'home']);
  const queryClient = useQueryClient();
  const [selection, setSelection] = useState({ interval: 'day' as GraphInterval, pageIndex: 0 });
  const { interval, pageIndex } = selection;
  const earningsQuery = useEarningsGraph(interval, pageIndex);
  const hasNoEntries = useChoreTypes().data?.every(({ lastDoneDate }) => lastDoneDate === null);
  const headline = useEarningsHeadline(hasNoEntries ? undefined : earningsQuery.data);

  return (
    <Screen onRefresh={() => invalidateQueriesFor(queryClient, 'resync')}>
      <ScreenHeader label={t('label')} title={headline} />
      <OfflineBanner />
      {hasNoEntries ? (
        <EmptyState
          message={t('empty')}
          action={{
            label: t('home:logChore'),
            icon: Plus,
            onPress: () => navigation.navigate('LogChore'),
          }}
        />
      ) : (
        <>
          <SegmentedControl
            label={t('intervalLabel')}
            options={Object.values(GraphInterval).map((value) => ({
              value,
              label: t(`intervals.${value}`),
            }))}
            value={interval}
            onChange={(value) => setSelection({ interval: value, pageIndex: 0 })}
          />
          <EarningsCard
            query={earningsQuery}
            pageIndex={pageIndex}
            onPageChange={(index) => setSelection({ interval, pageIndex: index })}
          />
          <ChoreCountSection />
        </>
      )}
    </Screen>
  );
}
