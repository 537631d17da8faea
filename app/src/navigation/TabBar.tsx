import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, spacing } from '@/theme';

import type { TabParamList } from './types';

const tabIcons: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Chores: ListChecks,
  Graphs: ChartColumn,
  Settle: Scale,
  Settings: Settings2,
};

/** An icon over a mono label for each tab, with a dot under the focused one. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // The dot may sit in the top of the home indicator's inset, but not under Android's buttons.
  const insetOverlap = Platform.OS === 'ios' ? spacing.sm : 0;
  const paddingBottom = Math.max(insets.bottom - insetOverlap, spacing.xs);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isFocused = index === state.index;
        const color = isFocused ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isFocused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${name}`)}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isFocused) navigation.navigate(route.name, route.params);
            }}
          >
            <Icon icon={tabIcons[name]} color={color} size={22} />
            <Text variant="label" color={color} allowFontScaling={false} style={styles.label}>
              {t(`tabs.${name}`)}
            </Text>
            <View style={[styles.dot, isFocused && styles.focusedDot]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: spacing.xs },
  label: { fontSize: 10, letterSpacing: 0.7 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  focusedDot: { backgroundColor: colors.primary },
}));
