import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/generated/api.schemas';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { EntryRow } from '@/components/EntryRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useDateFormat } from '@/hooks/useDateFormat';

/** The latest entries by day, and the way to all of them. */
export function RecentEntries({ entries, today }: Pick<Home, 'entries' | 'today'>): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatRelativeDay } = useDateFormat();
  if (entries.length === 0) return <EmptyState message={t('empty')} />;

  const dates = [...new Set(entries.map(({ localDate }) => localDate))];
  return (
    <>
      {dates.map((date) => (
        <Section key={date} label={formatRelativeDay(date, today)}>
          <RowGroup>
            {entries
              .filter(({ localDate }) => localDate === date)
              .map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
          </RowGroup>
        </Section>
      ))}
      <Button
        label={t('allEntries')}
        variant="text"
        size="compact"
        onPress={() => navigation.navigate('AllEntries')}
      />
    </>
  );
}
