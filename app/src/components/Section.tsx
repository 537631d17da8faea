import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface SectionProps {
  label: string;
  /** A control at the end of the label's line. */
  accessory?: ReactNode;
}

/** A mono heading over a card or a group of rows. */
export function Section({
  label,
  accessory,
  children,
}: PropsWithChildren<SectionProps>): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="label" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm + 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
