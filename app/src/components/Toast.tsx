import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles, InvertedThemeProvider, radii, sizes, spacing } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (options: ToastOptions) => void;

const messageDuration = 3500;
const actionDuration = 6000;

const ToastContext = createContext<ShowToast | null>(null);

function Toast({ message, action, onHide }: ToastOptions & { onHide: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  // At the top, a toast never competes with the keyboard, the floating button or the ad.
  const toast = (
    <View style={[StyleSheet.absoluteFill, styles.frame, { top: insets.top + spacing.sm }]}>
      <Animated.View
        role="status"
        entering={FadeInUp.duration(180)}
        style={[styles.toast, !action && styles.passive]}
      >
        <InvertedThemeProvider>
          <Text variant="bodyMedium" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              label={action.label}
              variant="text"
              size="compact"
              style={styles.action}
              onPress={() => {
                onHide();
                action.onPress();
              }}
            />
          )}
        </InvertedThemeProvider>
      </Animated.View>
    </View>
  );

  // iOS presents modal screens above the root view.
  if (Platform.OS !== 'ios') return toast;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

/** Shows one toast at a time over its children. A new toast replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastOptions & { id: number }>();
  const showToast = useCallback<ShowToast>(
    (options) => setToast((previous) => ({ ...options, id: (previous?.id ?? 0) + 1 })),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const duration = toast.action ? actionDuration : messageDuration;
    const timer = setTimeout(() => setToast(undefined), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.id} {...toast} onHide={() => setToast(undefined)} />}
    </ToastContext>
  );
}

/** Returns `showToast`, whose identity is stable. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  toast: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.card,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.inverseCard,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { marginRight: -spacing.md },
}));
