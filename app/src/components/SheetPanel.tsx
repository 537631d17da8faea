import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';

export interface SheetPanelProps extends PropsWithChildren {
  /** False plays the closing animation. */
  visible?: boolean;
  onClose: () => void;
  label?: string;
  /** May hold an `<accent>` phrase. */
  title: string;
  /** False when the child is a virtualised list. The sheet then takes its full height. */
  scrollable?: boolean;
  /** Buttons that stay in view under the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

export const sheetAnimationDuration = 220;

/**
 * The backdrop and panel of a bottom sheet. A route with `sheetScreenOptions` renders it directly;
 * everything else uses `Sheet`.
 */
export function SheetPanel({
  visible = true,
  onClose,
  label,
  title,
  scrollable = true,
  footer,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);

  useEffect(() => {
    const config = { duration: sheetAnimationDuration, easing: Easing.out(Easing.cubic) };
    progress.set(withTiming(visible ? 1 : 0, config));
  }, [progress, visible]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight }],
  }));

  return (
    <View aria-hidden={!visible} style={[StyleSheet.absoluteFill, !visible && styles.closing]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + spacing.screen }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            !scrollable && styles.fill,
            { paddingBottom: insets.bottom + spacing.card },
            panelStyle,
          ]}
        >
          <View style={styles.header}>
            <ScreenHeader
              variant="sheetHeadline"
              label={label}
              title={title}
              accessory={
                <IconButton icon={X} label={t('close')} onPress={onClose} style={styles.close} />
              }
            />
          </View>
          {scrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.screen, paddingBottom: spacing.sm + 2 },
  close: { marginTop: -spacing.sm, marginRight: -spacing.sm - 2 },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs, gap: spacing.md },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, gap: spacing.sm },
}));
