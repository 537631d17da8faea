import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { splitAccentSegments } from '@/i18n';
import { useTheme, type ColorName } from '@/theme';

import { Text, type TextProps } from './Text';

interface HeadlineProps extends Omit<TextProps, 'children' | 'variant'> {
  /** A translation whose accent phrase is marked as `Time to <accent>even up</accent>.` */
  children: string;
  variant?: 'headline' | 'sheetHeadline' | 'title';
  accentColor?: ColorName;
}

/** A serif heading. Its accent phrase is coloured, and in English also italic. */
export function Headline({
  children,
  variant = 'headline',
  accentColor = 'primary',
  ...props
}: HeadlineProps): ReactNode {
  const { colors, typography } = useTheme();
  return (
    <Text role="heading" variant={variant} lineBreakStrategyIOS="push-out" {...props}>
      {splitAccentSegments(children).map(({ text, isAccent }, index) =>
        isAccent ? (
          <NativeText key={index} style={[typography.accent, { color: colors[accentColor] }]}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
