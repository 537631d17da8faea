import { buildPeriod } from '../../dev/memory-api';
import { findDefaultPeriod, isBeforeStart } from './periods';

const current = buildPeriod({ id: 'current' });

function buildEndedPeriod(id, overrides = {}) {
  return buildPeriod({ id, hasEnded: true, daysLeft: 0, ...overrides });
}

describe('findDefaultPeriod', () => {
  it('picks the oldest period that has ended', () => {
    const periods = [current, buildEndedPeriod('december'), buildEndedPeriod('november')];

    expect(findDefaultPeriod(periods).id).toBe('november');
  });

  it.each([{ state: 'settled' }, { state: 'skipped' }, { endedBeforePairing: true }])(
    'picks the current period over an ended one with %j',
    (overrides) => {
      expect(findDefaultPeriod([current, buildEndedPeriod('december', overrides)])).toBe(current);
    },
  );
});

it.each([
  [30, false],
  [31, true],
])('isBeforeStart of January with %d days left is %s', (daysLeft, expected) => {
  expect(isBeforeStart(buildPeriod({ daysLeft }))).toBe(expected);
});
