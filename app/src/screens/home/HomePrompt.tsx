import { memo, type ReactNode } from 'react';

import { AgreementCard } from '@/components/AgreementCard';
import { ReopenRequestCard } from '@/components/ReopenRequestCard';
import { useAgreements } from '@/hooks/useAgreements';
import { useMembers } from '@/hooks/useMembers';
import { useLatestSettlement } from '@/hooks/useSettlements';

import { PushPrompt } from './PushPrompt';

/** The prompt with the highest priority. Home shows only one at a time. */
export const HomePrompt = memo(function HomePrompt(): ReactNode {
  const { partner } = useMembers();
  const { data: settlement } = useLatestSettlement();
  const { toReview } = useAgreements();

  if (partner && settlement?.reopenRequestedBy === partner.userId) {
    return <ReopenRequestCard settlement={settlement} />;
  }
  return toReview.length > 0 ? <AgreementCard agreements={toReview} /> : <PushPrompt />;
});
