import { useTranslation } from 'react-i18next';

import type { Period } from '@/api/generated/api.schemas';
import { useLocale } from '@/i18n';
import {
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatTime,
  getWeekStart,
  type CalendarDate,
  type CalendarRange,
  type DateStyle,
} from '@/lib/dates';

export interface DateFormatters {
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  formatDateRange: (range: CalendarRange, options?: { withYear: boolean }) => string;
  /** The days that the period really covers, which an early settlement moves. */
  formatPeriod: (period: Period, options?: { withYear: boolean }) => string;
  formatTime: (instant: Date | string) => string;
  /** "Today", "Yesterday", "Tomorrow", or else "Thu, Dec 31". */
  formatRelativeDay: (date: CalendarDate, today: CalendarDate) => string;
  /** For the middle of a sentence: "today", "yesterday", "8 days ago". */
  formatDaysAgo: (date: CalendarDate, today: CalendarDate) => string;
  /** 0 is Sunday. */
  weekStart: number;
}

const recentDayCount = 180;

/** Returns the date functions, bound to the user's locale. */
export function useDateFormat(): DateFormatters {
  const { t } = useTranslation('formats');
  const { languageTag } = useLocale();

  return {
    formatDate: (date, style) => formatDate(date, languageTag, style),
    formatDateRange: (range, options) => formatDateRange(range, languageTag, options),
    formatPeriod: ({ displayStart, displayEnd }, options) =>
      formatDateRange({ start: displayStart, end: displayEnd }, languageTag, options),
    formatTime: (instant) => formatTime(instant, languageTag),
    formatRelativeDay: (date, today) => {
      const dayCount = countDaysBetween(date, today);
      if (dayCount === 0) return t('today');
      if (dayCount === 1) return t('yesterday');
      if (dayCount === -1) return t('tomorrow');
      // Further back, the year tells more than the weekday.
      return formatDate(date, languageTag, dayCount > recentDayCount ? 'full' : 'weekdayMonthDay');
    },
    formatDaysAgo: (date, today) => {
      const dayCount = countDaysBetween(date, today);
      if (dayCount <= 0) return t('daysAgo.today');
      return dayCount === 1 ? t('daysAgo.yesterday') : t('daysAgo.earlier', { days: dayCount });
    },
    weekStart: getWeekStart(languageTag),
  };
}
