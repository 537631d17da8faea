import { useTranslation } from 'react-i18next';

import { getServerNow } from '@/api/serverClock';
import { useDateFormat } from '@/hooks/useDateFormat';
import { getCalendarDate } from '@/lib/dates';

/** Returns a formatter for "Today, 6:40 PM", in the phone's zone, as its picker shows it. */
export function useDayAndTimeFormat(): (instant: Date | string) => string {
  const { t } = useTranslation('entries');
  const { formatRelativeDay, formatTime } = useDateFormat();
  return (instant) =>
    t('form.dayAndTime', {
      day: formatRelativeDay(getCalendarDate(instant), getCalendarDate(getServerNow())),
      time: formatTime(instant),
    });
}
