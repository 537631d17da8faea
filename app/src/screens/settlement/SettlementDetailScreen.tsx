import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSettlement } from '@/api/generated/api';
import type { Settlement } from '@/api/generated/api.schemas';
import { hasErrorCode } from '@/api/RequestError';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { ReopenRequestCard } from '@/components/ReopenRequestCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useHousehold } from '@/hooks/useAccount';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMembers } from '@/hooks/useMembers';
import { getCalendarDate } from '@/lib/dates';
import type { RootScreenProps } from '@/navigation/types';

import { ReopenButton } from './ReopenButton';
import { SettlementHeader } from './SettlementHeader';
import { SettlementSkeleton, SettlementSummary } from './SettlementSummary';
import { ShareSettlementButton } from './ShareSettlementButton';

/** A past settlement. Its figures are read-only; changing them takes a correction by both partners. */
export function SettlementDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SettlementDetail'>): ReactNode {
  const { t } = useTranslation('history');
  const { splitEnabled } = useHousehold();
  const { getMember } = useMembers();
  const { formatDate } = useDateFormat();
  const query = useGetSettlement(route.params.settlementId);

  function renderNotice({ state, periodId, replacesSettlementId }: Settlement): ReactNode {
    if (state === 'replaced') return <Banner tone="neutral" message={t('notice.replaced')} />;
    if (state === 'reopened') {
      const action = {
        label: t('notice.continueCorrection'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Settle', params: { periodId } }),
      };
      return <Banner message={t('notice.reopened')} action={splitEnabled ? action : undefined} />;
    }
    if (replacesSettlementId === null) return null;
    const action = {
      label: t('notice.openReplaced'),
      onPress: () => navigation.push('SettlementDetail', { settlementId: replacesSettlementId }),
    };
    return <Banner tone="neutral" message={t('notice.correction')} action={action} />;
  }

  function describeConfirmation({ settledBy, settledAt }: Settlement): string {
    const { isSelf, name } = getMember(settledBy);
    const date = formatDate(getCalendarDate(settledAt), 'full');
    return t(`confirmedBy.${isSelf ? 'self' : 'partner'}`, { name, date });
  }

  if (hasErrorCode(query.error, 'not_found', 'validation_failed')) {
    return (
      <Screen>
        <EmptyState
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: () => navigation.popTo('History') }}
        />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SettlementSkeleton />}>
        {(settlement) => (
          <>
            <SettlementHeader settlement={settlement} withYear />
            <OfflineBanner />
            {renderNotice(settlement)}
            <ReopenRequestCard settlement={settlement} />
            <SettlementSummary settlement={settlement} />
            <Text variant="caption" align="center">
              {describeConfirmation(settlement)}
            </Text>
            <ShareSettlementButton settlement={settlement} />
            <ReopenButton settlement={settlement} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
