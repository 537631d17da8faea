import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { refreshSession, signOut } from '@/api/generated/api';
import type { Session } from '@/api/generated/api.schemas';
import { setApiConfig, setCredentials } from '@/api/httpClient';
import { createQueryClient } from '@/api/queryClient';
import { loadClockOffset } from '@/api/serverClock';
import { createOutbox } from '@/outbox/entryCache';
import type { Outbox } from '@/outbox/Outbox';
import type { Services } from '@/services/Services';

import { createPersistOptions } from './queryPersistence';

const renewalIntervalMs = 24 * 60 * 60 * 1000;

const storedSessionSchema = z.object({
  version: z.literal(1),
  token: z.string(),
  userId: z.string(),
  /** By the phone's clock, which may since have been set in either direction. */
  issuedAtMs: z.number(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

/** Everything on the phone that belongs to one user. No part of it is reused for the next. */
interface UserData {
  queryClient: QueryClient;
  outbox: Outbox;
  stopPersisting: () => void;
  removeCache: () => Promise<void>;
}

interface SessionSnapshot {
  session: StoredSession | null;
  userData: UserData | null;
  hasExpired: boolean;
}

async function openUserData(userId: string): Promise<UserData> {
  const queryClient = createQueryClient();
  const outbox = createOutbox(userId, queryClient);
  const persistOptions = createPersistOptions(userId);
  const [stopPersisting, cacheRestore] = persistQueryClient({ queryClient, ...persistOptions });
  // A cache that cannot be read is discarded, and the outbox reads again on its next use.
  await Promise.allSettled([cacheRestore, outbox.load()]);
  const removeCache = async (): Promise<void> => persistOptions.persister.removeClient();
  return { queryClient, outbox, stopPersisting, removeCache };
}

/** Owns the session's life cycle, and opens and closes the user's data with it. */
export class SessionStore {
  private snapshot: SessionSnapshot | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly services: Services) {}

  /** Returns null until `restore` has finished. */
  readonly getSnapshot = (): SessionSnapshot | null => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session without a request, so that the app starts offline. */
  async restore(): Promise<void> {
    setApiConfig(this.services.api);
    const [session] = await Promise.all([
      this.readStoredSession(),
      loadClockOffset().catch(console.warn),
    ]);
    if (!session) return this.publish({ session: null, userData: null, hasExpired: false });
    this.publish({ session, userData: await openUserData(session.userId), hasExpired: false });
  }

  readonly startSession = async ({ token, user }: Session): Promise<void> => {
    const session: StoredSession = { version: 1, token, userId: user.id, issuedAtMs: Date.now() };
    await this.services.tokenStore.write(JSON.stringify(session));
    const openData = this.snapshot?.session?.userId === user.id ? this.snapshot.userData : null;
    const userData = openData ?? (await openUserData(user.id));
    this.publish({ session, userData, hasExpired: false });
  };

  /** Replaces a token that is over a day old. After a failure the old one stays in use. */
  async renewSession(): Promise<void> {
    const session = this.snapshot?.session;
    if (!session || Math.abs(Date.now() - session.issuedAtMs) < renewalIntervalMs) return;
    const renewedSession = await refreshSession().catch(() => null);
    if (renewedSession && this.snapshot?.session === session) {
      await this.startSession(renewedSession);
    }
  }

  readonly signOut = async (): Promise<void> => {
    const outbox = this.snapshot?.userData?.outbox;
    // The phone does not wait for the server, so that signing out works without a connection.
    signOut().catch(() => undefined);
    await Promise.all([this.endSession({ hasExpired: false }), outbox?.clear()]);
  };

  /** Releases the user's data and leaves it stored. */
  close(): void {
    this.snapshot?.userData?.outbox.stop();
    this.snapshot?.userData?.stopPersisting();
    setCredentials(null);
  }

  /** Keeps the outbox, whose writes go out when the same user signs in again. */
  private async endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    const userData = this.snapshot?.userData;
    this.close();
    this.publish({ session: null, userData: null, hasExpired });
    this.services.notifications.unregister().catch(console.warn);
    this.services.removeCachedFiles().catch(console.warn);
    await Promise.all([this.services.tokenStore.remove(), userData?.removeCache()]);
  }

  private async readStoredSession(): Promise<StoredSession | null> {
    try {
      return storedSessionSchema.parse(JSON.parse((await this.services.tokenStore.read()) ?? ''));
    } catch {
      // The session is absent, or unreadable, as after a restore from another phone's backup.
      return null;
    }
  }

  private publish(snapshot: SessionSnapshot): void {
    const onUnauthorized = (): void => void this.endSession({ hasExpired: true });
    setCredentials(snapshot.session && { token: snapshot.session.token, onUnauthorized });
    this.snapshot = snapshot;
    this.listeners.forEach((listener) => listener());
  }
}
