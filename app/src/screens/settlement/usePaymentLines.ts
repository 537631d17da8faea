import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/generated/api.schemas';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import type { Parties, Party } from '@/hooks/useParties';

export interface PaymentLine {
  /** Who pays, or gets money back. */
  party: Party;
  kind: 'paysIn' | 'getsBack' | 'sends' | 'nothing';
  /** Never negative; absent when there is nothing to pay. */
  formattedAmount?: string;
  /** Why the amount differs from the share. */
  notes: string[];
  isPaid: boolean;
}

/** Returns what is left to pay: one line for a transfer between the partners, or else one each. */
export function usePaymentLines(settlement: Settlement, parties: Parties): PaymentLine[] {
  const { t } = useTranslation('history');
  const { formatAmount } = useAmountFormat();

  function createLine(party: Party): PaymentLine {
    const outstanding = settlement[`outstanding${party.fieldSuffix}`];
    const itemsPaid = settlement[`itemsPaid${party.fieldSuffix}`];
    const previouslyPaid = settlement[`previouslyPaid${party.fieldSuffix}`];
    const previousKey = previouslyPaid > 0 ? 'previouslyPaid' : 'previouslyReceived';
    const notes = [
      itemsPaid !== 0 && t('payment.itemsPaid', { amount: formatAmount(itemsPaid) }),
      previouslyPaid !== 0 &&
        t(`payment.${previousKey}`, { amount: formatAmount(Math.abs(previouslyPaid)) }),
    ].filter((note) => note !== false);
    const line = { party, notes, isPaid: settlement[`paidAt${party.fieldSuffix}`] !== null };

    if (outstanding === 0) return { ...line, kind: 'nothing' };
    const kind = outstanding > 0 ? 'paysIn' : 'getsBack';
    return { ...line, kind, formattedAmount: formatAmount(Math.abs(outstanding)) };
  }

  const lines = parties.map(createLine);
  if (!settlement.transfer) return lines;
  // The sender is found by amount, because the id of a deleted account is null.
  return lines.filter(({ kind }) => kind === 'paysIn').map((line) => ({ ...line, kind: 'sends' }));
}
