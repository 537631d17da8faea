import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small action at the end of a label's line. Its touch target is taller than its layout. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="captionStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, marginVertical: -spacing.md, justifyContent: 'center' },
});
