import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getLineBoxCorrection, useTheme, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const secondaryVariants: TextVariant[] = ['caption', 'label', 'quote'];
const displayVariants: TextVariant[] = ['headline', 'sheetHeadline', 'heroAmount'];

/** All text in the app. Captions, labels and quotes default to the secondary colour. */
export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const { colors, typography } = useTheme();
  const colorName = color ?? (secondaryVariants.includes(variant) ? 'textSecondary' : 'text');
  const textStyle = StyleSheet.flatten([
    typography[variant],
    { color: colors[colorName], textAlign: align },
    style,
  ]);

  return (
    <NativeText
      // Display sizes are already large: at 200% a single word would not fit a line.
      maxFontSizeMultiplier={displayVariants.includes(variant) ? 1.3 : 2}
      style={[textStyle, getLineBoxCorrection(textStyle, !!props.adjustsFontSizeToFit)]}
      {...props}
    />
  );
}
