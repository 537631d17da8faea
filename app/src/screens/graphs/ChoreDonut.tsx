import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import type { ChoreGraph, ChoreSlice } from '@/api/generated/api.schemas';
import { Text } from '@/components/Text';
import { useMembers } from '@/hooks/useMembers';
import { getSliceColor, spacing, useTheme } from '@/theme';

import { LegendDot } from './LegendDot';

function SliceRow({ slice, color }: { slice: ChoreSlice; color: string }): ReactNode {
  const { t } = useTranslation('graphs');
  const { getMember } = useMembers();
  const name = slice.name ?? t('counts.other');
  const parts = slice.memberCounts.map(
    ({ userId, count }) => `${getMember(userId).label} ${count}`,
  );

  return (
    <View
      accessible
      role="group"
      aria-label={t('summary', {
        subject: `${name} ${slice.count}`,
        values: parts.join(t('separator')),
      })}
    >
      <View style={styles.sliceTitle}>
        <LegendDot color={color} />
        <Text style={styles.sliceName}>{name}</Text>
        <Text variant="ledger">{slice.count}</Text>
      </View>
      {parts.length > 1 && (
        <Text variant="caption" style={styles.sliceParts}>
          {parts.join(' · ')}
        </Text>
      )}
    </View>
  );
}

/** The donut and its legend, which is also the chart's text for a screen reader. */
export function ChoreDonut({ graph }: { graph: ChoreGraph }): ReactNode {
  const { t } = useTranslation('graphs');
  const { colors, scheme } = useTheme();
  const coloredSlices = graph.slices.map((slice, index) => ({
    slice,
    color: getSliceColor(scheme, slice.choreTypeId === null ? null : index),
  }));

  return (
    <View style={styles.layout}>
      <View accessible role="img" aria-label={t('counts.summary', { count: graph.totalCount })}>
        <PieChart
          donut
          data={coloredSlices.map(({ slice, color }) => ({ value: slice.count, color }))}
          radius={64}
          innerRadius={41}
          innerCircleColor={colors.card}
          strokeColor={colors.card}
          strokeWidth={2}
          centerLabelComponent={() => (
            <Text variant="rowAmount" allowFontScaling={false} style={styles.total}>
              {graph.totalCount}
            </Text>
          )}
        />
      </View>
      <View style={styles.legend}>
        {coloredSlices.map(({ slice, color }) => (
          <SliceRow key={slice.choreTypeId ?? 'other'} slice={slice} color={color} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the legend wraps under the donut.
  layout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.screen,
    rowGap: spacing.md,
  },
  total: { fontSize: 32, lineHeight: 38 },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 6 },
  sliceTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sliceName: { flex: 1, fontSize: 14 },
  sliceParts: { marginLeft: 16, marginTop: -2, fontSize: 12 },
});
