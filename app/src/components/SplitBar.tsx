import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMemberColorNames, spacing, useTheme } from '@/theme';

interface SplitBarProps {
  parts: readonly { memberIndex: number; amount: number }[];
}

/** A decorative bar divided by the members' amounts. It is an empty track when none is positive. */
export function SplitBar({ parts }: SplitBarProps): ReactNode {
  const { colors } = useTheme();
  const positiveParts = parts.filter(({ amount }) => amount > 0);
  return (
    <View aria-hidden style={styles.bar}>
      {positiveParts.length === 0 && (
        <View style={[styles.part, { flexGrow: 1, backgroundColor: colors.border }]} />
      )}
      {positiveParts.map(({ memberIndex, amount }) => (
        <View
          key={memberIndex}
          style={[
            styles.part,
            { flexGrow: amount, backgroundColor: colors[getMemberColorNames(memberIndex).color] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  part: { flexBasis: 8, height: 8, borderRadius: 4 },
});
