import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing, useTheme } from '@/theme';

import { useRefreshControl } from './useRefreshControl';
import { useScreenInsets } from './useScreenInsets';

interface ScreenProps {
  /** False when the child is a virtualised list, which takes `screenContentStyle` itself. */
  scrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Pinned under the content, edge to edge: an ad or a floating button. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Room under the focused field for its error and the form's button. */
const keyboardClearance = 124;

/** The root of a screen: background, safe areas, margins and keyboard-aware scrolling. */
export function Screen({
  scrollable = true,
  onRefresh,
  footer,
  contentStyle,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const frameStyle: ViewStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={keyboardClearance}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});

/** The margins and gaps of a screen, for the `contentContainerStyle` of a virtualised list. */
export const screenContentStyle = styles.content;
