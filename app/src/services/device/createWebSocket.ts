import type { EventSocket } from '../Services';

/** React Native's constructor has a third parameter, which the DOM's declaration lacks. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

/** Sends the token as a header: in the URL it would end up in proxy logs. */
export function createWebSocket(url: string, token: string): EventSocket {
  const headers = { Authorization: `Bearer ${token}` };
  return new (WebSocket as NativeWebSocket)(url, undefined, { headers });
}
