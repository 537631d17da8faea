import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QuantityField } from '@/components/entryForm/QuantityField';
import { WhenField } from '@/components/entryForm/WhenField';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { SheetPanel } from '@/components/SheetPanel';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { isChoreLoggable, useChoreTypes } from '@/hooks/useChoreTypes';
import { useEntryTime } from '@/hooks/useEntryTime';
import { useEntryWrites } from '@/hooks/useEntryWrites';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { generateId } from '@/lib/ids';
import type { RootScreenProps } from '@/navigation/types';
import { convertToEntryChore } from '@/outbox/entryWrites';
import { spacing, useTheme } from '@/theme';

import { ChoreGrid } from './ChoreGrid';

/** From this height, the fields and an open iOS picker fit under a scrolling grid of any length. */
const minHeightForPinnedFields = 780;

/** The sheet that logs a chore with a time and a quantity. */
export function LogChoreScreen({ navigation }: RootScreenProps<'LogChore'>): ReactNode {
  const { t } = useTranslation(['entries', 'errors']);
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { formatAmount } = useAmountFormat();
  const choreTypesQuery = useChoreTypes();
  const { logEntry } = useEntryWrites();
  const { findTimeError } = useEntryTime();

  const [id] = useState(generateId);
  const [choreTypeId, setChoreTypeId] = useState<string>();
  const [doneAt, setDoneAt] = useState<Date>();
  const [quantity, setQuantity] = useState(1);
  const { discardSheet, goBackUnguarded } = useUnsavedChangesGuard(!!doneAt || quantity !== 1);
  const submitWrite = useSingleWrite(goBackUnguarded);

  const choreTypes = choreTypesQuery.data?.filter(isChoreLoggable) ?? [];
  const choreType = choreTypes.find((candidate) => candidate.id === choreTypeId);
  const timeError = doneAt && findTimeError(doneAt);

  function submitEntry(): void {
    if (!choreType) return;
    const chore = convertToEntryChore(choreType);
    void submitWrite(() => logEntry({ id, chore, quantity, doneAt }));
  }

  const areFieldsPinned = height / fontScale >= minHeightForPinnedFields;
  const fields = (
    <RowGroup style={{ backgroundColor: colors.background, marginBottom: spacing.xs }}>
      <WhenField value={doneAt} onChange={setDoneAt} />
      <QuantityField value={quantity} onChange={setQuantity} />
    </RowGroup>
  );

  const footer = choreTypes.length > 0 && (
    <>
      {areFieldsPinned && fields}
      {timeError && <Banner tone="error" message={t(`errors:${timeError}`)} />}
      <Button
        label={
          choreType
            ? t('log.submit', { amount: formatAmount(choreType.unitValue * quantity) })
            : t('log.chooseFirst')
        }
        disabled={!choreType || !!timeError}
        onPress={submitEntry}
      />
    </>
  );

  const emptyState = (
    <EmptyState
      message={t('log.noChores')}
      action={{
        label: t('log.openChores'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Chores' }),
      }}
    />
  );

  const form = (
    <>
      <ChoreGrid choreTypes={choreTypes} selectedId={choreTypeId} onSelect={setChoreTypeId} />
      {!!choreType?.note && <Text variant="caption">{choreType.note}</Text>}
      {!areFieldsPinned && fields}
    </>
  );

  return (
    <>
      <SheetPanel
        label={t('log.label')}
        title={t('log.title')}
        onClose={() => navigation.goBack()}
        footer={footer}
      >
        <QueryState query={choreTypesQuery} skeleton={<Skeleton height={236} />}>
          {() => (choreTypes.length > 0 ? form : emptyState)}
        </QueryState>
      </SheetPanel>
      {discardSheet}
    </>
  );
}
