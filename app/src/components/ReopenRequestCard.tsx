import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/generated/api.schemas';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useMembers } from '@/hooks/useMembers';
import { useApproveReopen, useDismissReopen, useLatestSettlement } from '@/hooks/useSettlements';

import { Button } from './Button';
import { Columns } from './Columns';
import { PromptCard } from './PromptCard';

/** The open request to reopen `settlement`: a decision for the partner, a status for who asked. */
export function ReopenRequestCard({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { self, partner } = useMembers();
  const { formatDateRange } = useDateFormat();
  // Either outcome can remove this card, so errors go to a toast.
  const showErrorToast = useErrorToast();
  const approval = useApproveReopen();
  const dismissal = useDismissReopen();
  if (settlement.reopenRequestedBy === null || !partner) return null;

  const values = {
    name: partner.name,
    period: formatDateRange({ start: settlement.periodStart, end: settlement.periodEnd }),
  };
  const isOwnRequest = settlement.reopenRequestedBy === self.userId;

  function approveRequest(): void {
    approval
      .mutateAsync(settlement.id)
      .then(
        ({ periodId }) =>
          navigation.navigate('Tabs', { screen: 'Settle', params: { periodId } }, { pop: true }),
        showErrorToast,
      );
  }

  const dismissButton = (
    <Button
      label={t(isOwnRequest ? 'reopen.withdraw' : 'reopen.decline')}
      variant="outline"
      size="compact"
      loading={dismissal.isPending}
      disabled={approval.isPending}
      onPress={() => dismissal.mutateAsync(settlement.id).catch(showErrorToast)}
    />
  );

  if (isOwnRequest) {
    return (
      <PromptCard
        tone="neutral"
        label={t('reopen.waitingLabel', values)}
        title={t('reopen.waitingTitle', values)}
      >
        {dismissButton}
      </PromptCard>
    );
  }
  return (
    <PromptCard
      label={t('reopen.requestLabel', values)}
      title={t('reopen.requestTitle', values)}
      description={t('reopen.requestDescription')}
    >
      <Columns>
        {dismissButton}
        <Button
          label={t('reopen.approve')}
          size="compact"
          loading={approval.isPending}
          disabled={dismissal.isPending}
          onPress={approveRequest}
        />
      </Columns>
    </PromptCard>
  );
}

/** The partner's request to reopen the latest settlement, or nothing. It loads its own data. */
export function IncomingReopenRequest(): ReactNode {
  const { self } = useMembers();
  const { data: settlement } = useLatestSettlement();
  if (!settlement || settlement.reopenRequestedBy === self.userId) return null;
  return <ReopenRequestCard settlement={settlement} />;
}
