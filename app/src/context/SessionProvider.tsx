import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { subscribeToDeviceState } from '@/api/deviceState';
import { createQueryClient } from '@/api/queryClient';

import { OutboxContext } from './OutboxContext';
import { useServices } from './ServicesContext';
import { SessionContext, type SessionState } from './SessionContext';
import { SessionStore } from './SessionStore';

/**
 * Provides the session with its user's query cache and outbox. Children mount once those are
 * restored, and remount when the user changes.
 */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => new SessionStore(services));
  const [signedOutQueryClient] = useState(createQueryClient);
  const snapshot = useSyncExternalStore(store.subscribe, store.getSnapshot);

  useEffect(subscribeToDeviceState, []);

  useEffect(() => {
    void store.restore().then(() => store.renewSession());
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) void store.renewSession();
    });
    return () => {
      unsubscribeFromFocus();
      store.close();
    };
  }, [store]);

  const sessionState = useMemo<SessionState>(
    () => ({
      userId: snapshot?.session?.userId ?? null,
      token: snapshot?.session?.token ?? null,
      hasExpired: snapshot?.hasExpired ?? false,
      startSession: store.startSession,
      signOut: store.signOut,
    }),
    [snapshot, store],
  );

  if (!snapshot) return null;
  return (
    <SessionContext key={sessionState.userId} value={sessionState}>
      <QueryClientProvider client={snapshot.userData?.queryClient ?? signedOutQueryClient}>
        <OutboxContext value={snapshot.userData?.outbox ?? null}>{children}</OutboxContext>
      </QueryClientProvider>
    </SessionContext>
  );
}
