import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoreType } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { useChoreTypes } from '@/hooks/useChoreTypes';
import type { RootScreenProps } from '@/navigation/types';

import { ChoreForm } from './ChoreForm';

/** Adds a chore type, or edits the one that `choreTypeId` names. */
export function ChoreEditorScreen({
  navigation,
  route,
}: RootScreenProps<'ChoreEditor'>): ReactNode {
  const { t } = useTranslation(['chores', 'common']);
  const choreTypeId = route.params?.choreTypeId;
  const choreTypesQuery = useChoreTypes();
  const storedType = choreTypesQuery.data?.find(({ id }) => id === choreTypeId);

  // The form outlives a deletion, so that a partner's delete does not discard what was typed.
  const [firstSeenType, setFirstSeenType] = useState<ChoreType>();
  if (storedType && !firstSeenType) setFirstSeenType(storedType);
  const choreType = storedType ?? firstSeenType;

  return (
    <Screen>
      <ScreenHeader
        label={t(choreTypeId ? 'editor.editLabel' : 'editor.newLabel')}
        title={t(choreTypeId ? 'editor.editTitle' : 'editor.newTitle')}
      />
      {choreType || !choreTypeId ? (
        <ChoreForm choreType={choreType} />
      ) : (
        <QueryState query={choreTypesQuery} skeleton={<Skeleton height={380} />}>
          {() => (
            <EmptyState
              message={t('editor.missing')}
              action={{ label: t('common:goBack'), onPress: () => navigation.goBack() }}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
