import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoreIcon } from '@/components/ChoreIcon';
import { OptionSheet } from '@/components/OptionSheet';
import { Row } from '@/components/Row';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { isChoreLoggable, useChoreTypes } from '@/hooks/useChoreTypes';
import { convertToEntryChore, type EntryChore } from '@/outbox/entryWrites';

interface ChoreFieldProps {
  /** The entry's stored chore. It stays on offer at its old value, even when archived. */
  storedChore: EntryChore;
  value: EntryChore;
  onChange: (value: EntryChore) => void;
}

/** A row that opens the list of chores that an entry can change to. */
export function ChoreField({ storedChore, value, onChange }: ChoreFieldProps): ReactNode {
  const { t } = useTranslation('entries');
  const { formatAmount } = useAmountFormat();
  const { data: choreTypes = [] } = useChoreTypes();
  const [isOpen, setIsOpen] = useState(false);
  const otherChores = choreTypes
    .filter((choreType) => isChoreLoggable(choreType) && choreType.id !== storedChore.choreTypeId)
    .map(convertToEntryChore);
  const chores = [storedChore, ...otherChores];

  return (
    <>
      <Row strong label={t('form.chore')} value={value.choreName} onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title={t('form.chooseChore')}
        options={chores.map((chore) => ({
          value: chore.choreTypeId,
          label: chore.choreName,
          description: formatAmount(chore.valueSnapshot),
          leading: <ChoreIcon name={chore.choreIcon} />,
        }))}
        value={value.choreTypeId}
        onSelect={(id) => onChange(chores.find(({ choreTypeId }) => choreTypeId === id) ?? value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
