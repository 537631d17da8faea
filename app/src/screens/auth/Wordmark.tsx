import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { fonts, spacing } from '@/theme';

/** The app's name, in the same letters in every language. */
export function Wordmark(): ReactNode {
  return (
    <Text role="heading" variant="heroAmount" style={[styles.name, styles.spacing]}>
      Even
      <Text variant="heroAmount" color="primary" style={[styles.name, styles.accent]}>
        keep
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 48, lineHeight: 56, letterSpacing: -0.6 },
  accent: { fontFamily: fonts.serifItalic },
  spacing: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
