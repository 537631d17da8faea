import type { UseQueryResult } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { EarningsPage } from '@/hooks/useGraphs';
import { useToday } from '@/hooks/useToday';
import { isSameYear } from '@/lib/dates';
import { spacing } from '@/theme';

import { sumEarningsByMember } from './buckets';
import { ChartState } from './ChartState';
import { EarningsChart } from './EarningsChart';
import { EarningsLegend } from './EarningsLegend';

interface EarningsCardProps {
  query: UseQueryResult<EarningsPage>;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** The bar chart with its pager, which stays usable when a page does not load. */
export function EarningsCard({ query, pageIndex, onPageChange }: EarningsCardProps): ReactNode {
  const { t } = useTranslation('graphs');
  const { formatDate, formatDateRange } = useDateFormat();
  const today = useToday();
  const { data: page, isPlaceholderData } = query;
  const range = page && describeRange(page);
  useAnnouncement(pageIndex > 0 ? range : undefined);

  function describeRange({ interval, start, end }: EarningsPage): string {
    if (interval !== 'month') {
      const isInEarlierYear = end < today && !isSameYear({ start: end, end: today });
      return formatDateRange({ start, end }, { withYear: isInEarlierYear });
    }
    return t('monthRange', {
      startMonth: formatDate(start, 'shortMonth'),
      startYear: formatDate(start, 'year'),
      endMonth: formatDate(end, 'shortMonth'),
      endYear: formatDate(end, 'year'),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label={t('earlier')}
          disabled={!page?.hasEarlierPage}
          onPress={() => !isPlaceholderData && onPageChange(pageIndex + 1)}
        />
        <Text variant="label" align="center" style={styles.range}>
          {range}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('later')}
          disabled={pageIndex === 0}
          onPress={() => onPageChange(pageIndex - 1)}
        />
      </View>
      <ChartState query={query} height={212}>
        {(loadedPage) => (
          <View aria-busy={isPlaceholderData} style={styles.content}>
            <EarningsChart key={loadedPage.interval + loadedPage.start} page={loadedPage} />
            <EarningsLegend
              subject={range ?? ''}
              earnings={sumEarningsByMember(loadedPage.buckets)}
            />
          </View>
        )}
      </ChartState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: 0 },
  pager: { marginHorizontal: -12, flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1 },
  content: { gap: spacing.md },
});
