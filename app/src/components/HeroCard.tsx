import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { createThemedStyles, InvertedThemeProvider, radii, spacing, useTheme } from '@/theme';

/** The striped inverted card for the number that matters. Its children get the inverted palette. */
export function HeroCard({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View style={[styles.card, style]} {...props}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={24}
              height={24}
              patternUnits="userSpaceOnUse"
              patternTransform="rotate(-22)"
            >
              <Rect y={10} width={24} height={3} fill={colors.inverseText} fillOpacity={0.05} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      <InvertedThemeProvider>{children}</InvertedThemeProvider>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: 18,
    gap: spacing.sm + 2,
    borderRadius: radii.hero,
    backgroundColor: colors.inverseCard,
    overflow: 'hidden',
  },
}));
