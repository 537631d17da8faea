import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { IncomingReopenRequest } from '@/components/ReopenRequestCard';
import { Screen, screenContentStyle } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { usePagedList } from '@/components/usePagedList';
import { useHousehold } from '@/hooks/useAccount';
import { useSettlementHistory } from '@/hooks/useSettlements';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { SettlementCard } from './SettlementCard';

/** Past settlements, last confirmed first. */
export function HistoryScreen({ navigation }: RootScreenProps<'History'>): ReactNode {
  const { t } = useTranslation('history');
  const { splitEnabled } = useHousehold();
  const query = useSettlementHistory();
  const pagedListProps = usePagedList(query);

  const settleAction = {
    label: t('empty.action'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Settle' }),
  };

  return (
    <Screen scrollable={false}>
      <FlatList
        testID="history-list"
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SettlementCard settlement={item} />}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenHeader label={t('label')} title={t('title')} />
            <OfflineBanner />
            <IncomingReopenRequest />
          </View>
        }
        ListEmptyComponent={
          <QueryState
            query={query}
            skeleton={[0, 1, 2].map((index) => (
              <Skeleton key={index} height={132} />
            ))}
          >
            {() => (
              <EmptyState
                message={t('empty.message')}
                description={t('empty.description')}
                action={splitEnabled ? settleAction : undefined}
              />
            )}
          </QueryState>
        }
        {...pagedListProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
