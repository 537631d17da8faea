import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, InvertedThemeProvider, radii, spacing, useTheme } from '@/theme';

/** Longer than the diagonal of any card. */
const stripeExtent = 1200;

/** The striped inverted card for the number that matters. Its children get the inverted palette. */
export function HeroCard({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.card, style]} {...props}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          {/* The dashes of one very wide line, as iOS ignores the rotation of a `Pattern`. */}
          <Line
            y2={stripeExtent}
            stroke={colors.inverseText}
            strokeOpacity={0.05}
            strokeWidth={stripeExtent}
            strokeDasharray="3 21"
            transform="rotate(-22) translate(0 10)"
          />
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
