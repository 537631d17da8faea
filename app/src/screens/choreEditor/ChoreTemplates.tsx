import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChoreIcon } from '@/components/ChoreIcon';
import { Section } from '@/components/Section';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useChoreTypes } from '@/hooks/useChoreTypes';
import { spacing } from '@/theme';

import type { ChoreForm } from './useChoreForm';

/** Values are in the currency's minor unit, on the scale of the sample chores. */
const templates = [
  { key: 'groceries', icon: 'shopping-cart', unitValue: 250 },
  { key: 'childcare', icon: 'baby', unitValue: 500 },
  { key: 'ironing', icon: 'shirt', unitValue: 150 },
  { key: 'petCare', icon: 'paw-print', unitValue: 100 },
  { key: 'paperwork', icon: 'file-text', unitValue: 200 },
] as const;

/** Common chores that the household does not list yet. Picking one fills `form`. */
export function ChoreTemplates({ form }: { form: ChoreForm }): ReactNode {
  const { t } = useTranslation('chores');
  const { formatAmountInput } = useAmountFormat();
  const { data: choreTypes = [] } = useChoreTypes();
  const typedName = useWatch({ control: form.control, name: 'name' });

  const suggestions = templates
    .map(({ key, icon, unitValue }) => ({
      name: t(`templates.${key}.name`),
      note: t(`templates.${key}.note`),
      unitValue: formatAmountInput(unitValue),
      icon,
    }))
    .filter(({ name }) => name === typedName || !choreTypes.some((type) => type.name === name));
  if (suggestions.length === 0) return null;

  return (
    <Section label={t('editor.templates')}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('editor.templates')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.name}
            label={suggestion.name}
            selected={suggestion.name === typedName}
            leading={<ChoreIcon name={suggestion.icon} size={18} />}
            onPress={() =>
              form.reset(
                { ...form.getValues(), ...suggestion },
                {
                  keepDefaultValues: true,
                  keepDirtyValues: false,
                  keepErrors: false,
                },
              )
            }
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
