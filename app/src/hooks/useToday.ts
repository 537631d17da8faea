import { getServerNow } from '@/api/serverClock';
import { getCalendarDate, type CalendarDate } from '@/lib/dates';

import { useHome } from './useHome';

/** Returns today in the household's time zone, or in the phone's until Home has loaded once. */
export function useToday(): CalendarDate {
  return useHome().data?.today ?? getCalendarDate(getServerNow());
}
