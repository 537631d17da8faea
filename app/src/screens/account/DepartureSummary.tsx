import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetLeavePreview } from '@/api/generated/api';
import type { LeavePreview } from '@/api/generated/api.schemas';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useMembers } from '@/hooks/useMembers';
import { usePendingCount } from '@/hooks/useOutbox';

import { ConsequenceList } from './ConsequenceList';
import { ExportRows } from './ExportRows';

interface DepartureSummaryProps {
  reason: 'leave' | 'deleteAccount';
  /** The control that departs. It is shown only once the consequences are. */
  children?: ReactNode;
}

/** Says what a member loses by departing from the household, and offers an export first. */
export function DepartureSummary({ reason, children }: DepartureSummaryProps): ReactNode {
  const { t } = useTranslation('account');
  const { formatAmount } = useAmountFormat();
  const { partner } = useMembers();
  const pendingCount = usePendingCount();
  // Never from the cache: a stale warning would understate what is lost.
  const preview = useGetLeavePreview({ query: { gcTime: 0 } });

  function listConsequences({ entryCount, unsettledEarnings }: LeavePreview): string[] {
    const isDeletingAccount = reason === 'deleteAccount';
    const householdConsequences = partner
      ? [
          unsettledEarnings > 0 &&
            t('consequences.unsettled', { amount: formatAmount(unsettledEarnings) }),
          t('consequences.accessLost'),
          t(isDeletingAccount ? 'consequences.historyAnonymised' : 'consequences.historyKept', {
            name: partner.name,
          }),
        ]
      : [
          t('consequences.householdDeleted'),
          entryCount > 0 && t('consequences.entriesDeleted', { count: entryCount }),
        ];
    return [
      isDeletingAccount && t('consequences.accountDeleted'),
      pendingCount > 0 && t('consequences.pending', { count: pendingCount }),
      ...householdConsequences,
    ].filter((consequence) => consequence !== false);
  }

  return (
    <QueryState
      query={preview}
      skeleton={
        <>
          <Skeleton height={170} />
          <Skeleton height={130} />
        </>
      }
    >
      {(data) => (
        <>
          <ConsequenceList consequences={listConsequences(data)} />
          <Section label={t('export.first')}>
            <ExportRows />
          </Section>
          {children}
        </>
      )}
    </QueryState>
  );
}
