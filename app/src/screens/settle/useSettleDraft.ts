import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { SettlementPreview } from '@/api/generated/api.schemas';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import type { SettleDraft, SettleEdits } from '@/lib/settleDraft';

interface SettleDraftState {
  draft: SettleDraft;
  editDraft: (changes: SettleEdits) => void;
  removeStoredEdits: () => void;
}

/**
 * Lays the user's edits over the server's prefill, so a refetch never replaces what was typed.
 * The edits are copied into the query cache, which is stored on the phone until sign-out.
 */
export function useSettleDraft(preview: SettlementPreview): SettleDraftState {
  const { period, prefill, user1Id, user2Id, reopenedSettlementId } = preview;
  const { formatAmountInput } = useAmountFormat();
  const queryClient = useQueryClient();
  const queryKey = [`/periods/${period.id}/draft`, user1Id, user2Id, reopenedSettlementId];
  const [edits, setEdits] = useState(() => queryClient.getQueryData<SettleEdits>(queryKey));

  return {
    draft: {
      in1: prefill ? formatAmountInput(prefill.in1) : '',
      in2: prefill ? formatAmountInput(prefill.in2) : '',
      total: prefill ? formatAmountInput(prefill.total) : '',
      pay1: formatAmountInput(preview.pay1),
      pay2: formatAmountInput(preview.pay2),
      items: (prefill?.budgetItems ?? []).map((item) => ({
        ...item,
        amount: formatAmountInput(item.amount),
      })),
      ...edits,
    },
    editDraft: (changes) =>
      setEdits(
        queryClient.setQueryData<SettleEdits>(queryKey, (stored) => ({ ...stored, ...changes })),
      ),
    removeStoredEdits: () => queryClient.removeQueries({ queryKey }),
  };
}
