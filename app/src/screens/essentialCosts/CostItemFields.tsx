import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountFormField } from '@/components/AmountFormField';
import { FormField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme';

import type { Cost, CostValues } from './useCostSchema';

interface CostItemFieldsProps {
  control: Control<CostValues, unknown, Cost>;
  index: number;
  onLabelSubmit: () => void;
  onRemove: () => void;
}

export function CostItemFields({
  control,
  index,
  onLabelSubmit,
  onRemove,
}: CostItemFieldsProps): ReactNode {
  const { t } = useTranslation('settings');
  const number = index + 1;
  return (
    <View style={styles.item}>
      <View style={styles.label}>
        <FormField
          control={control}
          name={`items.${index}.label`}
          label={t('costs.itemLabel', { number })}
          placeholder={index === 0 ? t('costs.itemPlaceholder') : undefined}
          onNext={onLabelSubmit}
        />
      </View>
      <View style={styles.amount}>
        <AmountFormField
          control={control}
          name={`items.${index}.amount`}
          label={t('costs.itemAmount', { number })}
        />
      </View>
      <IconButton
        icon={X}
        label={t('costs.removeItem', { number })}
        color="textSecondary"
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 5 },
  amount: { flex: 4 },
  // Level with the inputs, under their labels.
  remove: { marginTop: 25, marginLeft: -spacing.sm, marginRight: -12 },
});
