import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getGetAccountQueryKey } from '@/api/generated/api';
import type { Account } from '@/api/generated/api.schemas';
import { getQueryPath } from '@/api/invalidation';
import { useOutbox } from '@/context/OutboxContext';
import { useLocale } from '@/i18n';

import { useAccount, useSaveSettings } from './useAccount';
import { useIsOnline } from './useIsOnline';

/** Sends the outbox while the user has a household, and at once on reconnect and foreground. */
export function useOutboxSync(): void {
  const outbox = useOutbox();
  const householdId = useAccount().data?.household?.id;

  useEffect(() => {
    if (!householdId) return undefined;
    function resumeIfActive(isActive: boolean): void {
      if (isActive) outbox.resume();
    }
    outbox.start(householdId).catch(console.warn);
    const unsubscribeFromNetwork = onlineManager.subscribe(resumeIfActive);
    const unsubscribeFromFocus = focusManager.subscribe(resumeIfActive);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      outbox.stop();
    };
  }, [outbox, householdId]);
}

/** Empties the cache of a household when the user leaves it or moves to another. */
export function useHouseholdCacheReset(): void {
  const queryClient = useQueryClient();
  const householdId = useAccount().data?.household?.id;

  useEffect(() => {
    if (!householdId) return undefined;
    return () => {
      const accountKey = getGetAccountQueryKey();
      // The cleanup also runs on unmount, when the household is still the same.
      if (queryClient.getQueryData<Account>(accountKey)?.household?.id === householdId) return;
      void queryClient.resetQueries({
        predicate: ({ queryKey }) => getQueryPath(queryKey) !== getQueryPath(accountKey),
      });
    };
  }, [queryClient, householdId]);
}

/** Tells the server the language on screen, which it uses for pushes, mail and exports. */
export function useLocaleSync(): void {
  const { language } = useLocale();
  const storedLocale = useAccount().data?.user.locale;
  const { mutate: saveSettings } = useSaveSettings();
  const canSync = useIsOnline() && storedLocale !== undefined;

  // A change of `storedLocale` alone does not run this, or two phones would keep overwriting each other's value.
  const syncLocale = useEffectEvent((locale: typeof language) => {
    if (locale !== storedLocale) saveSettings({ data: { locale } });
  });
  useEffect(() => {
    if (canSync) syncLocale(language);
  }, [canSync, language]);
}
