import { createContext, useContext } from 'react';

import type { Session } from '@/api/generated/api.schemas';

export interface SessionState {
  /** Null while signed out, like `token`. */
  userId: string | null;
  token: string | null;
  /** Whether the server ended the last session, as opposed to the user. */
  hasExpired: boolean;
  /** Stores the session that a sign-in, a sign-up or a password reset returned. */
  startSession: (session: Session) => Promise<void>;
  /** Ends the session, offline too, and deletes the user's cache and outbox from the phone. */
  signOut: () => Promise<void>;
}

export const SessionContext = createContext<SessionState | null>(null);

export function useSession(): SessionState {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}
