import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const maxFontScaleSideBySide = 1.3;

/** Sets buttons or fields side by side at equal widths, and stacks them when text is enlarged. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  const isStacked = useWindowDimensions().fontScale > maxFontScaleSideBySide;
  return (
    <View style={[styles.columns, !isStacked && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: 12 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
