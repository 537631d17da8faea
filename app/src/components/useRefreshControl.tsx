import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { RefreshControl as GestureRefreshControl } from 'react-native-gesture-handler';

import { useTheme } from '@/theme';

/**
 * Returns a list's `refreshControl`. It spins from the pull until `onRefresh` settles, and so not
 * during background refetches. Set `isInGestureList` for a list of gesture-handler's, whose scroll
 * gesture cancels the pull of any other control on Android.
 */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
  { isInGestureList = false } = {},
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const Control =
    isInGestureList && Platform.OS === 'android' ? GestureRefreshControl : RefreshControl;
  return (
    <Control
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
