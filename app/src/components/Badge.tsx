import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Text } from './Text';
import { tones, type Tone } from './tones';

/** A small status pill, such as "Pending". */
export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.pill },
  label: { fontSize: 10, letterSpacing: 0.6 },
});
