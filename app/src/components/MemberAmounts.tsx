import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getMemberColorNames, spacing } from '@/theme';

import { HeroAmount } from './HeroAmount';
import { SplitBar } from './SplitBar';
import { Text } from './Text';

export interface MemberAmount {
  memberIndex: number;
  /** Such as "You" or "Ken pays". */
  label: string;
  formattedAmount: string;
  /** The member's weight in the split bar. */
  amount: number;
}

interface MemberAmountsProps {
  members: readonly MemberAmount[];
  fractionDigits: number;
  showSplitBar?: boolean;
}

const maxFontSize = 42;
const glyphWidthInEm = 0.42;
/** The screen's margins, the hero card's padding and the gap between the columns. */
const horizontalInset = 90;

/** The members' amounts side by side, for a `HeroCard`. Long amounts shrink together. */
export function MemberAmounts({
  members,
  fractionDigits,
  showSplitBar = true,
}: MemberAmountsProps): ReactNode {
  const columnWidth = (useWindowDimensions().width - horizontalInset) / 2;
  const maxLength = Math.max(...members.map(({ formattedAmount }) => formattedAmount.length));
  const fontSize = Math.min(maxFontSize, Math.floor(columnWidth / (maxLength * glyphWidthInEm)));

  return (
    <View style={styles.container}>
      <View style={styles.columns}>
        {members.map(({ memberIndex, label, formattedAmount }, columnIndex) => {
          const align = columnIndex === 0 ? 'left' : 'right';
          return (
            <View
              key={memberIndex}
              accessible
              role="group"
              aria-label={`${label} ${formattedAmount}`}
              style={styles.column}
            >
              <Text variant="label" color={getMemberColorNames(memberIndex).color} align={align}>
                {label}
              </Text>
              <HeroAmount fractionDigits={fractionDigits} fontSize={fontSize} align={align}>
                {formattedAmount}
              </HeroAmount>
            </View>
          );
        })}
      </View>
      {showSplitBar && <SplitBar parts={members} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm + 2 },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  column: { flex: 1 },
});
