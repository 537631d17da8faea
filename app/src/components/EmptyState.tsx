import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Mascot } from './Mascot';
import { Text } from './Text';

interface EmptyStateProps {
  message: string;
  description?: string;
  action?: ButtonProps;
}

/** The mascot, one line and one action, centred in the space that is left. */
export function EmptyState({ message, description, action }: EmptyStateProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.compact]}>
      <Mascot size={isShortWindow ? 104 : undefined} />
      <View style={styles.text}>
        <Text variant="quote" align="center">
          {message}
        </Text>
        {!!description && (
          <Text variant="caption" align="center">
            {description}
          </Text>
        )}
      </View>
      {action && <Button size="compact" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  compact: { paddingVertical: 0 },
  text: { maxWidth: 300, gap: spacing.xs },
  action: { paddingHorizontal: spacing.lg },
});
