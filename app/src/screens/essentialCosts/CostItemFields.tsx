import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** What the remove button clears to be level with the first input, at a font scale of 1. */
const labelHeight = 16;
const labelGap = 9;
const maxFontScaleSideBySide = 1.3;

export function CostItemFields({
  control,
  index,
  onLabelSubmit,
  onRemove,
}: CostItemFieldsProps): ReactNode {
  const { t } = useTranslation('settings');
  const { fontScale } = useWindowDimensions();
  const isSideBySide = fontScale <= maxFontScaleSideBySide;
  const number = index + 1;
  return (
    <View style={styles.item}>
      <View style={[styles.fields, isSideBySide && styles.row]}>
        <View style={isSideBySide && styles.label}>
          <FormField
            control={control}
            name={`items.${index}.label`}
            label={t('costs.itemLabel', { number })}
            placeholder={index === 0 ? t('costs.itemPlaceholder') : undefined}
            onNext={onLabelSubmit}
          />
        </View>
        <View style={isSideBySide && styles.amount}>
          <AmountFormField
            control={control}
            name={`items.${index}.amount`}
            label={t('costs.itemAmount', { number })}
          />
        </View>
      </View>
      <IconButton
        icon={X}
        label={t('costs.removeItem', { number })}
        color="textSecondary"
        onPress={onRemove}
        style={[styles.remove, { marginTop: labelHeight * fontScale + labelGap }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row' },
  fields: { flex: 1, gap: spacing.sm },
  row: { flexDirection: 'row' },
  label: { flex: 5 },
  amount: { flex: 4 },
  remove: { marginRight: -12 },
});
