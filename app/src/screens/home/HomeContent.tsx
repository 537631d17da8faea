import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { useHousehold } from '@/hooks/useAccount';
import { useHome } from '@/hooks/useHome';
import { radii, sizes } from '@/theme';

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
    <Skeleton height={100} />
  </>
);

/** The part of Home that scrolls, and the only part that a logged chore renders again. */
export function HomeContent(): ReactNode {
  const query = useHome();
  const { splitEnabled } = useHousehold();

  return (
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
  );
}
