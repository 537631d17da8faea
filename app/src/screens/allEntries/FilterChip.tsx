import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { createThemedStyles } from '@/theme';

interface FilterChipProps {
  name: string;
  /** The label of the option that applies no filter. */
  allLabel: string;
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** A pill that shows one filter's value, and opens a sheet to change it. */
export function FilterChip({
  name,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps): ReactNode {
  const { t } = useTranslation('entries');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? allLabel;

  return (
    <>
      <Chip
        label={label}
        aria-label={t('list.filter', { name, value: label })}
        trailing={<Icon icon={ChevronDown} color="textSecondary" size={16} />}
        style={[styles.chip, !!value && styles.activeChip]}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={name}

        options={[{ value: '', label: allLabel }, ...options]}
        value={value ?? ''}
        onSelect={(selectedValue) => onChange(selectedValue || undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: { gap: 2, paddingRight: 10 },
  activeChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
