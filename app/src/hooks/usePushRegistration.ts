import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { deletePushToken, registerPushToken } from '@/api/generated/api';
import type { PushTokenRequest } from '@/api/generated/api.schemas';
import { useServices } from '@/context/ServicesContext';

import { useIsOnline } from './useIsOnline';
import { usePushPermission } from './usePushPermission';

/** Keeps the session's push token on the server equal to the phone's, or absent when denied. */
export function usePushRegistration(): void {
  const { notifications } = useServices();
  const { status } = usePushPermission();
  const isOnline = useIsOnline();
  const [pushToken, setPushToken] = useState<PushTokenRequest | null>(null);

  useEffect(() => {
    if (status !== 'granted' || !isOnline) return undefined;
    return notifications.subscribeToToken(setPushToken);
  }, [notifications, status, isOnline]);

  // As a query, this idempotent request is repeated after a failure, on reconnect and foreground.
  const expectedToken = status === 'granted' ? pushToken : null;
  useQuery({
    queryKey: ['pushRegistration', expectedToken],
    queryFn: async () => {
      await (expectedToken ? registerPushToken(expectedToken) : deletePushToken());
      return true;
    },
    enabled: expectedToken !== null || status === 'denied',
    staleTime: Infinity,
    gcTime: 0,
  });
}
