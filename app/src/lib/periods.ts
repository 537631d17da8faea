import type { Period } from '@/api/generated/api.schemas';

import { countDaysBetween } from './dates';

/** Whether this pair could still settle the period. A skipped one can be taken back. */
export function isUnsettled(period: Period): boolean {
  return period.state !== 'settled' && !period.endedBeforePairing;
}

/** The oldest period that has ended and waits, or else the current one. `periods` is newest first. */
export function findDefaultPeriod(periods: Period[]): Period | undefined {
  const duePeriods = periods.filter(
    (period) => period.hasEnded && period.state === 'open' && !period.endedBeforePairing,
  );
  return duePeriods.at(-1) ?? periods.find((period) => !period.hasEnded);
}

/** After an early settlement the next period takes chores at once, but cannot be settled before `start`. */
export function isBeforeStart(period: Period): boolean {
  return period.daysLeft > countDaysBetween(period.start, period.end);
}
