import { useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { invalidateQueriesFor } from '@/api/invalidation';
import { AdBanner } from '@/components/AdBanner';
import { Button } from '@/components/Button';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen, screenContentStyle } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useOutbox } from '@/context/OutboxContext';
import { useHousehold } from '@/hooks/useAccount';
import { useHome } from '@/hooks/useHome';
import type { TabScreenProps } from '@/navigation/types';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { DuePeriodCard } from './DuePeriodCard';
import { EarningsCard } from './EarningsCard';
import { HomeHeader } from './HomeHeader';
import { HomePrompt } from './HomePrompt';
import { QuickLogPills } from './QuickLogPills';
import { RecentEntries } from './RecentEntries';
import { RefusalNotices } from './RefusalNotices';

const skeleton = (
  <>
    <Skeleton height={96} width="70%" />
    <Skeleton height={144} radius={radii.hero} />
    <Skeleton height={sizes.touchTarget} radius={radii.pill} />
    <Skeleton height={190} />
  </>
);

/** The current period at a glance, and the quickest ways to log a chore. */
export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const query = useHome();
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const { splitEnabled } = useHousehold();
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
        <QueryState query={query} skeleton={skeleton}>
          {(home) => (
            <>
              <HomeHeader home={home} />
              <EarningsCard earnings={home.earnings} />
              <QuickLogPills today={home.today} />
              {/* Whatever a tap on a pill can show or resize comes after the pills. */}
              <OfflineBanner />
              <RefusalNotices />
              {splitEnabled && home.duePeriod && <DuePeriodCard period={home.duePeriod} />}
              <HomePrompt />
              <RecentEntries entries={home.entries} today={home.today} />
            </>
          )}
        </QueryState>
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
