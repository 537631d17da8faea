import fc from 'fast-check';

import vectors from '../../../testdata/amount-input.json';
import { parseAmountInput } from './amountInput';
import { formatAmount, formatAmountInput, formatShortAmount } from './amounts';

const dollars = { locale: 'en-US', currency: 'USD', currencyDigits: 2 };
const euros = { locale: 'de-DE', currency: 'EUR', currencyDigits: 2 };
const yen = { locale: 'ja-JP', currency: 'JPY', currencyDigits: 0 };

const currencyByLocale = {
  'en-US': 'USD',
  'de-DE': 'EUR',
  'fr-FR': 'EUR',
  'de-CH': 'CHF',
  'en-IN': 'INR',
  'ja-JP': 'JPY',
  'en-JO': 'JOD',
};

describe('shared vectors', () => {
  it.each(vectors)('reads "$inputText" in $locale', (vector) => {
    const format = { ...vector, currency: currencyByLocale[vector.locale] };

    expect(parseAmountInput(vector.inputText, format)).toMatchObject(
      vector.expectedError ? { error: vector.expectedError } : { amount: vector.expected },
    );
  });
});

describe('parseAmountInput', () => {
  it.each([
    ['a cent that floating point loses', '1.15', dollars, 115],
    ['a currency code', 'USD 1,200', dollars, 120000],
    ['an international symbol', 'US$40', dollars, 4000],
    ['a symbol and a code', '$40.00 USD', dollars, 4000],
    [
      'a symbol made of letters',
      '1 200,50 zł',
      { ...euros, locale: 'pl', currency: 'PLN' },
      120050,
    ],
    ['a symbol that ends in a dot', 'Rs.500', { ...dollars, currency: 'INR' }, 50000],
    ['the other convention in full', '1.234,56', dollars, 123456],
    ['repeated groups of the other convention', '1,234,567', euros, 123456700],
    ['a price tag dash', '1.200,– €', euros, 120000],
    ['no-break spaces', '1\u202f234\u00a0567,8', euros, 123456780],
    ['a straight apostrophe', "2'450.75", dollars, 245075],
    ['a spreadsheet cell with its line break', '\t1500\r\n', yen, 1500],
    ['the zero fraction of a spreadsheet', '1500.00', yen, 1500],
    ['invisible direction marks', '\u202a$12.50\u202c\u200b', dollars, 1250],
    ['the ideographic comma of a Japanese keyboard', '３００、０００円', yen, 300000],
    ['a full-width decimal point', '＄１２．５', dollars, 1250],
    ['Arabic digits', '١٬٢٣٤٫٥', dollars, 123450],
    ['zero', '0', yen, 0],
  ])('accepts %s', (_name, inputText, format, amount) => {
    expect(parseAmountInput(inputText, format)).toEqual({ amount });
  });

  it.each([
    ['−5', 'negative'],
    ['-$5', 'negative'],
    ['$-5', 'negative'],
    ['5-', 'negative'],
    ['(5.00)', 'negative'],
    ['▲500', 'negative'],
    ['€20', 'other_currency'],
    ['1500円', 'other_currency'],
    ['1.5M', 'characters'],
    ['100+50', 'characters'],
    ['100-200', 'characters'],
    ['5²', 'characters'],
    ['1O0', 'characters'],
    ['0x10', 'characters'],
    ['Infinity', 'characters'],
    ['$', 'characters'],
    ['.', 'characters'],
    ['12 50', 'separators'],
    ['1,23,4', 'separators'],
    ['1,,000', 'separators'],
    ['1,000 000', 'separators'],
    ['11.01.2027', 'separators'],
  ])('refuses "%s" because of %s', (inputText, cause) => {
    expect(parseAmountInput(inputText, dollars)).toEqual({ error: 'invalid', cause });
  });

  it.each([
    ['300.000', yen],
    ['300,00', yen],
    ['1,0000', yen],
    ['1.500', dollars],
    ['0,500', dollars],
    ['1,500', euros],
  ])('does not take "%s" for either a fraction or a group', (inputText, format) => {
    expect(parseAmountInput(inputText, format)).toEqual({ error: 'too_many_decimals' });
  });

  it('refuses a separator that the locale does not use when both readings fit the currency', () => {
    const dinars = { locale: 'fr-TN', currency: 'TND', currencyDigits: 3 };

    expect(parseAmountInput('1.255', dinars)).toEqual({ error: 'invalid', cause: 'separators' });
  });

  it.each([
    ['0', { error: 'too_small' }],
    ['1', { amount: 1 }],
    ['100', { amount: 100 }],
    ['101', { error: 'too_large' }],
  ])('applies inclusive limits to %s', (inputText, expected) => {
    expect(parseAmountInput(inputText, yen, { min: 1, max: 100 })).toEqual(expected);
  });

  it('refuses an amount that a number cannot hold exactly', () => {
    expect(parseAmountInput('9007199254740993', yen)).toEqual({ error: 'too_large' });
  });
});

describe('properties', () => {
  const parameters = { seed: 20270111, numRuns: 1000 };
  const formats = fc.record({
    locale: fc.constantFrom(...Object.keys(currencyByLocale), 'en-DE', 'es-ES', 'sv-SE', 'ar-EG'),
    currency: fc.constantFrom('USD', 'EUR', 'JPY', 'CHF', 'DKK', 'BRL', 'KWD'),
    currencyDigits: fc.integer({ min: 0, max: 3 }),
  });
  const typedTexts = fc.string({ unit: fc.constantFrom(..."00123456789.,,' -$k"), maxLength: 12 });

  it.each([formatAmount, formatShortAmount, formatAmountInput])(
    'reads back whatever %p writes',
    (formatText) => {
      fc.assert(
        fc.property(fc.integer({ min: 0, max: 1e12 }), formats, (amount, format) => {
          expect(parseAmountInput(formatText(amount, format), format)).toEqual({ amount });
        }),
        parameters,
      );
    },
  );

  it('answers any text with an error or a safe, non-negative integer', () => {
    fc.assert(
      fc.property(fc.oneof(typedTexts, fc.string({ unit: 'binary' })), formats, (text, format) => {
        const result = parseAmountInput(text, format);

        expect(
          'error' in result || (Number.isSafeInteger(result.amount) && result.amount >= 0),
        ).toBe(true);
      }),
      parameters,
    );
  });

  it('never drops, adds or rounds a significant digit', () => {
    const getSignificantDigits = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');

    fc.assert(
      fc.property(typedTexts, formats, (text, format) => {
        const result = parseAmountInput(text, format);
        fc.pre('amount' in result);

        expect(getSignificantDigits(String(result.amount))).toBe(getSignificantDigits(text));
      }),
      parameters,
    );
  });
});
