import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { settlePeriodBodyBudgetItemsMax as maxItemCount } from '@/api/generated/api.zod';
import { AmountField } from '@/components/AmountField';
import { Banner } from '@/components/Banner';
import { BudgetItemRow } from '@/components/BudgetItemRow';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import type { Parties } from '@/hooks/useParties';
import type { DraftItem, SettleDraft, SettleEdits } from '@/lib/settleDraft';

import { BudgetItemSheet } from './BudgetItemSheet';
import type { DraftValidation } from './useDraftValidation';

interface BudgetFieldsProps {
  parties: Parties;
  draft: SettleDraft;
  validation: DraftValidation;
  onEdit: (changes: SettleEdits) => void;
}

const blankItem: DraftItem = { label: '', amount: '', paidBy: null };

/** The household budget: one amount, or the sum of items once there are any. */
export function BudgetFields({ parties, draft, validation, onEdit }: BudgetFieldsProps): ReactNode {
  const { t } = useTranslation(['settle', 'forms']);
  const { formatAmount } = useAmountFormat();
  // The index outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [editor, setEditor] = useState({ isOpen: false, itemIndex: 0 });
  const { items } = draft;
  const { total } = validation.fields;
  const { itemIndex } = editor;
  const editedItem = items[itemIndex] ?? blankItem;

  function openEditor(index: number): void {
    setEditor({ isOpen: true, itemIndex: index });
  }

  /** A new item joins the list with its first edit. */
  function changeItem(changes: Partial<DraftItem>): void {
    const item = { ...editedItem, ...changes };
    onEdit({ items: [...items.slice(0, itemIndex), item, ...items.slice(itemIndex + 1)] });
  }

  function removeItem(): void {
    setEditor({ isOpen: false, itemIndex: items.length });
    onEdit({ items: items.filter((_item, index) => index !== itemIndex) });
  }

  function closeEditor(): void {
    if (editedItem.label.trim() === '' && editedItem.amount.trim() === '') removeItem();
    else setEditor({ isOpen: false, itemIndex });
  }

  return (
    <>
      {items.length === 0 ? (
        <AmountField
          label={t('fields.total')}
          labelAccessory={<TextLink label={t('items.start')} onPress={() => openEditor(0)} />}
          placeholder={t('placeholders.total')}
          value={draft.total}
          error={total.error}
          onChangeText={(text) => onEdit({ total: text })}
        />
      ) : (
        <Section
          label={t('fields.total')}
          accessory={<Text variant="ledger">{formatAmount(total.value ?? 0)}</Text>}
        >
          <RowGroup>
            {items.map(({ label, paidBy }, index) => {
              const result = validation.items[index];
              return (
                <BudgetItemRow
                  key={index}
                  item={{
                    label: label.trim() || t('items.unnamed'),
                    amount: result?.amount.value ?? 0,
                    paidBy,
                  }}
                  error={result?.label.error ?? result?.amount.error}
                  onPress={() => openEditor(index)}
                />
              );
            })}
            <Row
              label={t('forms:items.add')}
              labelColor="primary"
              strong
              description={
                items.length >= maxItemCount
                  ? t('forms:items.limit', { max: maxItemCount })
                  : undefined
              }
              disabled={items.length >= maxItemCount}
              leading={<Icon icon={Plus} color="primary" />}
              trailing={null}
              onPress={() => openEditor(items.length)}
            />
          </RowGroup>
          {total.error && <Banner tone="error" message={total.error} />}
        </Section>
      )}
      <BudgetItemSheet
        visible={editor.isOpen}
        parties={parties}
        item={editedItem}
        result={validation.items[itemIndex]}
        onChange={changeItem}
        onRemove={removeItem}
        onClose={closeEditor}
      />
    </>
  );
}
