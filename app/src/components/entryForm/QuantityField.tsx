import { selectionAsync } from 'expo-haptics';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { createEntryBodyQuantityMax } from '@/api/generated/api.zod';

import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';

interface QuantityFieldProps {
  value: number;
  onChange: (value: number) => void;
}

/** A stepper over the quantities that an entry may have. */
export function QuantityField({ value, onChange }: QuantityFieldProps): ReactNode {
  const { t } = useTranslation('entries');

  function changeValue(nextValue: number): void {
    void selectionAsync();
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('form.fewer')}
        variant="muted"
        disabled={value <= 1}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="rowAmount" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('form.more')}
        variant="muted"
        disabled={value >= createEntryBodyQuantityMax}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
  return <Row strong label={t('form.quantity')} trailing={stepper} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 44 },
});
