import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoreIcon } from '@/components/ChoreIcon';
import { useChoreTypes } from '@/hooks/useChoreTypes';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { EntryFilters } from '@/hooks/useEntries';
import { useMembers } from '@/hooks/useMembers';
import { usePeriods } from '@/hooks/usePeriods';
import { spacing } from '@/theme';

import { FilterChip } from './FilterChip';

interface EntryFilterBarProps {
  filters: EntryFilters;
  onChange: (filters: EntryFilters) => void;
}

/** The period, partner and chore filters. */
export function EntryFilterBar({ filters, onChange }: EntryFilterBarProps): ReactNode {
  const { t } = useTranslation('entries');
  const { formatPeriod } = useDateFormat();
  const { members } = useMembers();
  const { data: periods = [] } = usePeriods();
  const { data: choreTypes = [] } = useChoreTypes();

  return (
    <View style={styles.bar}>
      <FilterChip
        name={t('list.period')}
        allLabel={t('list.allPeriods')}
        options={periods.map((period) => ({
          value: period.id,
          label: formatPeriod(period, { withYear: true }),
        }))}
        value={filters.periodId}
        onChange={(periodId) => onChange({ ...filters, periodId })}
      />
      <FilterChip
        name={t('list.member')}
        allLabel={t('list.allMembers')}
        options={members.map(({ userId, label }) => ({ value: userId, label }))}
        value={filters.userId}
        onChange={(userId) => onChange({ ...filters, userId })}
      />
      <FilterChip
        name={t('list.chore')}
        allLabel={t('list.allChores')}
        options={choreTypes.map(({ id, name, icon }) => ({
          value: id,
          label: name,
          leading: <ChoreIcon name={icon} />,
        }))}
        value={filters.choreTypeId}
        onChange={(choreTypeId) => onChange({ ...filters, choreTypeId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
