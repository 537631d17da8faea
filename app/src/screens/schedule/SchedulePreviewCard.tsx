import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetSchedulePreview } from '@/api/generated/api';
import { Banner } from '@/components/Banner';
import { HeroCard } from '@/components/HeroCard';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { radii } from '@/theme';

import type { Schedule } from './scheduleSchema';

/** The dates that the server would give the current and the next period under `schedule`. */
export function SchedulePreviewCard({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDateRange } = useDateFormat();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch, isPlaceholderData } = useGetSchedulePreview(schedule, {
    query: { placeholderData: keepPreviousData, gcTime: 0 },
  });

  if (error) {
    return (
      <Banner
        message={getErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: () => refetch() }}
      />
    );
  }
  if (!data) return <Skeleton height={176} radius={radii.hero} />;
  return (
    <HeroCard aria-busy={isPlaceholderData}>
      {(['current', 'next'] as const).map((period) => (
        <View key={period} style={isPlaceholderData && styles.outdated}>
          <Text variant="label" color={period === 'current' ? 'primary' : 'textSecondary'}>
            {t(`schedule.${period}`)}
          </Text>
          <Text variant="title">{formatDateRange(data[period])}</Text>
        </View>
      ))}
      <Text variant="caption">{t('schedule.note')}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.7 } });
