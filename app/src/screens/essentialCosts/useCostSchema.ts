import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { CostItem, EssentialCost } from '@/api/generated/api.schemas';
import { updateSettingsBodyEssentialCostsItemItemsItemLabelMax as maxLabelLength } from '@/api/generated/api.zod';
import { useAmountFormat, useAmountSchema } from '@/hooks/useAmountFormat';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { MAX_INPUT_AMOUNT } from '@/lib/amounts';

export interface CostValues {
  /** Ignored while there are items. Empty means no costs. */
  monthlyAmount: string;
  items: { label: string; amount: string }[];
}

export type Cost = Omit<EssentialCost, 'userId'>;

export function sumItems(items: Pick<CostItem, 'amount'>[]): number {
  return items.reduce((sum, { amount }) => sum + amount, 0);
}

/** Returns the schema of the cost editor. With items, the monthly amount is their sum. */
export function useCostSchema(): z.ZodType<Cost, CostValues> {
  const { t } = useTranslation('forms');
  const { formatShortAmount } = useAmountFormat();
  const amount = useAmountSchema();
  const label = useFieldSchemas().createLineSchema(maxLabelLength, t('items.nameRequired'));

  return z
    .custom<CostValues>()
    .transform(({ monthlyAmount, items }) => ({
      monthlyAmount: items.length > 0 ? '0' : monthlyAmount.trim() || '0',
      items,
    }))
    .pipe(z.object({ monthlyAmount: amount, items: z.array(z.object({ label, amount })) }))
    .transform(({ monthlyAmount, items }) => ({
      monthlyAmount: items.length > 0 ? sumItems(items) : monthlyAmount,
      items,
    }))
    .refine(({ monthlyAmount }) => monthlyAmount <= MAX_INPUT_AMOUNT, {
      path: ['monthlyAmount'],
      message: t('items.sumTooLarge', { max: formatShortAmount(MAX_INPUT_AMOUNT) }),
    });
}
