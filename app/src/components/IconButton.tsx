import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, useTheme, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'muted' | 'filled';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'filled' ? 'card' : 'text',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = { plain: undefined, muted: colors.cardMuted, filled: colors.text }[
    variant
  ];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor }, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
