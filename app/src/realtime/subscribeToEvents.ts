import { z } from 'zod';

import { getBackoffDelayMs } from '@/api/backoff';
import { EventType, type Event } from '@/api/generated/api.schemas';
import type { EventSocket } from '@/services/Services';

/** A connection that lasted this long restarts the backoff; one that flaps does not. */
const stableUptimeMs = 10_000;
/** The server closes with this code when the session or the membership has ended. */
const policyViolationCode = 1008;

const eventSchema: z.ZodType<Event> = z.object({
  type: z.enum(EventType),
  actorId: z.string().optional(),
  entryId: z.string().optional(),
  choreName: z.string().optional(),
});

/** A message that this version cannot read still means that something changed. */
function parseEvent(message: unknown): Event {
  try {
    return eventSchema.parse(JSON.parse(String(message)));
  } catch {
    return { type: 'resync' };
  }
}

/**
 * Keeps a socket open, reconnecting with backoff, until the result is called. Each connection
 * starts with a `resync` event, because whatever happened before it was missed.
 */
export function subscribeToEvents(
  openSocket: () => EventSocket,
  listener: (event: Event) => void,
): () => void {
  let socket: EventSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket(): void {
    let openedAtMs = Infinity;
    socket = openSocket();
    socket.onopen = () => {
      openedAtMs = Date.now();
      listener({ type: 'resync' });
    };
    socket.onmessage = ({ data }) => listener(parseEvent(data));
    socket.onclose = ({ code }) => {
      if (code === policyViolationCode) listener({ type: 'household_changed' });
      failureCount = Date.now() - openedAtMs >= stableUptimeMs ? 1 : failureCount + 1;
      reconnectTimer = setTimeout(connectSocket, getBackoffDelayMs(failureCount));
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    // Android ignores `close` while it is connecting, and opens the socket anyway.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
