import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useTheme } from '@/theme';

import { Text, type TextProps } from './Text';

interface HeroAmountProps extends Omit<TextProps, 'children' | 'variant'> {
  /** The formatted amount, such as `$1,180.00`. */
  children: string;
  /** The currency's minor unit digits, which are drawn in the secondary colour. */
  fractionDigits: number;
  fontSize?: number;
}

/** A large serif amount on one line. */
export function HeroAmount({
  children,
  fractionDigits,
  fontSize,
  style,
  ...props
}: HeroAmountProps): ReactNode {
  const { colors } = useTheme();
  const [major, fraction, suffix] = children.split(
    new RegExp(`([.,]\\d{${fractionDigits}})(?=\\D*$)`),
  );
  return (
    <Text
      variant="heroAmount"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[fontSize !== undefined && { fontSize }, style]}
      {...props}
    >
      {major}
      <NativeText style={{ color: colors.textSecondary }}>{fraction}</NativeText>
      {suffix}
    </Text>
  );
}
