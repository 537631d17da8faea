import { getDateFormatter } from './intl';

/** A day on the household's calendar, as `YYYY-MM-DD`. It has no zone, so it is handled in UTC. */
export type CalendarDate = string;

/** Both dates are inclusive. */
export interface CalendarRange {
  start: CalendarDate;
  end: CalendarDate;
}

const minuteMs = 60_000;
const dayMs = 24 * 60 * minuteMs;

const dateStyles = {
  /** "Dec 31", "12月31日" */
  monthDay: { month: 'short', day: 'numeric' },
  /** "Dec 31, 2026" */
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  /** "Thu, Dec 31", "12月31日(木)" */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** "12/31" */
  numericMonthDay: { month: 'numeric', day: 'numeric' },
  /** "31", "31日" */
  day: { day: 'numeric' },
  /** "Thursday" */
  weekday: { weekday: 'long' },
  /** "T", "木" */
  narrowWeekday: { weekday: 'narrow' },
  /** "December" */
  month: { month: 'long' },
  /** "Dec" */
  shortMonth: { month: 'short' },
  /** "December 2026" */
  monthYear: { year: 'numeric', month: 'long' },
  /** "2026", "2026年" */
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

/** The regions whose week does not start on Monday, from Unicode CLDR's week data. */
const sundayRegions =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const saturdayRegions = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

function getUtcTime(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

function getUtcDate(time: number): CalendarDate {
  return new Date(time).toISOString().slice(0, 10);
}

/** The day of `instant` at a UTC offset: the household's, or by default the phone's. */
export function getCalendarDate(instant: Date | string, utcOffsetMinutes?: number): CalendarDate {
  const date = new Date(instant);
  return getUtcDate(date.getTime() + (utcOffsetMinutes ?? -date.getTimezoneOffset()) * minuteMs);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(getUtcTime(date) + dayCount * dayMs);
}

/** Positive when `to` is after `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (getUtcTime(to) - getUtcTime(from)) / dayMs;
}

function isSameMonth({ start, end }: CalendarRange): boolean {
  return start.slice(0, 7) === end.slice(0, 7);
}

export function isSameYear({ start, end }: CalendarRange): boolean {
  return start.slice(0, 4) === end.slice(0, 4);
}

/** Whether the range is exactly one month from its 1st, and so can go by that month's name. */
export function isCalendarMonth(range: CalendarRange): boolean {
  return (
    isSameMonth(range) &&
    range.start.endsWith('-01') &&
    addCalendarDays(range.end, 1).endsWith('-01')
  );
}

export function formatDate(
  date: CalendarDate,
  locale: string,
  style: DateStyle = 'monthDay',
): string {
  // A region can default to another calendar, whose months are not the household's periods.
  const options = { ...dateStyles[style], calendar: 'gregory', timeZone: 'UTC' };
  return getDateFormatter(locale, options).format(getUtcTime(date));
}

/** Names a shared month or year once: "Dec 1 – 31", "1 – 31 Dec 2026", "12月1日〜31日". */
export function formatDateRange(
  range: CalendarRange,
  locale: string,
  { withYear = false } = {},
): string {
  const { start, end } = range;
  const format = (date: CalendarDate, style: DateStyle): string => formatDate(date, locale, style);
  const outerStyle = withYear ? 'full' : 'monthDay';
  if (start === end) return format(start, outerStyle);

  const innerStyle = isSameMonth(range) ? 'day' : isSameYear(range) ? 'monthDay' : outerStyle;
  if (locale.startsWith('ja')) return `${format(start, outerStyle)}〜${format(end, innerStyle)}`;

  const isMonthFirst = /^\D/.test(format(start, 'monthDay'));
  if (isMonthFirst && isSameMonth(range)) {
    const yearSuffix = withYear ? `, ${format(end, 'year')}` : '';
    return `${format(start, 'monthDay')} – ${format(end, 'day')}${yearSuffix}`;
  }
  return `${format(start, innerStyle)} – ${format(end, outerStyle)}`;
}

/** The time on the phone's clock: "6:40 PM", "18:40". */
export function formatTime(instant: Date | string, locale: string): string {
  const date = new Date(instant);
  const localTime = date.getTime() - date.getTimezoneOffset() * minuteMs;
  return getDateFormatter(locale, { timeStyle: 'short', timeZone: 'UTC' }).format(localTime);
}

/** The first day of the week in the locale's region; 0 is Sunday. */
export function getWeekStart(locale: string): number {
  // Without a region, English and Japanese mean the United States and Japan.
  const region = /-([A-Z]{2}|\d{3})\b/.exec(locale)?.[1];
  if (region === undefined || sundayRegions.includes(region)) return 0;
  return saturdayRegions.includes(region) ? 6 : 1;
}
