import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';

import type { Activity } from '@/api/generated/api.schemas';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { RowGroupItem } from '@/components/RowGroupItem';
import { Screen, screenContentStyle } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useActivity } from '@/hooks/useActivity';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { spacing, useTheme } from '@/theme';

import { ActivityRow } from './ActivityRow';

/** Who changed what and when, by day. Earlier pages load as the end comes into view. */
export function ActivityScreen(): ReactNode {
  const { t } = useTranslation(['activity', 'common']);
  const { colors } = useTheme();
  const { formatRelativeDay } = useDateFormat();
  const today = useToday();
  const query = useActivity();
  const refreshControl = useRefreshControl(query.refetch);
  const activities = query.data ?? [];

  function renderActivity({ item, index }: ListRenderItemInfo<Activity>): ReactElement {
    const isFirstOfDay = activities[index - 1]?.localDate !== item.localDate;
    const isLastOfDay = activities[index + 1]?.localDate !== item.localDate;
    return (
      <>
        {isFirstOfDay && (
          <Text role="heading" variant="label" style={styles.day}>
            {formatRelativeDay(item.localDate, today)}
          </Text>
        )}
        <RowGroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
          <ActivityRow activity={item} />
        </RowGroupItem>
      </>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton height={150} />
      <Skeleton height={220} />
    </View>
  );

  return (
    <Screen scrollable={false}>
      <FlatList
        testID="activity-list"
        data={activities}
        keyExtractor={({ id }) => id}
        renderItem={renderActivity}
        refreshControl={refreshControl}
        onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
        contentContainerStyle={[screenContentStyle, styles.content]}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenHeader label={t('label')} title={t('title')} />
            <OfflineBanner />
          </View>
        }
        ListEmptyComponent={
          <QueryState query={query} skeleton={skeleton}>
            {() => <EmptyState message={t('empty')} description={t('emptyDescription')} />}
          </QueryState>
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.textSecondary} />
          ) : query.isFetchNextPageError ? (
            <Banner
              tone="error"
              message={t('moreFailed')}
              action={{ label: t('common:retry'), onPress: loadNextPage }}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md },
  skeleton: { gap: spacing.md, paddingTop: spacing.screen },
  day: { paddingTop: spacing.screen, paddingBottom: spacing.sm + 2 },
  footer: { paddingTop: spacing.md },
});
