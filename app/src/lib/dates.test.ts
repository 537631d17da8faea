import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatTime,
  getCalendarDate,
  getWeekStart,
  isCalendarMonth,
} from './dates';

function setPhoneUtcOffset(utcOffsetMinutes) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-utcOffsetMinutes);
}

afterEach(() => jest.restoreAllMocks());

describe('getCalendarDate', () => {
  it('keeps an evening west of UTC on its own day', () => {
    expect(getCalendarDate('2027-02-01T04:30:00Z', -8 * 60)).toBe('2027-01-31');
  });

  it('keeps a morning east of UTC on its own day', () => {
    expect(getCalendarDate('2027-01-31T22:00:00Z', 9 * 60)).toBe('2027-02-01');
  });

  it("defaults to the phone's offset", () => {
    setPhoneUtcOffset(-8 * 60);

    expect(getCalendarDate('2027-02-01T04:30:00Z')).toBe('2027-01-31');
  });
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each([
  ['2027-02-01', '2027-02-28', true],
  ['2028-02-01', '2028-02-28', false],
  ['2027-01-11', '2027-01-31', false],
  ['2027-01-01', '2027-02-28', false],
])('isCalendarMonth from %s to %s is %s', (start, end, expected) => {
  expect(isCalendarMonth({ start, end })).toBe(expected);
});

it.each([
  ['en-US', 'weekdayMonthDay', 'Fri, Jan 1'],
  ['en-GB', 'full', '1 Jan 2027'],
  ['ja-JP', 'weekdayMonthDay', '1月1日(金)'],
  ['ja-JP', 'month', '1月'],
])('formatDate in %s as %s gives %s', (locale, style, expected) => {
  expect(formatDate('2027-01-01', locale, style)).toBe(expected);
});

describe('formatDateRange', () => {
  it.each([
    ['en-US', '2026-12-01', '2026-12-31', 'Dec 1 – 31'],
    ['en-GB', '2026-12-01', '2026-12-31', '1 – 31 Dec'],
    ['ja-JP', '2026-12-01', '2026-12-31', '12月1日〜31日'],
    ['en-US', '2026-12-25', '2027-01-24', 'Dec 25 – Jan 24'],
    ['ja-JP', '2026-12-25', '2027-01-24', '12月25日〜1月24日'],
    ['en-US', '2027-01-11', '2027-01-11', 'Jan 11'],
  ])('in %s writes %s to %s as %s', (locale, start, end, expected) => {
    expect(formatDateRange({ start, end }, locale)).toBe(expected);
  });

  it.each([
    ['en-US', '2026-12-01', '2026-12-31', 'Dec 1 – 31, 2026'],
    ['en-GB', '2026-11-25', '2026-12-24', '25 Nov – 24 Dec 2026'],
    ['en-US', '2026-12-25', '2027-01-24', 'Dec 25, 2026 – Jan 24, 2027'],
    ['ja-JP', '2026-11-25', '2026-12-24', '2026年11月25日〜12月24日'],
    ['ja-JP', '2026-12-25', '2027-01-24', '2026年12月25日〜2027年1月24日'],
  ])('with the year, in %s writes %s to %s as %s', (locale, start, end, expected) => {
    expect(formatDateRange({ start, end }, locale, { withYear: true })).toBe(expected);
  });
});

it.each([
  ['en-US', /^6:40\sPM$/],
  ['en-GB', /^18:40$/],
  ['ja-JP', /^18:40$/],
])("formatTime shows the phone's clock in %s", (locale, expected) => {
  setPhoneUtcOffset(9 * 60);

  expect(formatTime('2027-01-11T09:40:00Z', locale)).toMatch(expected);
});

it.each([
  ['en-US', 0],
  ['ja-JP', 0],
  ['ja', 0],
  ['en-GB', 1],
  ['en-Latn-DE', 1],
  ['en-150', 1],
  ['en-EG', 6],
])('the week in %s starts on day %d', (locale, expected) => {
  expect(getWeekStart(locale)).toBe(expected);
});

it('writes a Gregorian date in a locale with another calendar', () => {
  expect(formatDate('2026-12-31', 'en-US-u-ca-buddhist', 'full')).toBe('Dec 31, 2026');
});
