import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const storageKey = 'evenkeep.clockOffset.v1';
/** A slower round trip, such as one that spans an app suspension, says little about the clock. */
const maxRoundTripMs = 5_000;
/** Smaller changes are network jitter, and are not worth a storage write. */
const minStoredChangeMs = 1_000;

let offsetMs = 0;
let storedOffsetMs = 0;

/** Returns the server's current time. Use it in place of `new Date()`: phone clocks can be wrong. */
export function getServerNow(): Date {
  return new Date(Date.now() + offsetMs);
}

/** Restores the last known offset, so that timestamps are right after an offline start. */
export async function loadClockOffset(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(storageKey);
  storedOffsetMs = z.coerce.number().catch(0).parse(storedValue);
  offsetMs = storedOffsetMs;
}

/** Updates the offset from the `X-Server-Time` header of a request sent at `sentAtMs`. */
export function recordServerTime(serverTimeHeader: unknown, sentAtMs: number): void {
  const serverTimeMs = Date.parse(String(serverTimeHeader));
  const roundTripMs = Date.now() - sentAtMs;
  if (Number.isNaN(serverTimeMs) || roundTripMs > maxRoundTripMs) {
    return;
  }
  offsetMs = Math.round(serverTimeMs - (sentAtMs + roundTripMs / 2));
  if (Math.abs(offsetMs - storedOffsetMs) >= minStoredChangeMs) {
    storedOffsetMs = offsetMs;
    AsyncStorage.setItem(storageKey, String(offsetMs)).catch(console.warn);
  }
}
