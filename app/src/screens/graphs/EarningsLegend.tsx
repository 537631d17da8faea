import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemberAmount } from '@/api/generated/api.schemas';
import { Text } from '@/components/Text';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useMembers } from '@/hooks/useMembers';
import { spacing, useTheme } from '@/theme';

import { LegendDot } from './LegendDot';
import { useEarningsSummary } from './useEarningsSummary';

interface EarningsLegendProps {
  /** What the earnings cover, for a screen reader. */
  subject: string;
  earnings: MemberAmount[];
}

/** Each member's colour, name and total. */
export function EarningsLegend({ subject, earnings }: EarningsLegendProps): ReactNode {
  const { colors } = useTheme();
  const { formatAmount } = useAmountFormat();
  const { getMember } = useMembers();
  const summarizeEarnings = useEarningsSummary();

  return (
    <View
      accessible
      role="group"
      aria-label={summarizeEarnings(subject, earnings)}
      style={styles.legend}
    >
      {earnings.map(({ userId, amount }) => {
        const { label, color } = getMember(userId);
        return (
          <View key={userId} style={styles.item}>
            <LegendDot color={colors[color]} />
            <Text variant="caption" color="text" style={styles.label}>
              {label} {formatAmount(amount)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.screen,
    rowGap: spacing.xs,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
