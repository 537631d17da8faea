import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/generated/api.schemas';
import { Button } from '@/components/Button';
import { useServices } from '@/context/ServicesContext';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useBreakdownLines } from '@/hooks/useBreakdownLines';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useParties } from '@/hooks/useParties';

import { usePaymentLines } from './usePaymentLines';

/** The settlement as plain text. It uses names, as anyone may read it, and leaves incomes out. */
function useSettlementText(settlement: Settlement): string {
  const { t } = useTranslation('history');
  const { formatAmount } = useAmountFormat();
  const { formatDateRange } = useDateFormat();
  const parties = useParties(settlement);
  const breakdownLines = useBreakdownLines(parties, 'percentages');
  const paymentLines = usePaymentLines(settlement, parties);

  const range = { start: settlement.periodStart, end: settlement.periodEnd };
  const heading = [
    t('text.title', { period: formatDateRange(range, { withYear: true }) }),
    t('text.total', { amount: formatAmount(settlement.total) }),
    ...(settlement.state === 'active' ? [] : [t(`notice.${settlement.state}`)]),
  ];
  const shares = parties.map(({ name, breakdown: { share } }, index) => [
    t(share < 0 ? 'text.receives' : 'text.pays', { name, amount: formatAmount(Math.abs(share)) }),
    ...breakdownLines.map(({ label, amounts }) =>
      t('text.line', { label, amount: amounts[index] }),
    ),
  ]);
  const payments = paymentLines.map(({ party, kind, formattedAmount, isPaid }) => {
    const recipient = parties.find((candidate) => candidate !== party)?.name;
    const text = t(`text.${kind}`, { name: party.name, recipient, amount: formattedAmount });
    return isPaid ? t('text.paid', { text }) : text;
  });

  return [heading, ...shares, payments].map((lines) => lines.join('\n')).join('\n\n');
}

export function ShareSettlementButton({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const showErrorToast = useErrorToast();
  const text = useSettlementText(settlement);

  return (
    <Button
      label={t('share')}
      icon={Share}
      variant="outline"
      onPress={() => shareSheet.shareText(text).catch(showErrorToast)}
    />
  );
}
