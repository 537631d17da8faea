import { renderHook } from '@testing-library/react-native';

import { useDateFormat } from './useDateFormat';

const today = '2027-01-11';

function getFormatters() {
  return renderHook(useDateFormat).result.current;
}

it.each([
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2026-12-31', 'Thu, Dec 31'],
  ['2026-01-11', 'Jan 11, 2026'],
])('formatRelativeDay names %s "%s"', (date, expected) => {
  expect(getFormatters().formatRelativeDay(date, today)).toBe(expected);
});

it.each([
  ['2027-01-11', 'today'],
  ['2027-01-10', 'yesterday'],
  ['2027-01-03', '8 days ago'],
])('formatDaysAgo names %s "%s"', (date, expected) => {
  expect(getFormatters().formatDaysAgo(date, today)).toBe(expected);
});
