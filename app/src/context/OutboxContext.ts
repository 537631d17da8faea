import { createContext, useContext } from 'react';

import type { Outbox } from '@/outbox/Outbox';

export const OutboxContext = createContext<Outbox | null>(null);

/** Returns the signed-in user's outbox. Screens use the hooks built on it. */
export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext);
  if (!outbox) throw new Error('useOutbox requires a signed-in user');
  return outbox;
}
