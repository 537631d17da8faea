import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { EarningsPage } from '@/hooks/useGraphs';
import { createThemedStyles, radii, spacing } from '@/theme';

import { BucketReadout } from './BucketReadout';
import { findBusiestBuckets } from './buckets';
import { barAreaHeight, EarningsBars } from './EarningsBars';
import { useBucketLabels } from './useBucketLabels';
import { useEarningsSummary } from './useEarningsSummary';

/**
 * A page of bars. The touch targets are whole columns behind the bars, as a bar is too thin for a
 * thumb and an empty day has none. Each column's accessible name holds its exact values.
 */
export function EarningsChart({ page }: { page: EarningsPage }): ReactNode {
  const { t } = useTranslation('graphs');
  const styles = useStyles();
  const getBucketLabels = useBucketLabels();
  const summarizeEarnings = useEarningsSummary();
  const [width, setWidth] = useState(0);
  const [tappedStart, setTappedStart] = useState<string>();

  const { buckets, interval } = page;
  const [busiestBucket] = findBusiestBuckets(buckets);
  const selectedBucket = buckets.find(({ start }) => start === tappedStart) ?? busiestBucket;

  return (
    <View style={styles.chart}>
      <BucketReadout page={page} bucket={selectedBucket} />
      <View
        role="radiogroup"
        aria-label={t(`intervals.${interval}`)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.columns}
      >
        {buckets.map((bucket) => {
          const { axis, dates } = getBucketLabels(bucket, interval);
          const isSelected = bucket === selectedBucket;
          return (
            <Touchable
              key={bucket.start}
              role="radio"
              aria-checked={isSelected}
              aria-label={summarizeEarnings(dates, bucket.earnings)}
              onPress={() => setTappedStart(bucket.start)}
              style={[styles.column, isSelected && styles.selected]}
            >
              <Text
                variant="label"
                color={isSelected ? 'text' : undefined}
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
                style={styles.axisLabel}
              >
                {axis}
              </Text>
            </Touchable>
          );
        })}
        <View aria-hidden={!!busiestBucket} style={[StyleSheet.absoluteFill, styles.overlay]}>
          {busiestBucket ? (
            width > 0 && <EarningsBars buckets={buckets} width={width} />
          ) : (
            <Text variant="quote" align="center" style={styles.emptyMessage}>
              {t('earningsEmpty')}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: spacing.xs, marginHorizontal: -spacing.sm },
  columns: { flexDirection: 'row' },
  column: {
    flex: 1,
    paddingTop: barAreaHeight + 6,
    paddingBottom: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.background },
  axisLabel: { letterSpacing: 0 },
  overlay: { height: barAreaHeight, pointerEvents: 'none' },
  emptyMessage: { margin: 'auto', paddingHorizontal: spacing.card },
}));
