import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** Generates the id of a new row. Hermes has no global `crypto`, so expo-crypto gives the bytes. */
export function generateId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
