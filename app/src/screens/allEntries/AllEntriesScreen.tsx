import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Entry } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen, screenContentStyle } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { usePagedList } from '@/components/usePagedList';
import { useEntryList, type EntryFilters } from '@/hooks/useEntries';
import { usePeriods } from '@/hooks/usePeriods';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { EntryFilterBar } from './EntryFilterBar';
import { EntryListItem } from './EntryListItem';

const skeleton = (
  <>
    <Skeleton height={28} width="50%" />
    <Skeleton height={190} />
    <Skeleton height={126} />
  </>
);

/** An early settlement divides one day between two periods. */
function isSameGroup(entry: Entry, otherEntry: Entry | undefined): boolean {
  return entry.localDate === otherEntry?.localDate && entry.periodId === otherEntry.periodId;
}

/** Every entry by period and day, loaded a page at a time. */
export function AllEntriesScreen({ navigation }: RootScreenProps<'AllEntries'>): ReactNode {
  const { t } = useTranslation(['entries', 'home']);
  const [filters, setFilters] = useState<EntryFilters>({});
  const query = useEntryList(filters);
  const { data: periods } = usePeriods();
  const today = useToday();
  const pagedListProps = usePagedList(query);
  const entries = query.data ?? [];

  function renderEntry(entry: Entry, index: number): ReactElement {
    const previousEntry = entries[index - 1];
    const isFirstOfPeriod = entry.periodId !== previousEntry?.periodId;
    return (
      <EntryListItem
        entry={entry}
        period={isFirstOfPeriod ? periods?.find(({ id }) => id === entry.periodId) : undefined}
        isFirstOfDay={!isSameGroup(entry, previousEntry)}
        isLastOfDay={!isSameGroup(entry, entries[index + 1])}
        today={today}
      />
    );
  }

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      message={t('list.noMatches')}
      action={{ label: t('list.clearFilters'), onPress: () => setFilters({}) }}
    />
  ) : (
    <EmptyState
      message={t('list.empty')}
      action={{ label: t('home:logChore'), onPress: () => navigation.navigate('LogChore') }}
    />
  );

  return (
    <Screen scrollable={false}>
      <FlatList
        data={entries}
        renderItem={({ item, index }) => renderEntry(item, index)}
        contentContainerStyle={[screenContentStyle, styles.content]}
        // Touches in a filter's sheet bubble to this list, also while its search keyboard is open.
        keyboardShouldPersistTaps="handled"
        {...pagedListProps}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenHeader label={t('list.label')} title={t('list.title')} />
            <OfflineBanner />
            <EntryFilterBar filters={filters} onChange={setFilters} />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <QueryState query={query} skeleton={skeleton}>
              {() => emptyState}
            </QueryState>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md },
  placeholder: { flexGrow: 1, marginTop: spacing.screen },
});
