import { useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { invalidateQueriesFor } from '@/api/invalidation';
import { AdBanner } from '@/components/AdBanner';
import { Button } from '@/components/Button';
import { Screen, screenContentStyle } from '@/components/Screen';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useOutbox } from '@/context/OutboxContext';
import type { TabScreenProps } from '@/navigation/types';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { HomeContent } from './HomeContent';

/** The current period at a glance, and the quickest ways to log a chore. */
export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const refreshControl = useRefreshControl(() => {
    outbox.resume();
    return invalidateQueriesFor(queryClient, 'resync');
  });

  return (
    <Screen scrollable={false} footer={<AdBanner placement="home" />}>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[screenContentStyle, styles.content]}
      >
        <HomeContent />
      </ScrollView>
      <Button
        label={t('logChore')}
        variant="accent"
        icon={Plus}
        style={styles.floatingButton}
        onPress={() => navigation.navigate('LogChore')}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Lets the last row scroll clear of the floating button.
  content: { paddingBottom: sizes.control + 2 * spacing.card },
  floatingButton: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.card,
    paddingRight: spacing.screen,
    borderRadius: radii.pill,
    boxShadow: `0 6px 18px ${colors.primary}59`,
  },
}));
