import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type ColorName } from '@/theme';

/** The tinted rounded square that holds the icon at the start of a row. */
export function IconTile({
  tint = 'cardMuted',
  children,
}: PropsWithChildren<{ tint?: ColorName }>): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.tile, { backgroundColor: colors[tint] }]}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
