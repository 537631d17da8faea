import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { Parties } from '@/hooks/useParties';
import type { DraftItem } from '@/lib/settleDraft';

import type { ItemResult } from './useDraftValidation';

interface BudgetItemSheetProps {
  visible: boolean;
  parties: Parties;
  item: DraftItem;
  /** Undefined for a new item, until its first edit. */
  result: ItemResult | undefined;
  onChange: (changes: Partial<DraftItem>) => void;
  onRemove: () => void;
  onClose: () => void;
}

const jointPayer = 'joint';

/** Edits one budget item in the draft itself, so closing the sheet in any way loses nothing. */
export function BudgetItemSheet({
  visible,
  parties,
  item,
  result,
  onChange,
  onRemove,
  onClose,
}: BudgetItemSheetProps): ReactNode {
  const { t } = useTranslation(['settle', 'common']);
  const amountInput = useRef<TextInput>(null);

  return (
    <Sheet
      visible={visible}
      label={t('items.sheetLabel')}
      title={t('items.sheetTitle')}
      onClose={onClose}
      footer={
        <Columns>
          {result && <Button label={t('items.remove')} variant="outline" onPress={onRemove} />}
          <Button label={t('common:done')} onPress={onClose} />
        </Columns>
      }
    >
      <TextField
        label={t('items.name')}
        placeholder={t('items.namePlaceholder')}
        value={item.label}
        error={result?.label.error}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(label) => onChange({ label })}
        onSubmitEditing={() => amountInput.current?.focus()}
      />
      <AmountField
        ref={amountInput}
        label={t('items.amount')}
        value={item.amount}
        error={result?.amount.error}
        onChangeText={(amount) => onChange({ amount })}
      />
      <Section label={t('items.payer')}>
        <SegmentedControl
          label={t('items.payer')}
          options={[
            { value: jointPayer, label: t('items.joint') },
            ...parties.map(({ userId, label }) => ({ value: String(userId), label })),
          ]}
          value={item.paidBy ?? jointPayer}
          onChange={(payer) => onChange({ paidBy: payer === jointPayer ? null : payer })}
        />
        <Text variant="caption">{t('items.payerHint')}</Text>
      </Section>
    </Sheet>
  );
}
