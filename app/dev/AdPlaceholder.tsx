import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createThemedStyles } from '@/theme';

/** Takes the room of a standard 50 pt banner. */
export function AdPlaceholder(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Text variant="label">Ad</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cardMuted,
  },
}));
