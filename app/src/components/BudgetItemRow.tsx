import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BudgetItem } from '@/api/generated/api.schemas';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useMembers } from '@/hooks/useMembers';

import { Row } from './Row';
import { Text } from './Text';

interface BudgetItemRowProps {
  item: BudgetItem;
  /** Replaces the line that says who paid. */
  error?: string;
  onPress?: () => void;
}

/** A part of the household budget, with who paid it. */
export function BudgetItemRow({ item, error, onPress }: BudgetItemRowProps): ReactNode {
  const { t } = useTranslation('settle');
  const { formatAmount } = useAmountFormat();
  const { getMember } = useMembers();
  const payer = item.paidBy === null ? null : getMember(item.paidBy);
  const payerText = payer
    ? t(`items.paidBy.${payer.isSelf ? 'self' : 'partner'}`, { name: payer.name })
    : t('items.paidBy.joint');

  return (
    <Row
      label={item.label}
      strong
      description={error ?? payerText}
      descriptionColor={error ? 'error' : payer?.color}
      trailing={<Text variant="rowAmount">{formatAmount(item.amount)}</Text>}
      onPress={onPress}
    />
  );
}
