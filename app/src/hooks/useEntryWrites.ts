import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/api/generated/api.schemas';
import { getServerNow } from '@/api/serverClock';
import { useToast, type ToastOptions } from '@/components/Toast';
import { useOutbox } from '@/context/OutboxContext';
import { generateId } from '@/lib/ids';
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildEditWrite,
  type EntryChore,
} from '@/outbox/entryWrites';
import type { EntryWrite } from '@/outbox/outboxStorage';

import { useHousehold, useUser } from './useAccount';
import { useEntryTime } from './useEntryTime';

/** What the user chooses for an entry. */
export interface EntryInput {
  chore: EntryChore;
  quantity: number;
  doneAt: Date;
}

/** Each write reports itself in a toast, and resolves to whether the outbox has stored it. */
export interface EntryWrites {
  /** A form passes its own `id`, so that a repeated submit names the same entry. */
  logEntry: (input: Partial<EntryInput> & { chore: EntryChore; id?: string }) => Promise<boolean>;
  editEntry: (entry: Entry, input: EntryInput) => Promise<boolean>;
  deleteEntry: (entry: Entry) => Promise<boolean>;
}

/** The only way in which screens change entries: through the outbox, online or not. */
export function useEntryWrites(): EntryWrites {
  const { t } = useTranslation(['entries', 'common']);
  const outbox = useOutbox();
  const showToast = useToast();
  const userId = useUser().id;
  const householdId = useHousehold().id;
  const { resolveTimeFields } = useEntryTime();

  async function submitWrite(write: EntryWrite, successToast: ToastOptions): Promise<boolean> {
    try {
      await outbox.enqueueWrite(write);
    } catch {
      showToast({ message: t('storageFailed') });
      return false;
    }
    showToast(successToast);
    return true;
  }

  function deleteEntry(entry: Entry): Promise<boolean> {
    const message = t('deleted', { chore: entry.choreName });
    return submitWrite(buildDeleteWrite(entry), { message });
  }

  return {
    deleteEntry,
    editEntry: (entry, { chore, quantity, doneAt }) => {
      const write = buildEditWrite(entry, { ...chore, quantity, ...resolveTimeFields(doneAt) });
      return submitWrite(write, { message: t('common:saved') });
    },
    logEntry: async ({ chore, quantity = 1, doneAt = getServerNow(), id = generateId() }) => {
      const fields = { ...chore, quantity, ...resolveTimeFields(doneAt) };
      const write = buildCreateWrite({ id, householdId, userId }, fields);
      const isStored = await submitWrite(write, {
        message: t('logged', { chore: chore.choreName }),
        action: { label: t('common:undo'), onPress: () => void deleteEntry(write.entry) },
      });
      if (isStored) void notificationAsync(NotificationFeedbackType.Success);
      return isStored;
    },
  };
}
