import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/api/generated/api.schemas';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { QuantityField } from '@/components/entryForm/QuantityField';
import { WhenField } from '@/components/entryForm/WhenField';
import { RowGroup } from '@/components/RowGroup';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { useEntryTime } from '@/hooks/useEntryTime';
import { useEntryWrites, type EntryInput } from '@/hooks/useEntryWrites';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { pickEntryChore } from '@/outbox/entryWrites';
import { getEntryAmount } from '@/outbox/pendingEntries';

import { ChoreField } from './ChoreField';
import { EntrySummary } from './EntrySummary';

/** The user's own entry in an open period. Its summary previews the unsaved changes. */
export function EntryEditor({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation(['entries', 'errors', 'common']);
  const { formatAmount } = useAmountFormat();
  const { editEntry, deleteEntry } = useEntryWrites();
  const { findTimeError } = useEntryTime();
  const [changes, setChanges] = useState<Partial<EntryInput>>({});
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const storedChore = pickEntryChore(entry);
  const {
    chore = storedChore,
    quantity = entry.quantity,
    doneAt = new Date(entry.doneAt),
  } = changes;
  const isChanged =
    chore.choreTypeId !== entry.choreTypeId ||
    quantity !== entry.quantity ||
    doneAt.getTime() !== Date.parse(entry.doneAt);
  const timeError = changes.doneAt && findTimeError(changes.doneAt);
  const { discardSheet, goBackUnguarded } = useUnsavedChangesGuard(isChanged);
  const submitWrite = useSingleWrite(goBackUnguarded);

  function confirmDelete(): void {
    setIsConfirmingDelete(false);
    void submitWrite(() => deleteEntry(entry));
  }

  return (
    <>
      <EntrySummary entry={{ ...entry, ...chore, quantity, doneAt: doneAt.toISOString() }} />
      <RowGroup>
        <ChoreField
          storedChore={storedChore}
          value={chore}
          onChange={(value) => setChanges({ ...changes, chore: value })}
        />
        <WhenField value={doneAt} onChange={(value) => setChanges({ ...changes, doneAt: value })} />
        <QuantityField
          value={quantity}
          onChange={(value) => setChanges({ ...changes, quantity: value })}
        />
      </RowGroup>
      {timeError && <Banner tone="error" message={t(`errors:${timeError}`)} />}
      {isChanged && (
        <Button
          label={t('detail.save')}
          disabled={!!timeError}
          onPress={() => submitWrite(() => editEntry(entry, { chore, quantity, doneAt }))}
        />
      )}
      <Button
        label={t('detail.delete')}
        variant="destructiveText"
        onPress={() => setIsConfirmingDelete(true)}
      />
      <ConfirmSheet
        visible={isConfirmingDelete}
        title={t('detail.deleteTitle')}
        message={t('detail.deleteMessage', {
          chore: entry.choreName,
          amount: formatAmount(getEntryAmount(entry)),
        })}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
      {discardSheet}
    </>
  );
}
