import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/api/generated/api.schemas';
import { hasErrorCode } from '@/api/RequestError';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useUser } from '@/hooks/useAccount';
import { useEntry } from '@/hooks/useEntries';
import type { RootScreenProps } from '@/navigation/types';
import { radii } from '@/theme';

import { EntryEditor } from './EntryEditor';
import { ReadOnlyEntry } from './ReadOnlyEntry';

const skeleton = (
  <>
    <Skeleton height={60} width="60%" />
    <Skeleton height={126} radius={radii.hero} />
    <Skeleton height={164} />
  </>
);

/** One entry, from a list, a link or a push. Only its author can edit it, until it is settled. */
export function EntryDetailScreen({
  route,
  navigation,
}: RootScreenProps<'EntryDetail'>): ReactNode {
  const { t } = useTranslation(['entries', 'common']);
  const userId = useUser().id;
  const query = useEntry(route.params.entryId);
  const backAction = { label: t('common:goBack'), onPress: () => navigation.goBack() };

  function renderEntry(entry: Entry): ReactNode {
    if (entry.deleted) {
      const description = t('detail.wasDeletedDescription', { chore: entry.choreName });
      return (
        <EmptyState
          message={t('detail.wasDeleted')}
          description={description}
          action={backAction}
        />
      );
    }
    const isEditable = entry.userId === userId && !entry.periodSettled;
    // A push can put another entry on this screen, which must not inherit unsaved changes.
    const EntryView = isEditable ? EntryEditor : ReadOnlyEntry;
    return <EntryView key={entry.id} entry={entry} />;
  }

  return (
    <Screen>
      {hasErrorCode(query.error, 'not_found', 'validation_failed') ? (
        <EmptyState message={t('detail.notFound')} action={backAction} />
      ) : (
        <QueryState query={query} skeleton={skeleton}>
          {renderEntry}
        </QueryState>
      )}
    </Screen>
  );
}
