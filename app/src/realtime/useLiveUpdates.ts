import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event, EventType } from '@/api/generated/api.schemas';
import { invalidateQueriesFor } from '@/api/invalidation';
import { useToast } from '@/components/Toast';
import { useOutbox } from '@/context/OutboxContext';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAccount } from '@/hooks/useAccount';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';

import { subscribeToEvents } from './subscribeToEvents';

function isEntryEvent(type: EventType): type is Extract<EventType, `entry_${string}`> {
  return type.startsWith('entry_');
}

/** Refetches what the household's events name, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { t } = useTranslation('sync');
  const { api, createWebSocket } = useServices();
  const { userId, token } = useSession();
  const household = useAccount().data?.household;
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const handleEvent = useEffectEvent(({ type, actorId, choreName }: Event) => {
    void invalidateQueriesFor(queryClient, type);
    // The server is reachable again, so queued writes need not wait out their backoff.
    if (type === 'resync') outbox.resume();

    const actor = household?.members.find((member) => member.userId === actorId);
    if (isEntryEvent(type) && actor && actor.userId !== userId && choreName) {
      showToast({ message: t(`live.${type}`, { name: actor.displayName, chore: choreName }) });
    }
  });

  const householdId = household?.id;
  useEffect(() => {
    if (!token || !householdId || !isOnline || !isForeground) return undefined;
    const url = `${api.baseURL.replace(/^http/, 'ws')}/events`;
    return subscribeToEvents(
      () => createWebSocket(url, token),
      (event) => handleEvent(event),
    );
  }, [api, createWebSocket, token, householdId, isOnline, isForeground]);
}
