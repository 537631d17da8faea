import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/generated/api.schemas';
import { BreakdownCard } from '@/components/BreakdownCard';
import { BudgetItemRow } from '@/components/BudgetItemRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { ShareCard } from '@/components/ShareCard';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useParties } from '@/hooks/useParties';
import { radii } from '@/theme';

import { PaymentSection } from './PaymentSection';

/** A stored settlement: the shares, how they came about, what is left to pay, and the budget. */
export function SettlementSummary({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation(['history', 'settle']);
  const { formatAmount } = useAmountFormat();
  const parties = useParties(settlement);

  return (
    <>
      <ShareCard parties={parties} />
      <BreakdownCard parties={parties} incomeDetail="amounts" />
      <PaymentSection settlement={settlement} parties={parties} />
      <Section label={t('settle:fields.total')}>
        <RowGroup>
          {settlement.budgetItems.map((item, index) => (
            <BudgetItemRow key={index} item={item} />
          ))}
          <Row
            label={t('total')}
            strong
            trailing={<Text variant="rowAmount">{formatAmount(settlement.total)}</Text>}
          />
        </RowGroup>
      </Section>
    </>
  );
}

export function SettlementSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={16} width="45%" />
      <Skeleton height={40} width="70%" />
      <Skeleton height={116} radius={radii.hero} />
      <Skeleton height={196} />
      <Skeleton height={150} />
    </>
  );
}
