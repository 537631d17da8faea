import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { Activity } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { RowGroupItem } from '@/components/RowGroupItem';
import { Screen, screenContentStyle } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { usePagedList } from '@/components/usePagedList';
import { useActivity } from '@/hooks/useActivity';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { ActivityRow } from './ActivityRow';

/** Who changed what and when, by day. Earlier pages load as the end comes into view. */
export function ActivityScreen(): ReactNode {
  const { t } = useTranslation('activity');
  const { formatRelativeDay } = useDateFormat();
  const today = useToday();
  const query = useActivity();
  const pagedListProps = usePagedList(query);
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
        {...pagedListProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md },
  skeleton: { gap: spacing.md, paddingTop: spacing.screen },
  day: { paddingTop: spacing.screen, paddingBottom: spacing.sm + 2 },
});
