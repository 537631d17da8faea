import type { ChoreType } from '@/api/generated/api.schemas';

import { type CalendarDate, countDaysBetween } from './dates';

/** Counts the days from the chore's last entry to `today`; null if it has none. */
export function countDaysSinceDone(
  { lastDoneDate }: Pick<ChoreType, 'lastDoneDate'>,
  today: CalendarDate,
): number | null {
  if (lastDoneDate === null) return null;
  // A cached `today` can be older than an entry that was logged offline.
  return Math.max(0, countDaysBetween(lastDoneDate, today));
}

/** Reports whether a chore that can be logged has an interval and was not done within it. */
export function isChoreDue(
  choreType: Pick<ChoreType, 'active' | 'archived' | 'intervalDays' | 'lastDoneDate'>,
  today: CalendarDate,
): boolean {
  if (choreType.intervalDays === null || !choreType.active || choreType.archived) return false;
  const dayCount = countDaysSinceDone(choreType, today);
  return dayCount === null || dayCount >= choreType.intervalDays;
}
