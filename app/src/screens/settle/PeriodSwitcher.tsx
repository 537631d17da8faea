import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Period } from '@/api/generated/api.schemas';
import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDateFormat } from '@/hooks/useDateFormat';
import { isUnsettled } from '@/lib/periods';
import { sizes, spacing } from '@/theme';

interface PeriodSwitcherProps {
  periods: Period[];
  period: Period;
  onSelect: (periodId: string) => void;
}

/** The label over the headline. It opens the list of periods that can still be settled. */
export function PeriodSwitcher({ periods, period, onSelect }: PeriodSwitcherProps): ReactNode {
  const { t } = useTranslation('settle');
  const { formatPeriod } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);

  const options = periods.filter(isUnsettled).map((option) => ({
    value: option.id,
    label: formatPeriod(option, { withYear: true }),
    description:
      option.state === 'skipped'
        ? t('switcher.skipped')
        : t(option.hasEnded ? 'switcher.ended' : 'switcher.current'),
  }));

  return (
    <>
      <Touchable
        accessibilityHint={t('switcher.hint')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="label" style={styles.label}>
          {t('switcher.label', { period: formatPeriod(period) })}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" size={14} />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={t('switcher.title')}
        options={options}
        value={period.id}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A full-size touch target that takes only the label's height in the layout.
  button: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    zIndex: 1,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
