import { useQueryClient } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useThankEntry } from '@/api/generated/api';
import type { Entry } from '@/api/generated/api.schemas';
import { useToast } from '@/components/Toast';
import { storeEntryInCache } from '@/outbox/entryCache';

import { useErrorToast } from './useErrorToast';
import { useMembers } from './useMembers';

export interface Thanks {
  /** Says who thanked whom; undefined until someone has. It is set as soon as the user taps. */
  description: string | undefined;
  /** Undefined unless the entry is the partner's and has had no thanks. */
  sendThanks: (() => void) | undefined;
}

/** The thanks for one entry. Sending them needs a connection, and a failure shows as a toast. */
export function useThanks(entry: Entry): Thanks {
  const { t } = useTranslation('entries');
  const { partner, pairedAt, getMember } = useMembers();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const author = getMember(entry.userId);
  const { mutate, isPending } = useThankEntry({
    mutation: {
      onSuccess: (storedEntry) => {
        storeEntryInCache(queryClient, storedEntry, entry);
        showToast({ message: t('thanks.sent', { name: author.name }) });
      },
      onError: showErrorToast,
    },
  });

  function describeThanks(): string {
    if (isPending) return t('thanks.given');
    // The API does not say who thanked. From before this pair formed, it may be a former partner.
    if (!partner || new Date(entry.createdAt) < pairedAt) return t('thanks.unattributed');
    return author.isSelf ? t('thanks.received', { name: partner.name }) : t('thanks.given');
  }

  function sendThanks(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    mutate({ id: entry.id });
  }

  const isThanked = entry.thanked || isPending;
  const canThank = !isThanked && partner !== null && partner.userId === entry.userId;
  return {
    description: isThanked ? describeThanks() : undefined,
    sendThanks: canThank ? sendThanks : undefined,
  };
}
