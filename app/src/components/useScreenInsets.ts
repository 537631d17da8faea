import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderShownContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** Returns the safe area insets, less the edges that a stack header or the tab bar covers. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const hasHeader = useContext(HeaderShownContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return { ...insets, top: hasHeader ? 0 : insets.top, bottom: hasTabBar ? 0 : insets.bottom };
}
