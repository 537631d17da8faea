import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Period } from '@/api/generated/api.schemas';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/OptionSheet';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useChoreGraph } from '@/hooks/useGraphs';
import { usePeriods } from '@/hooks/usePeriods';
import { sizes, spacing } from '@/theme';

import { ChartState } from './ChartState';
import { ChoreDonut } from './ChoreDonut';
import { EarningsLegend } from './EarningsLegend';

const chartHeight = 176;

function ChoreCountChart({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation('graphs');
  return (
    <ChartState query={useChoreGraph(period)} height={chartHeight}>
      {(graph) =>
        graph.totalCount === 0 ? (
          <Text variant="quote" align="center" style={styles.emptyMessage}>
            {t('counts.empty')}
          </Text>
        ) : (
          <>
            <ChoreDonut graph={graph} />
            <Divider />
            <View style={styles.earnings}>
              <Text aria-hidden variant="label" align="center">
                {t('counts.earned')}
              </Text>
              <EarningsLegend subject={t('counts.earned')} earnings={graph.earnings} />
            </View>
          </>
        )
      }
    </ChartState>
  );
}

/** The count per chore type in the current period, or in an earlier one that the user picks. */
export function ChoreCountSection(): ReactNode {
  const { t } = useTranslation('graphs');
  const { formatPeriod } = useDateFormat();
  const periodsQuery = usePeriods();
  const [pickedId, setPickedId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const periods = periodsQuery.data ?? [];
  const period = periods.find(({ id }) => id === pickedId) ?? periods[0];

  const periodButton = period && (
    <Touchable
      aria-label={t('counts.periodLabel', { period: formatPeriod(period) })}
      onPress={() => setIsPickerOpen(true)}
      style={styles.periodButton}
    >
      <Text variant="label" color="text" maxFontSizeMultiplier={1.4}>
        {formatPeriod(period)}
      </Text>
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );

  return (
    <Section label={t('counts.heading')} accessory={periodButton}>
      <Card style={styles.card}>
        <ChartState query={periodsQuery} height={chartHeight}>
          {() => period && <ChoreCountChart period={period} />}
        </ChartState>
      </Card>
      <OptionSheet
        visible={isPickerOpen}
        title={t('counts.periodTitle')}
        options={periods.map((option) => ({
          value: option.id,
          label: formatPeriod(option, { withYear: true }),
          description: option.hasEnded ? undefined : t('counts.currentPeriod'),
        }))}
        value={period?.id}
        onSelect={setPickedId}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  periodButton: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  card: { gap: spacing.md },
  earnings: { gap: spacing.xs },
  emptyMessage: { paddingVertical: spacing.lg },
});
