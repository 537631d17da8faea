import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { BudgetItem, SettlementPreview, SettleRequest } from '@/api/generated/api.schemas';
import {
  settlePeriodBodyBudgetItemsItemLabelMax as maxLabelLength,
  settlePeriodBodyPay1Max as maxEssentialCost,
} from '@/api/generated/api.zod';
import { useAmountFormat, useAmountSchema, type AmountSchema } from '@/hooks/useAmountFormat';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { MAX_INPUT_AMOUNT, type Amount } from '@/lib/amounts';
import type { DraftItem, SettleDraft } from '@/lib/settleDraft';

/** A field's value, or the message to show beside it. */
export interface FieldResult<Value> {
  value?: Value;
  error?: string;
}

export interface ItemResult {
  label: FieldResult<string>;
  amount: FieldResult<Amount>;
}

export interface DraftValidation {
  fields: Record<'in1' | 'in2' | 'total' | 'pay1' | 'pay2', FieldResult<Amount>>;
  items: ItemResult[];
  /** Set when the incomes were typed and are both zero. */
  incomeError?: string;
  /** Null until every figure is there and valid. */
  request: SettleRequest | null;
  /** What to do next, while `request` is null. */
  blockingReason?: string;
}

function readField<Value>(schema: z.ZodType<Value, string>, text: string): FieldResult<Value> {
  const { data, error } = schema.safeParse(text);
  return { value: data, error: error?.issues[0]?.message };
}

/** A blank field counts as zero, such as the income of a partner who has none. */
function readOptionalAmount(schema: AmountSchema, text: string): FieldResult<Amount> {
  return text.trim() === '' ? { value: 0 } : readField(schema, text);
}

/** Reads the draft into the request that Confirm would send, or into messages that say why not. */
export function useDraftValidation(
  draft: SettleDraft,
  preview: SettlementPreview,
): DraftValidation {
  const { t } = useTranslation(['settle', 'forms', 'errors']);
  const { formatShortAmount } = useAmountFormat();
  const amountSchema = useAmountSchema();
  const totalSchema = useAmountSchema({ min: 1 });
  const costSchema = useAmountSchema({ max: maxEssentialCost });
  const labelSchema = useFieldSchemas().createLineSchema(
    maxLabelLength,
    t('forms:items.nameRequired'),
  );

  function readItem({ label, amount }: DraftItem): ItemResult {
    return {
      label: readField(labelSchema, label),
      amount: readOptionalAmount(amountSchema, amount),
    };
  }

  function readTotal(items: ItemResult[]): FieldResult<Amount> {
    if (items.length === 0)
      return draft.total.trim() === '' ? {} : readField(totalSchema, draft.total);
    const value = items.reduce((sum, { amount }) => sum + (amount.value ?? 0), 0);
    const max = formatShortAmount(MAX_INPUT_AMOUNT);
    return {
      value,
      error: value > MAX_INPUT_AMOUNT ? t('forms:items.sumTooLarge', { max }) : undefined,
    };
  }

  const items = draft.items.map(readItem);
  const fields = {
    in1: readOptionalAmount(amountSchema, draft.in1),
    in2: readOptionalAmount(amountSchema, draft.in2),
    pay1: readOptionalAmount(costSchema, draft.pay1),
    pay2: readOptionalAmount(costSchema, draft.pay2),
    total: readTotal(items),
  };
  const { value: in1 = 0 } = fields.in1;
  const { value: in2 = 0 } = fields.in2;
  const { value: total = 0 } = fields.total;
  const invalid = { fields, items, request: null };

  const results = [
    ...Object.values(fields),
    ...items.flatMap(({ label, amount }) => [label, amount]),
  ];
  if (results.some(({ error }) => error))
    return { ...invalid, blockingReason: t('blocked.invalid') };
  if (in1 + in2 === 0) {
    const message = t('errors:income_required');
    return draft.in1 === '' && draft.in2 === ''
      ? { ...invalid, blockingReason: message }
      : { ...invalid, incomeError: message, blockingReason: t('blocked.invalid') };
  }
  if (total === 0) return { ...invalid, blockingReason: t('blocked.total') };

  const budgetItems: BudgetItem[] = draft.items.map(({ label, paidBy }, index) => ({
    label: label.trim(),
    amount: items[index]?.amount.value ?? 0,
    paidBy,
  }));
  const { hw1, hw2 } = preview;
  const { value: pay1 = 0 } = fields.pay1;
  const { value: pay2 = 0 } = fields.pay2;
  return { fields, items, request: { total, in1, in2, hw1, hw2, pay1, pay2, budgetItems } };
}
