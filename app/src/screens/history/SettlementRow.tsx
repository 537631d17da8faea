import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/generated/api.schemas';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useParties, type Parties } from '@/hooks/useParties';
import { isPartPaid } from '@/lib/payments';

const statusTones = {
  replaced: 'neutral',
  reopened: 'warning',
  reopenRequested: 'warning',
  paid: 'success',
  selfPaid: 'primary',
  partnerPaid: 'primary',
} as const;

/** An unpaid settlement has no status, so a couple who never marks payments sees no reproach. */
function getStatus(settlement: Settlement, parties: Parties): keyof typeof statusTones | null {
  if (settlement.state !== 'active') return settlement.state;
  if (settlement.reopenRequestedBy !== null) return 'reopenRequested';
  if (parties.every(({ fieldSuffix }) => isPartPaid(settlement, fieldSuffix))) return 'paid';
  const payer = parties.find(({ fieldSuffix }) => settlement[`paidAt${fieldSuffix}`] !== null);
  return payer ? `${payer.role}Paid` : null;
}

/** A settlement in History: its dates, both shares and its status. */
export function SettlementRow({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { formatAmount } = useAmountFormat();
  const { formatDateRange } = useDateFormat();
  const parties = useParties(settlement);
  const status = getStatus(settlement, parties);

  const shares = parties.map(({ role, name, breakdown: { share } }) =>
    t(`row.${role}.${share < 0 ? 'receives' : 'pays'}`, {
      name,
      amount: formatAmount(Math.abs(share)),
    }),
  );

  return (
    <Row
      label={formatDateRange(
        { start: settlement.periodStart, end: settlement.periodEnd },
        { withYear: true },
      )}
      labelColor={status === 'replaced' ? 'textSecondary' : 'text'}
      strong
      description={shares.join('\n')}
      trailing={
        status ? <Badge label={t(`status.${status}`)} tone={statusTones[status]} /> : undefined
      }
      onPress={() => navigation.navigate('SettlementDetail', { settlementId: settlement.id })}
    />
  );
}
