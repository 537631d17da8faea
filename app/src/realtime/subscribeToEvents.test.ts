import { FakeSocket } from '@/testing/createTestServices';

import { subscribeToEvents } from './subscribeToEvents';

let sockets: FakeSocket[];
let listener: jest.Mock;
let unsubscribe: () => void;

function openSocket() {
  sockets.push(new FakeSocket());
  return sockets.at(-1);
}

/** Closes the latest socket, and returns how long the next one takes to be opened. */
function measureReconnectDelay() {
  const closedAtMs = Date.now();
  sockets.at(-1).emitClose();
  jest.runOnlyPendingTimers();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  sockets = [];
  listener = jest.fn();
  unsubscribe = subscribeToEvents(openSocket, listener);
});

afterEach(() => jest.restoreAllMocks());

it('delivers an event', () => {
  sockets[0].emitMessage({ type: 'entry_created', choreName: 'Dishes' });

  expect(listener).toHaveBeenCalledWith({ type: 'entry_created', choreName: 'Dishes' });
});

it('asks for a resync after an event that it does not know', () => {
  sockets[0].emitMessage({ type: 'added_in_a_later_version' });

  expect(listener).toHaveBeenCalledWith({ type: 'resync' });
});

it('asks for a resync after a reconnect', () => {
  measureReconnectDelay();

  sockets[1].emitOpen();

  expect(listener).toHaveBeenCalledWith({ type: 'resync' });
});

it('doubles the reconnect delay up to 30 s', () => {
  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('restarts the backoff after a stable connection', () => {
  Array.from({ length: 3 }, measureReconnectDelay);
  sockets.at(-1).emitOpen();
  jest.advanceTimersByTime(10_000);

  expect(measureReconnectDelay()).toBe(1_000);
});

it('has the account refetched when the server ends the membership', () => {
  sockets[0].emitClose(1008);

  expect(listener).toHaveBeenCalledWith({ type: 'household_changed' });
});

it('does not reconnect after unsubscribing', () => {
  sockets[0].emitClose();

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

it('closes a socket that opens after unsubscribing', () => {
  unsubscribe();
  sockets[0].isClosed = false;

  sockets[0].emitOpen();

  expect(sockets[0].isClosed).toBe(true);
});
