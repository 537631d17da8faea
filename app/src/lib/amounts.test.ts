import {
  formatAmount,
  formatAmountInput,
  formatShortAmount,
  formatSignedAmount,
  getCurrencyDigits,
} from './amounts';

const dollars = { locale: 'en-US', currency: 'USD', currencyDigits: 2 };
const euros = { locale: 'de-DE', currency: 'EUR', currencyDigits: 2 };
const yen = { locale: 'ja-JP', currency: 'JPY', currencyDigits: 0 };

describe('formatAmount', () => {
  it.each([
    [118000, dollars, '$1,180.00'],
    [118000, yen, '¥118,000'],
    [118000, { ...yen, locale: 'en-GB' }, '¥118,000'],
    [245075, euros, '2.450,75\u00a0€'],
    [-5000, dollars, '−$50.00'],
    [-0, yen, '¥0'],
    [999_999_999_999, dollars, '$9,999,999,999.99'],
  ])('writes %d in %j as %s', (amount, format, expected) => {
    expect(formatAmount(amount, format)).toBe(expected);
  });

  it('uses the stored digits where the phone would use others', () => {
    expect(formatAmount(150, { ...dollars, currencyDigits: 0 })).toBe('$150');
  });
});

it.each([
  [20000, '$200'],
  [2550, '$25.50'],
])('formatShortAmount writes %d as %s', (amount, expected) => {
  expect(formatShortAmount(amount, dollars)).toBe(expected);
});

it.each([
  [3000, '+$30.00'],
  [-3000, '−$30.00'],
  [0, '$0.00'],
])('formatSignedAmount writes %d as %s', (amount, expected) => {
  expect(formatSignedAmount(amount, dollars)).toBe(expected);
});

it.each([
  [300000, dollars, '3000'],
  [245070, euros, '2450,70'],
])('formatAmountInput writes %d without groups or a symbol', (amount, format, expected) => {
  expect(formatAmountInput(amount, format)).toBe(expected);
});

it.each([
  ['JPY', 0],
  ['USD', 2],
  ['JOD', 3],
  ['CLF', 3],
])('getCurrencyDigits gives %s %d digits', (currency, expected) => {
  expect(getCurrencyDigits(currency)).toBe(expected);
});
