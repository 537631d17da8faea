import type { ReactNode } from 'react';
import { View } from 'react-native';

import { updateSettingsBodyPeriodStartDayMax } from '@/api/generated/api.zod';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

interface StartDayGridProps {
  label: string;
  value: number;
  onChange: (day: number) => void;
}

const days = Array.from({ length: updateSettingsBodyPeriodStartDayMax }, (_, index) => index + 1);

/** The days that every month has, laid out as a calendar. */
export function StartDayGrid({ label, value, onChange }: StartDayGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {days.map((day) => (
        <Touchable
          key={day}
          role="radio"
          aria-checked={day === value}
          onPress={() => onChange(day)}
          style={styles.cell}
        >
          <View style={[styles.day, day === value && styles.selected]}>
            <Text
              variant="bodyMedium"
              color={day === value ? 'card' : 'text'}
              maxFontSizeMultiplier={1.5}
            >
              {day}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Just under a seventh, so that rounding never wraps the last column.
  cell: {
    width: '14.28%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.primary },
}));
