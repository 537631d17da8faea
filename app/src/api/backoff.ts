const initialDelayMs = 1_000;
const maxDelayMs = 30_000;

/**
 * Returns the delay after `failureCount` consecutive failures. It doubles up to 30 s, less up to
 * half as jitter, so that phones do not all return to a restarted server at once.
 */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(initialDelayMs * 2 ** (failureCount - 1), maxDelayMs);
  return delayMs * (1 - Math.random() / 2);
}
