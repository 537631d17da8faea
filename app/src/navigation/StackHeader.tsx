import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { createThemedStyles, spacing } from '@/theme';

/** The back button and any `headerRight`. The title is the screen's own headline. */
export function StackHeader({ navigation, options, back }: NativeStackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      {back && (
        <IconButton icon={ArrowLeft} label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.trailing}>{options.headerRight?.({ canGoBack: !!back })}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.background,
  },
  trailing: { marginLeft: 'auto' },
}));
