import { countDaysSinceDone, isChoreDue } from './dueChores';

const today = '2026-03-10';
const weeklyChore = { active: true, archived: false, intervalDays: 7, lastDoneDate: '2026-03-03' };

describe('countDaysSinceDone', () => {
  it.each([
    ['2026-03-10', 0],
    ['2026-03-09', 1],
    ['2026-02-28', 10],
    ['2026-03-11', 0],
    [null, null],
  ])('counts from %s as %s', (lastDoneDate, expectedCount) => {
    expect(countDaysSinceDone({ lastDoneDate }, today)).toBe(expectedCount);
  });
});

describe('isChoreDue', () => {
  it.each([
    ['on the day its interval has passed', {}],
    ['when it was never done', { lastDoneDate: null }],
  ])('is true %s', (_description, overrides) => {
    expect(isChoreDue({ ...weeklyChore, ...overrides }, today)).toBe(true);
  });

  it.each([
    ['a day before its interval has passed', { lastDoneDate: '2026-03-04' }],
    ['without an interval', { intervalDays: null }],
    ['while it is inactive', { active: false }],
    ['while it is archived', { archived: true }],
  ])('is false %s', (_description, overrides) => {
    expect(isChoreDue({ ...weeklyChore, ...overrides }, today)).toBe(false);
  });
});
