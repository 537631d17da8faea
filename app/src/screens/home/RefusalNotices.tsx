import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useOutbox } from '@/context/OutboxContext';
import { useEntryWrites } from '@/hooks/useEntryWrites';
import { useNotices } from '@/hooks/useOutbox';
import { pickEntryChore } from '@/outbox/entryWrites';
import type { Notice } from '@/outbox/outboxStorage';
import { canLogAgain } from '@/outbox/transitions';

/** One banner for each write that the server refused, until the user dismisses it. */
export function RefusalNotices(): ReactNode {
  const { t } = useTranslation(['sync', 'errors']);
  const outbox = useOutbox();
  const { logEntry } = useEntryWrites();

  // The id is reused, so a double tap logs one entry, and queueing it clears the notice.
  function resubmitEntry({ entry }: Notice): void {
    void logEntry({ id: entry.id, chore: pickEntryChore(entry), quantity: entry.quantity });
  }

  return useNotices().map((notice) => (
    <Banner
      key={notice.entry.id}
      tone="error"
      message={t(`notice.${notice.kind}`, {
        chore: notice.entry.choreName,
        reason: t(`errors:${notice.code}`),
      })}
      action={
        canLogAgain(notice)
          ? { label: t('notice.logNow'), onPress: () => resubmitEntry(notice) }
          : undefined
      }
      onDismiss={() => void outbox.dismissNotice(notice.entry.id)}
    />
  ));
}
