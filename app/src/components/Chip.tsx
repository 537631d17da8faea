import type { ReactNode } from 'react';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes the chip a radio button. Without it the chip is an action. */
  selected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A pill for a quick action or a filter. */
export function Chip({
  label,
  selected,
  leading,
  trailing,
  style,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {leading}
      <Text variant="bodyMedium" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
