import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Headline } from './Headline';
import { Text } from './Text';

interface ScreenHeaderProps {
  /** The small line over the headline: a string, or a control such as a period switcher. */
  label?: ReactNode;
  /** A translation with an `<accent>` phrase. */
  title: string;
  description?: string;
  /** An icon button or the mascot, at the top right. */
  accessory?: ReactNode;
  align?: 'left' | 'center';
  variant?: 'headline' | 'sheetHeadline';
}

export function ScreenHeader({
  label,
  title,
  description,
  accessory,
  align = 'left',
  variant,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titles}>
          {typeof label === 'string' ? (
            <Text variant="label" align={align}>
              {label}
            </Text>
          ) : (
            label
          )}
          <Headline variant={variant} align={align}>
            {title}
          </Headline>
        </View>
        {accessory}
      </View>
      {description !== undefined && (
        <Text color="textSecondary" align={align} style={styles.description}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  description: { marginBottom: spacing.sm },
  titles: { flex: 1, gap: spacing.xs },
});
