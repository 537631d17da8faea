import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateSettingsBodyEssentialCostsItemItemsMax as maxItemCount } from '@/api/generated/api.zod';
import { AmountFormField } from '@/components/AmountFormField';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormSubmit } from '@/components/FormSubmit';
import { HeroAmount } from '@/components/HeroAmount';
import { HeroCard } from '@/components/HeroCard';
import { Text } from '@/components/Text';
import { useSaveSettings } from '@/hooks/useAccount';
import { useAmountFormat, useAmountSchema } from '@/hooks/useAmountFormat';
import { useEditForm } from '@/hooks/useEditForm';
import type { MemberCost } from '@/hooks/useEssentialCosts';

import { CostItemFields } from './CostItemFields';
import { sumItems, useCostSchema } from './useCostSchema';

/** Edits one member's costs, as a single amount or item by item. */
export function CostForm({ cost }: { cost: MemberCost }): ReactNode {
  const { t } = useTranslation(['settings', 'forms', 'common']);
  const { format, formatAmount, formatAmountInput } = useAmountFormat();
  const amountSchema = useAmountSchema();
  const saveMutation = useSaveSettings();
  const { control, submit, getValues, setValue, setFocus, formState, discardSheet } = useEditForm({
    schema: useCostSchema(),
    values: {
      monthlyAmount: cost.monthlyAmount > 0 ? formatAmountInput(cost.monthlyAmount) : '',
      items: cost.items.map(({ label, amount }) => ({ label, amount: formatAmountInput(amount) })),
    },
    onSubmit: (output) =>
      saveMutation.mutateAsync({ data: { essentialCosts: [{ userId: cost.userId, ...output }] } }),
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const items = useWatch({ control, name: 'items' });
  const total = sumItems(
    items.map(({ amount }) => ({ amount: amountSchema.safeParse(amount).data ?? 0 })),
  );
  const hasItems = fields.length > 0;
  const totalError = formState.errors.monthlyAmount?.message;

  // The amount moves into the first item and back out of the last, so that no figure is lost.
  function addItem(): void {
    append({ label: '', amount: hasItems ? '' : getValues('monthlyAmount') });
  }

  function removeItem(index: number): void {
    if (fields.length === 1)
      setValue('monthlyAmount', getValues('items.0.amount'), { shouldDirty: true });
    remove(index);
  }

  return (
    <>
      {hasItems ? (
        <HeroCard>
          <Text variant="label" color={cost.member.color}>
            {t('costs.total')}
          </Text>
          <HeroAmount fractionDigits={format.currencyDigits}>{formatAmount(total)}</HeroAmount>
        </HeroCard>
      ) : (
        <AmountFormField control={control} name="monthlyAmount" label={t('costs.amount')} />
      )}
      {fields.map(({ id }, index) => (
        <CostItemFields
          key={id}
          control={control}
          index={index}
          onLabelSubmit={() => setFocus(`items.${index}.amount`)}
          onRemove={() => removeItem(index)}
        />
      ))}
      {fields.length < maxItemCount ? (
        <Button
          label={t(hasItems ? 'forms:items.add' : 'costs.itemize')}
          icon={Plus}
          variant="outline"
          size="compact"
          onPress={addItem}
        />
      ) : (
        <Text variant="caption">{t('forms:items.limit', { max: maxItemCount })}</Text>
      )}
      {hasItems && !!totalError && <Banner tone="error" message={totalError} />}
      <FormSubmit control={control} label={t('common:save')} onPress={submit} />
      {discardSheet}
    </>
  );
}
