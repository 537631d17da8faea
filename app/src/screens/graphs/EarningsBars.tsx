import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { EarningsBucket } from '@/api/generated/api.schemas';
import { useMembers } from '@/hooks/useMembers';
import { useTheme } from '@/theme';

interface EarningsBarsProps {
  /** At least one must have earnings. */
  buckets: EarningsBucket[];
  width: number;
}

const plotHeight = 126;
/** BarChart draws its plot 10 points below its top edge. */
export const barAreaHeight = plotHeight + 10;

const barWidth = 12;
const barGap = 3;
const minBarHeight = 4;

/** One bar per member, centred in equal columns. It draws no axes and takes no touches. */
export function EarningsBars({ buckets, width }: EarningsBarsProps): ReactNode {
  const { colors } = useTheme();
  const { getMember } = useMembers();
  const memberCount = buckets[0]?.earnings.length ?? 0;
  const groupGap = width / buckets.length - memberCount * (barWidth + barGap) + barGap;

  const bars = buckets.flatMap(({ earnings }) =>
    earnings.map(({ userId, amount }, memberIndex) => ({
      value: amount,
      frontColor: amount > 0 ? colors[getMember(userId).color] : colors.border,
      spacing: memberIndex === memberCount - 1 ? groupGap : barGap,
    })),
  );

  return (
    <View style={{ paddingLeft: groupGap / 2 }}>
      <BarChart
        data={bars}
        maxValue={Math.max(...bars.map(({ value }) => value))}
        width={width - groupGap / 2}
        height={plotHeight}
        barWidth={barWidth}
        barBorderRadius={barWidth / 2}
        minHeight={minBarHeight}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={10}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
}
